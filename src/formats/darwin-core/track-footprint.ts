import { measureDistanceM } from '@/domain/geodesy';
import type { TrackPoint } from '@/domain/track-point';

import type { GridReference } from '../export-source';
import { createLineBuilder } from '../line-builder';
import type { Location } from './location-terms';

/** About ten centimetres. */
const DEGREE_DECIMAL_COUNT = 6;

export interface TrackFootprint {
  /** The first point, with the radius of the circle around it that holds the whole track. */
  location: Location;
  wkt: string;
}

function formatPosition({ lat, lon }: TrackPoint): string {
  return `${lon.toFixed(DEGREE_DECIMAL_COUNT)} ${lat.toFixed(DEGREE_DECIMAL_COUNT)}`;
}

/** Returns null for a track without points. */
export async function readTrackFootprint(
  pages: AsyncIterable<readonly (TrackPoint & GridReference)[]>,
): Promise<TrackFootprint | null> {
  const lineBuilder = createLineBuilder(formatPosition, ',');
  let start: Location | undefined;
  let radiusM = 0;
  for await (const points of pages) {
    lineBuilder.addPoints(points);
    for (const point of points) {
      start ??= point;
      radiusM = Math.max(radiusM, measureDistanceM(start, point) + (point.accuracyM ?? 0));
    }
  }
  if (!start) return null;
  const lines = lineBuilder.listLines().map(({ positions }) => `(${positions})`);
  return {
    location: { ...start, accuracyM: radiusM },
    wkt: lines.length === 1 ? `LINESTRING ${lines[0]}` : `MULTILINESTRING (${lines.join(',')})`,
  };
}
