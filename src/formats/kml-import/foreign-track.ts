import { toEpochMs, type Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';

import { readCoordinates, readPosition, type Position } from './coordinates';
import { parseKmlTime } from './kml-time';
import { InvalidValueError, type ImportEnvironment } from './records';
import { getChildText, type XmlElement } from './xml-element';

/** GIS tools write a value such as -9999 or -3.4e38 where an elevation model has no data. */
const MIN_ALTITUDE_M = -999;
const MAX_ALTITUDE_M = 30_000;

/** Returns one segment per LineString or gx:Track that has coordinates. */
export function readForeignSegments(
  lines: readonly XmlElement[],
  environment: ImportEnvironment,
): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const line of lines) {
    const isRelative = hasRelativeAltitude(line);
    const vertices =
      line.name === 'track' ? readTrackVertices(line, environment) : readCoordinates(line);
    const points = vertices.map((vertex: Vertex) => ({
      lat: vertex.lat,
      lon: vertex.lon,
      altitudeM: getMeasuredAltitudeM(vertex, isRelative),
      accuracyM: null,
      recordedAt: vertex.recordedAt ?? null,
      segment: segments.length,
    }));
    if (points.length > 0) segments.push(points);
  }
  return segments;
}

export function hasRelativeAltitude(geometry: XmlElement): boolean {
  return /^relative/i.test(getChildText(geometry, 'altitudemode'));
}

/** Producers write 0 where they have no altitude, and a relative one is a height above ground. */
export function getMeasuredAltitudeM({ altitudeM }: Position, isRelative: boolean): number | null {
  if (isRelative || !altitudeM) return null;
  return altitudeM > MIN_ALTITUDE_M && altitudeM < MAX_ALTITUDE_M ? altitudeM : null;
}

/** Sums the time that each segment spans. Returns null if no point has a time. */
export function measureActiveDurationMs(segments: readonly TrackPoint[][]): number | null {
  let durationMs: number | null = null;
  for (const segment of segments) {
    const times = listPointTimes(segment);
    const [first, last] = [times[0], times.at(-1)];
    if (first && last)
      durationMs = (durationMs ?? 0) + Math.abs(toEpochMs(last) - toEpochMs(first));
  }
  return durationMs;
}

export function listPointTimes(points: readonly TrackPoint[]): Timestamp[] {
  return points.map((point) => point.recordedAt).filter((time) => time !== null);
}

type Vertex = Position & { recordedAt?: Timestamp | null };

/** The nth `when` belongs to the nth `coord`, in any interleaving. An empty `coord` is a lost fix. */
function readTrackVertices(track: XmlElement, environment: ImportEnvironment): Vertex[] {
  const listTexts = (name: string): string[] =>
    track.children.filter((child) => child.name === name).map((child) => child.text.trim());
  const times = listTexts('when');
  return listTexts('coord').flatMap((text, index) => {
    if (text === '') return [];
    const recordedAt = readPointTime(times[index], environment);
    return { ...readPosition(text.split(/[\s,]+/)), recordedAt };
  });
}

function readPointTime(text: string | undefined, environment: ImportEnvironment): Timestamp | null {
  if (!text) return null;
  const time = parseKmlTime(text, environment);
  if (!time) throw new InvalidValueError('track', text);
  return time.timestamp;
}
