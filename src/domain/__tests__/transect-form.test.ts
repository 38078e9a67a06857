import { EMPTY_CONDITIONS } from '../transect';
import { toTransectFormValues, transectFormSchema } from '../transect-form';

const DETAILS = { name: 'T1', observer: null, notes: null, ...EMPTY_CONDITIONS };

function parseForm(overrides) {
  return transectFormSchema.safeParse({ ...toTransectFormValues(DETAILS), ...overrides });
}

test.each([
  ['14.5', 14.5],
  ['14,5', 14.5],
  ['-2,5', -2.5],
  ['−3', -3],
  [' 7, ', 7],
  ['0', 0],
  ['', null],
])('the temperature %j is stored as %j', (text, expectedValue) => {
  expect(parseForm({ airTemperatureC: text }).data.airTemperatureC).toBe(expectedValue);
});

test.each([
  ['airTemperatureC', '-'],
  ['airTemperatureC', '1,2,3'],
  ['airTemperatureC', '1e1'],
  ['airTemperatureC', '-31'],
  ['waterTemperatureC', '61'],
  ['observerCount', '0'],
  ['observerCount', '1,5'],
  ['observerCount', '100'],
  ['name', '   '],
  ['name', 'x'.repeat(81)],
])('%s %j is refused', (fieldName, text) => {
  expect(parseForm({ [fieldName]: text }).error.issues).toMatchObject([{ path: [fieldName] }]);
});

test('text is sanitized, and blank text is stored as null', () => {
  expect(parseForm({ name: ' T\u00002 ', notes: ' ' }).data).toMatchObject({
    name: 'T2',
    notes: null,
  });
});

test('an unchanged form with a decimal comma parses to the same details', () => {
  const details = { ...DETAILS, observerCount: 2, airTemperatureC: -0.25, cloud: 'clear' } as const;
  expect(transectFormSchema.parse(toTransectFormValues(details, ','))).toEqual(details);
});
