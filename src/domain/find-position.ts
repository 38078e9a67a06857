import type { Find } from './find';
import { MS_PER_SECOND } from './timestamp';

/** How long the form waits for a fresh fix before it takes the last known one. */
export const FIX_TIMEOUT_MS = 20 * MS_PER_SECOND;

type FindPosition = Pick<Find, 'lat' | 'lon' | 'altitudeM' | 'accuracyM'>;

/** Returns only the position fields of a fix or a find. */
export function getFixPosition({ lat, lon, altitudeM, accuracyM }: FindPosition): FindPosition {
  return { lat, lon, altitudeM, accuracyM };
}
