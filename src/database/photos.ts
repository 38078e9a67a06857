import { PHOTO_FIELD_NAMES, type Photo } from '@/domain/photo';
import type { SqlConnection } from '@/services/database';

import { IN_JSON_ARRAY, insertRows, listColumns, updateRow } from './rows';

export const PHOTO_COLUMNS = listColumns('photos', PHOTO_FIELD_NAMES);

export function insertPhotos(connection: SqlConnection, photos: readonly Photo[]): Promise<void> {
  return insertRows(connection, 'photos', PHOTO_FIELD_NAMES, photos);
}

/** Returns the photos of the given finds in the order in which they were added. */
export function listFindPhotos(
  connection: SqlConnection,
  findIds: readonly string[],
): Promise<Photo[]> {
  return connection.query(
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE findId ${IN_JSON_ARRAY} ORDER BY rowid`,
    [JSON.stringify(findIds)],
  );
}

/** Returns those of `photoIds` that have no row. */
export async function listPhotoIdsWithoutRow(
  connection: SqlConnection,
  photoIds: readonly string[],
): Promise<string[]> {
  const rows = await connection.query<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM photos WHERE photos.id = value)',
    [JSON.stringify(photoIds)],
  );
  return rows.map(({ value }) => value);
}

export async function deletePhotoRows(
  connection: SqlConnection,
  photoIds: readonly string[],
): Promise<void> {
  await connection.run(`DELETE FROM photos WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(photoIds)]);
}

export function updateGalleryAssetId(
  connection: SqlConnection,
  id: string,
  galleryAssetId: string,
): Promise<void> {
  return updateRow(connection, 'photos', ['galleryAssetId'], id, { galleryAssetId });
}
