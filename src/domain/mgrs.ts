import { forward, toPoint } from 'mgrs';

import type { Coordinate } from './geodesy';

/** Beyond these latitudes MGRS uses a polar projection, which the library does not implement. */
const MIN_LATITUDE = -80;
const MAX_LATITUDE = 84;
/** One digit each of easting and northing names a 10 km square. */
const DIGIT_COUNT = 1;

/** Returns the id of the 10 × 10 km square, such as "34TDQ56", or null in the polar regions. */
export function getMgrsSquare({ lat, lon }: Coordinate): string | null {
  if (lat < MIN_LATITUDE || lat > MAX_LATITUDE) return null;
  return forward([lon, lat], DIGIT_COUNT);
}

/**
 * Returns the centre of the whole square, also where a zone border cuts it. No position that has
 * `square` is more than half a diagonal from it.
 */
export function getMgrsSquareCentre(square: string): Coordinate {
  const [lon, lat] = toPoint(square);
  // The centre of a square on the antimeridian can lie beyond it.
  return { lat, lon: Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon };
}
