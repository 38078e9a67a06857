import fc from 'fast-check';

import { createTimestamp, isTimestamp, toEpochMs } from '../timestamp';

const EPOCH_MS = Date.UTC(2026, 4, 9, 23, 10);

it.each([
  [120, '2026-05-10T01:10:00.000+02:00'],
  [0, '2026-05-09T23:10:00.000+00:00'],
  [-210, '2026-05-09T19:40:00.000-03:30'],
])('writes the local time at an offset of %i minutes', (offsetMinutes, expected) => {
  expect(createTimestamp(EPOCH_MS, offsetMinutes)).toBe(expected);
});

it('keeps the instant at any offset', () => {
  const epochs = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
  const offsets = fc.integer({ min: -720, max: 840 });
  fc.assert(
    fc.property(epochs, offsets, (epochMs, offsetMinutes) => {
      expect(toEpochMs(createTimestamp(epochMs, offsetMinutes))).toBe(epochMs);
    }),
    { seed: 1 },
  );
});

it('accepts 29 February of a leap year', () => {
  expect(isTimestamp('2028-02-29T08:10:00.000+01:00')).toBe(true);
});

it.each([
  '2026-02-29T08:10:00.000+01:00',
  '2026-13-01T08:10:00.000+01:00',
  '2026-05-09T24:00:00.000+02:00',
  '2026-05-09T08:10:00.000+15:00',
  '2026-05-09T08:10:00.000',
  '',
])('rejects "%s"', (text) => {
  expect(isTimestamp(text)).toBe(false);
});
