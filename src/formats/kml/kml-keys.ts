/** The ExtendedData keys of the app's own KML. The writer and the importer both derive from these. */
import { z } from 'zod';

import { findSchema } from '@/domain/find';
import { photoSchema } from '@/domain/photo';
import { transectSchema } from '@/domain/transect';

/** The `type` of a KML SimpleField. A `bool` is written as 1 or 0, since GDAL reads "true" as 0. */
type KmlFieldType = 'string' | 'int' | 'double' | 'bool';

export interface KmlField<Key extends string = string> {
  key: Key;
  type: KmlFieldType;
  /** A null value has no SimpleData element. */
  isNullable: boolean;
}

/** GDAL clamps a larger `int`, such as 25 days in milliseconds. */
const MAX_KML_INT = 2 ** 31 - 1;

function getFieldType(schema: z.core.$ZodType): KmlFieldType {
  if (schema instanceof z.ZodNullable) return getFieldType(schema.unwrap());
  if (schema instanceof z.ZodNumber) {
    return schema.format === 'safeint' && (schema.maxValue ?? Infinity) <= MAX_KML_INT
      ? 'int'
      : 'double';
  }
  return schema instanceof z.ZodBoolean ? 'bool' : 'string';
}

function listFields<Key extends string>(shape: Record<Key, z.ZodType>): KmlField<Key>[] {
  return (Object.keys(shape) as Key[]).map((key) => ({
    key,
    type: getFieldType(shape[key]),
    isNullable: shape[key] instanceof z.ZodNullable,
  }));
}

export const TRANSECT_KML_FIELDS = listFields(transectSchema.shape);
export const FIND_KML_FIELDS = listFields(findSchema.shape);

/**
 * Keys of a transect that has track points. Each value is a list separated by single spaces.
 *
 * - `segments`: "segment:pointCount" per LineString. A LineString needs two coordinates, so a
 *   segment of one point repeats it, and only this count tells it from a segment of two.
 * - `pointTimes`, `pointAccuracies`: one item per track point, across all segments.
 * - `pointsWithoutAltitude`: their indexes, since other tools write 0 for a missing altitude.
 */
export const TRACK_KML_KEYS = [
  'segments',
  'pointTimes',
  'pointAccuracies',
  'pointsWithoutAltitude',
] as const;

export type TrackKmlKey = (typeof TRACK_KML_KEYS)[number];

/** Stands for null in `pointTimes` and `pointAccuracies`. */
export const NULL_LIST_ITEM = '-';

/** The key of a find whose photos are in the same KMZ. Its value is a JSON array of `kmlPhotoSchema`. */
export const PHOTOS_KML_KEY = 'photos';

/** A gallery asset id means nothing on another phone. */
export const kmlPhotoSchema = photoSchema.omit({
  findId: true,
  fileUri: true,
  galleryAssetId: true,
});
