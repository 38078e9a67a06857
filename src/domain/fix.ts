import type { Coordinate } from './geodesy';
import { MS_PER_SECOND } from './timestamp';

const MAX_FRESH_AGE_MS = 10 * MS_PER_SECOND;
const MAX_GOOD_ACCURACY_M = 15;
const MAX_FIND_ACCURACY_M = 100;
export const MAX_TRACK_ACCURACY_M = 50;

/** One position from the receiver. */
export interface Fix extends Coordinate {
  /** Metres above mean sea level. */
  altitudeM: number | null;
  accuracyM: number;
  speedMps: number | null;
  epochMs: number;
}

/** A fix as the device reports it: not validated, with its altitude in the source's own datum. */
export interface DeviceFix extends Fix {
  altitudeDatum: 'ellipsoid' | 'meanSeaLevel';
}

/** A `weak` fix is too inaccurate for the track. */
export type AccuracyLevel = 'good' | 'fair' | 'weak';

/** Rejects non-finite and out-of-range values, and those that a receiver reports without a fix. */
export function isValidFix({ lat, lon, accuracyM, epochMs }: Fix): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    accuracyM > 0 &&
    Number.isFinite(accuracyM) &&
    Number.isFinite(epochMs)
  );
}

/** Returns whether `fix` can position a find at `nowMs`. One from the future predates a clock change. */
export function isFreshFix(fix: Fix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.epochMs) <= MAX_FRESH_AGE_MS;
}

/** Returns whether `accuracyM` positions a find without a "low accuracy" warning. */
export function isAccurateForFind(accuracyM: number): boolean {
  return accuracyM <= MAX_FIND_ACCURACY_M;
}

export function getAccuracyLevel(accuracyM: number): AccuracyLevel {
  if (accuracyM <= MAX_GOOD_ACCURACY_M) return 'good';
  return accuracyM <= MAX_TRACK_ACCURACY_M ? 'fair' : 'weak';
}
