import type { TrackPoint } from '@/domain/track-point';

import { InvalidValueError } from './records';
import { getChildText, type XmlElement } from './xml-element';

const TUPLE_LENGTH = 3;

/** One or more spaces. As in `TEXT_PATTERN`, `+` could overflow the stack on a long run. */
const SPACES_PATTERN = /  */g;

export type Position = Pick<TrackPoint, 'lat' | 'lon' | 'altitudeM'>;

/** Splits trimmed `text` at whitespace, except next to a comma. */
export function splitList(text: string): string[] {
  if (text === '') return [];
  // Without a JIT, a pattern that matches every separator is much slower than these string calls.
  const spacedText = text.replaceAll('\n', ' ').replaceAll('\r', ' ').replaceAll('\t', ' ');
  const list = spacedText.includes('  ') ? spacedText.replace(SPACES_PATTERN, ' ') : spacedText;
  return list.replaceAll(' ,', ',').replaceAll(', ', ',').split(' ');
}

/** Returns NaN for empty text, which `Number` reads as 0. */
function parseNumber(text: string | undefined): number {
  return text ? Number(text) : NaN;
}

/** Reads the longitude, latitude and optional altitude that start at `index` of `values`. */
export function readPosition(values: readonly string[], index = 0): Position {
  const lon = parseNumber(values[index]);
  const lat = parseNumber(values[index + 1]);
  const altitudeM = values[index + 2] ? Number(values[index + 2]) : null;
  // A comparison with NaN is false.
  if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90 && Number.isFinite(altitudeM ?? 0)) {
    return { lat, lon, altitudeM };
  }
  throw new InvalidValueError('coordinates', values.join(','));
}

/** Reads a Point or a LineString. Accepts spaces around commas, and commas between triples. */
export function readCoordinates(geometry: XmlElement): Position[] {
  const text = getChildText(geometry, 'coordinates');
  const positions: Position[] = [];
  for (const tuple of splitList(text)) {
    const values = tuple.split(',');
    if (values.length > TUPLE_LENGTH && values.at(-1) === '') values.pop();
    if (values.length > TUPLE_LENGTH && values.length % TUPLE_LENGTH !== 0) {
      throw new InvalidValueError('coordinates', tuple);
    }
    for (let index = 0; index < values.length; index += TUPLE_LENGTH) {
      positions.push(readPosition(values, index));
    }
  }
  return positions;
}

export function readPoint(point: XmlElement): Position {
  const [position, extraPosition] = readCoordinates(point);
  if (position && !extraPosition) return position;
  throw new InvalidValueError('coordinates', getChildText(point, 'coordinates'));
}
