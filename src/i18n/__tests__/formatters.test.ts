import { FORMATTERS } from '../formatters';

const { en: english, 'sr-Cyrl': serbian, 'sr-Latn': serbianLatin } = FORMATTERS;
const TIMESTAMP = '2026-05-09T08:10:00.000+02:00';

const toPlainSpaces = (text: string) => text.replaceAll('\u00a0', ' ');

describe('dates', () => {
  it.each([
    ['en', '9 May 2026, 08:10'],
    ['sr-Cyrl', '9. мај 2026. 08:10'],
    ['sr-Latn', '9. maj 2026. 08:10'],
  ] as const)('follow the conventions of %s', (locale, expected) => {
    expect(FORMATTERS[locale].formatDateTime(TIMESTAMP)).toBe(expected);
  });

  it('name the weekday in the long form', () => {
    expect(serbianLatin.formatLongDate(TIMESTAMP)).toBe('subota, 9. maj 2026.');
  });

  it.each([
    ['2026-01-01T00:30:00.000+14:00', '1 Jan 2026, 00:30'],
    ['2026-12-31T23:30:00.000-11:00', '31 Dec 2026, 23:30'],
  ])('keep the offset of %s', (timestamp, expected) => {
    expect(english.formatDateTime(timestamp)).toBe(expected);
  });
});

describe('numbers', () => {
  it('use the separators of the language', () => {
    expect(english.formatNumber(12345.67, 1)).toBe('12,345.7');
    expect(serbian.formatNumber(12345.67, 1)).toBe('12.345,7');
  });

  it('have no sign when they round to zero', () => {
    expect(english.formatNumber(-0.3)).toBe('0');
  });

  it('stay on one line with their unit', () => {
    expect(serbian.formatKilometers(1280)).toBe('1,28\u00a0km');
  });

  it('never understate a position’s uncertainty', () => {
    expect(toPlainSpaces(english.formatAccuracy(15.2))).toBe('±16 m');
  });

  it.each([
    [999, '999 B'],
    [1000, '1 kB'],
    [702_400, '702 kB'],
    [5_800_000, '5.8 MB'],
    [200_000_000, '200 MB'],
    [2_000_000_000, '2 GB'],
  ])('give %i bytes as %s', (byteCount, expected) => {
    expect(toPlainSpaces(english.formatBytes(byteCount))).toBe(expected);
  });
});

describe('durations', () => {
  it.each([
    [-500, '0:00:00'],
    [2_537_999, '0:42:17'],
    [90_000_000, '25:00:00'],
  ])('give %i ms of elapsed time as %s', (durationMs, expected) => {
    expect(english.formatElapsedTime(durationMs)).toBe(expected);
  });

  it.each([
    [40_000, '40 s'],
    [3_599_999, '59 min'],
    [7_080_000, '1 h 58 min'],
    [7_200_000, '2 h'],
  ])('give %i ms as %s', (durationMs, expected) => {
    expect(toPlainSpaces(english.formatDuration(durationMs))).toBe(expected);
  });

  it.each([
    ['en', 200_000, '3 min ago'],
    ['en', -2000, '0 s ago'],
    ['sr-Cyrl', 200_000, 'пре 3 min'],
    ['sr-Latn', 5 * 86_400_000, 'pre 5 dana'],
  ] as const)('give in %s an age of %i ms as %s', (locale, ageMs, expected) => {
    expect(toPlainSpaces(FORMATTERS[locale].formatAge(ageMs))).toBe(expected);
  });
});

it.each([
  [{ lat: 43.874123, lon: 19.410868 }, '43.87412° N 19.41087° E'],
  [{ lat: -3.5, lon: -60 }, '3.50000° S 60.00000° W'],
])('gives the coordinates %j with hemispheres', (position, expected) => {
  expect(toPlainSpaces(serbian.formatCoordinates(position))).toBe(expected);
});
