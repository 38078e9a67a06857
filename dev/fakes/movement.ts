import { EARTH_RADIUS_M, toRadians, type Coordinate } from '@/domain/geodesy';
import { MS_PER_SECOND } from '@/domain/timestamp';

import type { FakeServices } from './services';

export const WALKING_SPEED_MPS = 1.25;
const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

type Receiver = Pick<FakeServices, 'clock' | 'location'>;

export interface WalkOptions {
  /** Clockwise from north. */
  bearingDeg?: number;
  speedMps?: number;
}

/** Uses a flat-Earth approximation, which holds for the short steps of a walk. */
export function offsetCoordinate(
  { lat, lon }: Coordinate,
  distanceM: number,
  bearingDeg: number,
): Coordinate {
  const distanceDeg = distanceM / METRES_PER_DEGREE;
  return {
    lat: lat + distanceDeg * Math.cos(toRadians(bearingDeg)),
    lon: lon + (distanceDeg * Math.sin(toRadians(bearingDeg))) / Math.cos(toRadians(lat)),
  };
}

/** Walks in a straight line. It advances the clock and emits one fix per second. */
export async function walk(
  { clock, location }: Receiver,
  distanceM: number,
  { bearingDeg = 0, speedMps = WALKING_SPEED_MPS }: WalkOptions = {},
): Promise<void> {
  const stepCount = Math.ceil(distanceM / speedMps);
  for (let step = 0; step < stepCount; step += 1) {
    clock.advance(MS_PER_SECOND);
    location.position = offsetCoordinate(location.position, distanceM / stepCount, bearingDeg);
    await location.emitFix({ speedMps });
  }
}

/** Advances the clock and emits one fix per second at the current position. */
export async function standStill({ clock, location }: Receiver, durationS: number): Promise<void> {
  for (let second = 0; second < durationS; second += 1) {
    clock.advance(MS_PER_SECOND);
    await location.emitFix();
  }
}
