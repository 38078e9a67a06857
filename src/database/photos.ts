import { PHOTO_FIELD_NAMES, type Photo } from '@/domain/photo';
import type { SqlConnection } from '@/services/database';

import { IN_JSON_ARRAY, insertRows, listColumns } from './rows';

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
