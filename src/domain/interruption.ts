import { MS_PER_MINUTE } from './timestamp';
import { MAX_POINT_GAP_MS } from './track-filter';

/** Twice the longest GPS interval. A running recorder with a signal leaves no longer gap. */
export const MAX_NORMAL_GAP_MS = MS_PER_MINUTE;

/** Active time without track points that the user has not yet classified as pause or effort. */
export interface Interruption {
  durationMs: number;
  /** The end of the last counted gap. It stays after an answer, so that no gap counts twice. */
  endMs: number;
}

interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** Adds the part of `gap` that is not counted yet, if that part exceeds `thresholdMs`. */
export function addGap(
  interruption: Interruption,
  gap: TimeSpan,
  thresholdMs: number,
): Interruption {
  const uncountedMs = gap.endMs - Math.max(gap.startMs, interruption.endMs);
  if (uncountedMs <= thresholdMs) return interruption;
  return { durationMs: interruption.durationMs + uncountedMs, endMs: gap.endMs };
}

/**
 * Accounts for the time between two consecutive points. Android can deliver fixes after their time
 * was counted as a gap, and a normal `step` then takes its share back.
 */
export function addStep(interruption: Interruption, step: TimeSpan): Interruption {
  if (step.endMs - step.startMs > MAX_NORMAL_GAP_MS) {
    return addGap(interruption, step, MAX_POINT_GAP_MS);
  }
  const coveredMs = Math.min(step.endMs, interruption.endMs) - step.startMs;
  if (coveredMs <= 0) return interruption;
  return { ...interruption, durationMs: Math.max(0, interruption.durationMs - coveredMs) };
}
