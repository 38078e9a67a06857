import { isTimestamp, type Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';

import { NULL_LIST_ITEM, type TrackKmlKey } from '../kml/kml-keys';
import { readCoordinates, splitList } from './coordinates';
import type { OwnValues } from './own-fields';
import { InvalidValueError } from './records';
import type { XmlElement } from './xml-element';

const SEGMENT_PATTERN = /^(\d{1,9}):(\d+)$/;

/**
 * Joins a transect's lines with its per-point lists. If their lengths differ, the line was edited
 * and no time can be matched to its point, so the transect is invalid.
 */
export function readOwnTrack(lines: readonly XmlElement[], values: OwnValues): TrackPoint[] {
  const segmentItems = readList(values, 'segments');
  const times = readList(values, 'pointTimes');
  const accuracies = readList(values, 'pointAccuracies');
  const indexesWithoutAltitude = new Set(readList(values, 'pointsWithoutAltitude').map(Number));
  if (segmentItems.length !== lines.length) throwMismatch(segmentItems);

  const points: TrackPoint[] = [];
  lines.forEach((line, lineIndex) => {
    const match = SEGMENT_PATTERN.exec(segmentItems[lineIndex] ?? '');
    const [segment, pointCount] = [Number(match?.[1]), Number(match?.[2])];
    const positions = readCoordinates(line);
    // A segment of one point repeats its coordinate.
    if (positions.length !== Math.max(pointCount, 2)) throwMismatch(segmentItems);
    for (const position of positions.slice(0, pointCount)) {
      const { lat, lon } = position;
      const altitudeM = indexesWithoutAltitude.has(points.length) ? null : position.altitudeM;
      const recordedAt = readTime(times[points.length] ?? '');
      const accuracyM = readAccuracy(accuracies[points.length] ?? '');
      points.push({ lat, lon, altitudeM, accuracyM, recordedAt, segment });
    }
  });
  if (times.length !== points.length || accuracies.length !== points.length) {
    throwMismatch(segmentItems);
  }
  return points;
}

function readList(values: OwnValues, key: TrackKmlKey): string[] {
  return splitList(values.get(key.toLowerCase()) ?? '');
}

function readTime(item: string): Timestamp | null {
  if (item === NULL_LIST_ITEM) return null;
  if (isTimestamp(item)) return item;
  throw new InvalidValueError('track', item);
}

function readAccuracy(item: string): number | null {
  if (item === NULL_LIST_ITEM) return null;
  const accuracyM = Number(item);
  if (accuracyM >= 0 && accuracyM < Infinity) return accuracyM;
  throw new InvalidValueError('track', item);
}

function throwMismatch(segmentItems: readonly string[]): never {
  throw new InvalidValueError('track', segmentItems.join(' '));
}
