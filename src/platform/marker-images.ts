import type { ImageRequireSource } from 'react-native';

import { CLUSTER_BUCKETS } from '@/constants/map';
import { getSpeciesIconName, type SpeciesIconName } from '@/constants/species-icons';
import type { MapMarker } from '@/services/map-view';

// `npm run assets` renders these files. Metro resolves only literal paths.
export const START_IMAGE: ImageRequireSource = require('../../assets/markers/start.png');
export const POSITION_IMAGE: ImageRequireSource = require('../../assets/markers/position.png');

const SPECIES_IMAGES: Record<SpeciesIconName, ImageRequireSource> = {
  frog: require('../../assets/markers/frog.png'),
  salamander: require('../../assets/markers/salamander.png'),
  turtle: require('../../assets/markers/turtle.png'),
  lizard: require('../../assets/markers/lizard.png'),
  snake: require('../../assets/markers/snake.png'),
  unknown: require('../../assets/markers/unknown.png'),
};

const CLUSTER_IMAGES: Record<(typeof CLUSTER_BUCKETS)[number], ImageRequireSource> = {
  2: require('../../assets/markers/cluster-2.png'),
  3: require('../../assets/markers/cluster-3.png'),
  4: require('../../assets/markers/cluster-4.png'),
  5: require('../../assets/markers/cluster-5.png'),
  6: require('../../assets/markers/cluster-6.png'),
  7: require('../../assets/markers/cluster-7.png'),
  8: require('../../assets/markers/cluster-8.png'),
  9: require('../../assets/markers/cluster-9.png'),
  10: require('../../assets/markers/cluster-10.png'),
  20: require('../../assets/markers/cluster-20.png'),
  50: require('../../assets/markers/cluster-50.png'),
  100: require('../../assets/markers/cluster-100.png'),
};

export function getMarkerImage({ speciesId, findCount }: MapMarker): ImageRequireSource {
  const bucket = CLUSTER_BUCKETS.findLast((minCount) => minCount <= findCount);
  return bucket ? CLUSTER_IMAGES[bucket] : SPECIES_IMAGES[getSpeciesIconName(speciesId)];
}
