import type { Coordinate } from './geodesy';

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
