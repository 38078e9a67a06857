import type { Find } from './find';
import { MS_PER_MINUTE, MS_PER_SECOND, toEpochMs, type Timestamp } from './timestamp';

/** How long the form waits for a fresh fix before it takes the last known one. */
export const FIX_TIMEOUT_MS = 20 * MS_PER_SECOND;
/** The phone's clock and a fix's clock may disagree by this much. */
const CLOCK_SKEW_TOLERANCE_MS = 2 * MS_PER_MINUTE;

type FindPosition = Pick<Find, 'lat' | 'lon' | 'altitudeM' | 'accuracyM'>;

/** Returns only the position fields of a fix or a find. */
export function getFixPosition({ lat, lon, altitudeM, accuracyM }: FindPosition): FindPosition {
  return { lat, lon, altitudeM, accuracyM };
}

export function isInFuture(timestamp: Timestamp, nowMs: number): boolean {
  return toEpochMs(timestamp) > nowMs + CLOCK_SKEW_TOLERANCE_MS;
}
