import { getMetresPerDp, type Camera } from './map-camera';

const MAX_SCALE_LENGTH = 120;
const ROUND_MULTIPLES = [5, 2, 1];

export interface MapScale {
  /** 1, 2 or 5 times a power of ten. */
  distanceM: number;
  /** The length of `distanceM` on the screen, in dp. */
  length: number;
}

/** Returns the longest round distance that spans at most 120 dp at the camera's latitude. */
export function getMapScale(camera: Camera): MapScale {
  const metresPerDp = getMetresPerDp(camera);
  const maxDistanceM = MAX_SCALE_LENGTH * metresPerDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiple = ROUND_MULTIPLES.find((value) => value * magnitude <= maxDistanceM) ?? 1;
  const distanceM = multiple * magnitude;
  return { distanceM, length: distanceM / metresPerDp };
}
