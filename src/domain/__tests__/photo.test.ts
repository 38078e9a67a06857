import { parseExifDateTime } from '../photo';

const SUMMER_TIME_START_MS = Date.parse('2026-03-29T01:00:00Z');
const getBelgradeOffset = (epochMs) => (epochMs < SUMMER_TIME_START_MS ? 60 : 120);

describe('parseExifDateTime', () => {
  it.each([
    ['2026:05:09 08:10:00', '2026-05-09T08:10:00.000+02:00'],
    ['2026:03:29 01:30:00', '2026-03-29T01:30:00.000+01:00'],
    ['2026:03:29 03:00:00', '2026-03-29T03:00:00.000+02:00'],
  ])('reads %s in the offset of that time', (exifDateTime, expected) => {
    expect(parseExifDateTime(exifDateTime, getBelgradeOffset)).toBe(expected);
  });

  it.each(['0000:00:00 00:00:00', '2026:02:30 10:00:00', '    :  :     :  :  ', ''])(
    'returns null for "%s"',
    (exifDateTime) => {
      expect(parseExifDateTime(exifDateTime, getBelgradeOffset)).toBeNull();
    },
  );
});
