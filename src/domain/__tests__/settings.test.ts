import { createDefaultSettings, getLocale, settingsSchema } from '../settings';

it.each([
  [['sr-Cyrl-RS'], 'sr-Cyrl'],
  [['sr-RS'], 'sr-Cyrl'],
  [['sr-Latn-RS'], 'sr-Latn'],
  [['de-AT', 'sr-Latn-RS', 'en-GB'], 'sr-Latn'],
  [['en-US', 'sr-RS'], 'en'],
  [['srn-SR'], 'en'],
  [[], 'en'],
])('starts a device with the languages %j in %s', (languageTags, locale) => {
  expect(getLocale(createDefaultSettings(languageTags))).toBe(locale);
});

it('starts with a 5 s GPS interval and gallery copies', () => {
  expect(createDefaultSettings([])).toMatchObject({ gpsIntervalS: 5, copyToGallery: true });
});

it.each([
  [0, false],
  [1, true],
  [2.5, false],
  [30, true],
  [31, false],
])('judges a GPS interval of %d s as valid: %s', (gpsIntervalS, isValid) => {
  expect(settingsSchema.shape.gpsIntervalS.safeParse(gpsIntervalS).success).toBe(isValid);
});
