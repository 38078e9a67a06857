import type { Coordinate } from '@/domain/geodesy';
import { getMgrsSquare } from '@/domain/mgrs';

import type { GridReference } from '../export-source';
import type { DarwinCoreRow } from './darwin-core-table';

export const WGS84_CODE = 'EPSG:4326';

export const LOCATION_TERMS = [
  'decimalLatitude',
  'decimalLongitude',
  'geodeticDatum',
  'coordinateUncertaintyInMeters',
  'verbatimCoordinates',
  'verbatimCoordinateSystem',
  'dataGeneralizations',
  'informationWithheld',
] as const;

type LocationRow = DarwinCoreRow<(typeof LOCATION_TERMS)[number]>;

export type Location = Coordinate & GridReference & { accuracyM: number | null };

export const GENERALIZATION_NOTICE = {
  dataGeneralizations:
    'Coordinates generalized to the centre of their 10 x 10 km MGRS square. Times of occurrences generalized to the day.',
  informationWithheld:
    'Exact coordinates | route | elevation | transect name | notes | photo names',
} satisfies LocationRow;

export function toLocationRow(location: Location): LocationRow {
  const mgrsSquare = location.mgrsSquare ?? getMgrsSquare(location);
  return {
    decimalLatitude: location.lat,
    decimalLongitude: location.lon,
    geodeticDatum: WGS84_CODE,
    // Darwin Core does not allow an uncertainty of zero.
    coordinateUncertaintyInMeters: location.accuracyM ? Math.ceil(location.accuracyM) : null,
    verbatimCoordinates: mgrsSquare,
    verbatimCoordinateSystem: mgrsSquare && 'MGRS',
  };
}
