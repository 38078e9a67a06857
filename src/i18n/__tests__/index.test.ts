import type * as I18nModule from '..';

let createI18n: typeof I18nModule.createI18n;

beforeAll(async () => {
  // Hermes has no Intl.PluralRules.
  Reflect.deleteProperty(Intl, 'PluralRules');
  ({ createI18n } = await import('..'));
});

it.each([
  [0, '0 трансеката'],
  [1, '1 трансект'],
  [2, '2 трансекта'],
  [5, '5 трансеката'],
  [11, '11 трансеката'],
  [12, '12 трансеката'],
  [21, '21 трансект'],
  [104, '104 трансекта'],
])('picks the Serbian plural form for %i', (count, expected) => {
  expect(createI18n('sr-Cyrl').t('common.counts.transects', { count })).toBe(expected);
});

it('derives Latin plural forms from the Cyrillic ones', () => {
  expect(createI18n('sr-Latn').t('common.counts.transects', { count: 3 })).toBe('3 transekta');
});

it('interpolates the user’s text without transliterating or escaping it', () => {
  const text = createI18n('sr-Latn').t('common.increase', { label: 'Жаба <&>' });

  expect(text).toBe('Povećaj: Жаба <&>');
});

it('does not expand a placeholder or a reference in the user’s text', () => {
  const label = '{{label}} $t(common.loading) $&';

  expect(createI18n('en').t('common.increase', { label })).toBe(`Increase: ${label}`);
});
