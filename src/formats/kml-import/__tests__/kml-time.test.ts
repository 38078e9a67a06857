import { parseKmlTime } from '../kml-time';

const SUMMER_TIME_START_MS = Date.parse('2026-03-29T01:00:00Z');
const BELGRADE = { getUtcOffsetMinutes: (epochMs) => (epochMs < SUMMER_TIME_START_MS ? 60 : 120) };

test.each([
  ['keeps an explicit offset', '2026-05-09T08:24:00-05:30', '2026-05-09T08:24:00.000-05:30'],
  [
    'accepts an offset without a colon',
    '2026-05-09T08:24:00+0300',
    '2026-05-09T08:24:00.000+03:00',
  ],
  ['shows UTC in local time', '2026-05-09T06:24:00Z', '2026-05-09T08:24:00.000+02:00'],
  ['reads no offset as local time', '2026-01-09T08:24:00', '2026-01-09T08:24:00.000+01:00'],
  [
    'reads local time just before a clock change',
    '2026-03-29T01:30:00',
    '2026-03-29T01:30:00.000+01:00',
  ],
  ['drops microseconds', '2026-05-09T08:24:00.120956', '2026-05-09T08:24:00.120+02:00'],
  ['accepts a space and no seconds', '2026-05-09 08:24', '2026-05-09T08:24:00.000+02:00'],
])('%s', (_name, text, timestamp) => {
  expect(parseKmlTime(text, BELGRADE)).toEqual({ timestamp, isPartial: false });
});

test.each([
  ['1997', '1997-01-01T00:00:00.000+01:00'],
  ['1997-07', '1997-07-01T00:00:00.000+01:00'],
  ['1997-07-16', '1997-07-16T00:00:00.000+01:00'],
])('reads %s as the start of that period', (text, timestamp) => {
  expect(parseKmlTime(text, BELGRADE)).toEqual({ timestamp, isPartial: true });
});

test.each([
  '',
  'spring',
  '09.05.2026',
  '2026-02-30',
  '2026-13',
  '2026-05-09T25:00:00Z',
  '9999-12-31T23:30:00Z',
])('returns null for "%s"', (text) => {
  expect(parseKmlTime(text, BELGRADE)).toBeNull();
});
