import type { Clock } from '@/services/system';

/** A spring morning in Serbia. */
export const DEFAULT_EPOCH_MS = Date.parse('2026-05-10T09:00:00+02:00');

export interface FakeClock extends Clock {
  utcOffsetMinutes: number;
  setEpochMs(epochMs: number): void;
  advance(durationMs: number): void;
}

/** The clock also advances with `getSourceMs`. With the default source, it moves only when set. */
export function createFakeClock(getSourceMs: () => number = () => 0): FakeClock {
  let offsetMs = DEFAULT_EPOCH_MS - getSourceMs();
  const clock: FakeClock = {
    utcOffsetMinutes: 120,
    getEpochMs: () => getSourceMs() + offsetMs,
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
    setEpochMs(epochMs) {
      offsetMs = epochMs - getSourceMs();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
  return clock;
}
