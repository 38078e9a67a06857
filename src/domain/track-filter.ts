/** Decides which fixes become track points. docs/recording.md gives the reason for each rule. */

import { MAX_TRACK_ACCURACY_M, type Fix } from './fix';
import { measureDistanceM, type Coordinate } from './geodesy';
import { MS_PER_MINUTE, MS_PER_SECOND } from './timestamp';

export const MAX_POINT_GAP_MS = 5 * MS_PER_MINUTE;
const MIN_STEP_M = 3;
const MAX_SPEED_MPS = 60;
const STATIONARY_SPEED_MPS = 0.7;
const STATIONARY_ACCURACY_FACTOR = 3;
const MAX_STATIONARY_RADIUS_M = 20;
const RELOCATION_FIX_COUNT = 3;

type TimedCoordinate = Coordinate & { epochMs: number };

export type TrackPosition = TimedCoordinate & { segment: number };

export interface TrackState {
  lastPoint: TrackPosition | null;
  /** Consecutive fixes that are too far from `lastPoint` but agree with each other. */
  outliers: readonly Fix[];
}

export interface TrackRules {
  /** Time of the last start or resume. */
  resumedAtMs: number;
  intervalMs: number;
}

export interface FilteredTrack extends TrackState {
  points: (Fix & TrackPosition)[];
  /** The length that `points` add. */
  distanceM: number;
  /** Segments that ended because later fixes contradicted their position. */
  contradictedSegments: number[];
}

/** Continues a track from `state` with valid `fixes`, which may arrive in any order. */
export function filterFixes(
  state: TrackState,
  fixes: readonly Fix[],
  rules: TrackRules,
): FilteredTrack {
  const track: FilteredTrack = { ...state, points: [], distanceM: 0, contradictedSegments: [] };
  for (const fix of [...fixes].sort((a, b) => a.epochMs - b.epochMs)) applyFix(track, fix, rules);
  return track;
}

function applyFix(track: FilteredTrack, fix: Fix, rules: TrackRules): void {
  const { lastPoint } = track;
  const lastEventMs = Math.max(rules.resumedAtMs, lastPoint?.epochMs ?? 0);
  if (fix.epochMs <= lastEventMs || fix.accuracyM > MAX_TRACK_ACCURACY_M) return;

  if (
    !lastPoint ||
    lastPoint.epochMs <= rules.resumedAtMs ||
    fix.epochMs - lastPoint.epochMs > MAX_POINT_GAP_MS
  ) {
    startSegment(track, fix);
  } else if (isReachable(lastPoint, fix)) {
    extendSegment(track, lastPoint, fix, rules);
  } else {
    addOutlier(track, lastPoint, fix, rules);
  }
}

function startSegment(track: FilteredTrack, fix: Fix): void {
  track.outliers = [];
  addPoint(track, { ...fix, segment: track.lastPoint ? track.lastPoint.segment + 1 : 0 });
}

function extendSegment(
  track: FilteredTrack,
  lastPoint: TrackPosition,
  fix: Fix,
  { intervalMs }: TrackRules,
): void {
  track.outliers = [];
  const position = isStationary(lastPoint, fix) ? lastPoint : fix;
  const stepM = measureDistanceM(lastPoint, position);
  if (stepM < MIN_STEP_M && fix.epochMs - lastPoint.epochMs < intervalMs) return;
  addPoint(track, { ...fix, lat: position.lat, lon: position.lon, segment: lastPoint.segment });
  track.distanceM += stepM;
}

/** When enough outliers agree, `lastPoint` was the error, and the track restarts from them. */
function addOutlier(
  track: FilteredTrack,
  lastPoint: TrackPosition,
  fix: Fix,
  rules: TrackRules,
): void {
  const lastOutlier = track.outliers.at(-1);
  if (lastOutlier && fix.epochMs <= lastOutlier.epochMs) return;
  const outliers = lastOutlier && isReachable(lastOutlier, fix) ? [...track.outliers, fix] : [fix];
  track.outliers = outliers;
  if (outliers.length < RELOCATION_FIX_COUNT) return;

  track.contradictedSegments.push(lastPoint.segment);
  outliers.forEach((outlier, index) =>
    index === 0 ? startSegment(track, outlier) : applyFix(track, outlier, rules),
  );
}

function addPoint(track: FilteredTrack, point: Fix & TrackPosition): void {
  track.points.push(point);
  track.lastPoint = point;
}

function isReachable(from: TimedCoordinate, to: TimedCoordinate): boolean {
  const elapsedS = (to.epochMs - from.epochMs) / MS_PER_SECOND;
  return measureDistanceM(from, to) <= MAX_SPEED_MPS * elapsedS;
}

function isStationary(lastPoint: Coordinate, fix: Fix): boolean {
  if (fix.speedMps === null || fix.speedMps >= STATIONARY_SPEED_MPS) return false;
  const radiusM = Math.min(STATIONARY_ACCURACY_FACTOR * fix.accuracyM, MAX_STATIONARY_RADIUS_M);
  return measureDistanceM(lastPoint, fix) <= radiusM;
}
