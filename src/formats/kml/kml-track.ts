import type { TrackPoint } from '@/domain/track-point';

import { createLineBuilder } from '../line-builder';
import type { TrackData } from './kml-data';
import { NULL_LIST_ITEM } from './kml-keys';

export interface KmlTrack {
  geometry: string;
  data: TrackData;
}

export function formatKmlPosition({
  lat,
  lon,
  altitudeM,
}: Pick<TrackPoint, 'lat' | 'lon' | 'altitudeM'>): string {
  return altitudeM === null ? `${lon},${lat}` : `${lon},${lat},${altitudeM}`;
}

/** Returns null for a track without points. */
export async function readKmlTrack(
  pages: AsyncIterable<readonly TrackPoint[]>,
): Promise<KmlTrack | null> {
  const lineBuilder = createLineBuilder(formatKmlPosition, ' ');
  const timeLists: string[] = [];
  const accuracyLists: string[] = [];
  const indexesWithoutAltitude: number[] = [];
  let pointIndex = 0;
  for await (const points of pages) {
    lineBuilder.addPoints(points);
    for (const { altitudeM } of points) {
      if (altitudeM === null) indexesWithoutAltitude.push(pointIndex);
      pointIndex += 1;
    }
    timeLists.push(points.map((point) => point.recordedAt ?? NULL_LIST_ITEM).join(' '));
    accuracyLists.push(points.map((point) => point.accuracyM ?? NULL_LIST_ITEM).join(' '));
  }
  const lines = lineBuilder.listLines();
  if (lines.length === 0) return null;
  // tessellate makes Google Earth drape the line over the terrain.
  const lineStrings = lines
    .map(
      ({ positions }) =>
        `<LineString><tessellate>1</tessellate><coordinates>${positions}</coordinates></LineString>`,
    )
    .join('');
  return {
    geometry: lines.length === 1 ? lineStrings : `<MultiGeometry>${lineStrings}</MultiGeometry>`,
    data: {
      segments: lines.map(({ segment, pointCount }) => `${segment}:${pointCount}`).join(' '),
      pointTimes: timeLists.join(' '),
      pointAccuracies: accuracyLists.join(' '),
      pointsWithoutAltitude: indexesWithoutAltitude.join(' '),
    },
  };
}
