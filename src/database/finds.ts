import { FIND_FIELD_NAMES, type Find } from '@/domain/find';
import { foldSearchText } from '@/domain/text';
import type { SqlConnection } from '@/services/database';

import { insertRows, listColumns, updateRow } from './rows';

const WRITTEN_COLUMNS = [...FIND_FIELD_NAMES, 'searchText'] as const;

export const FIND_COLUMNS = listColumns('finds', FIND_FIELD_NAMES);

function toRow(find: Find): Find & { searchText: string } {
  return { ...find, searchText: foldSearchText(find.notes ?? '') };
}

export function insertFinds(connection: SqlConnection, finds: readonly Find[]): Promise<void> {
  return insertRows(connection, 'finds', WRITTEN_COLUMNS, finds.map(toRow));
}

export function updateFind(connection: SqlConnection, find: Find): Promise<void> {
  return updateRow(connection, 'finds', WRITTEN_COLUMNS, find.id, toRow(find));
}

export async function getFind(connection: SqlConnection, id: string): Promise<Find | null> {
  const [find] = await connection.query<Find>(`SELECT ${FIND_COLUMNS} FROM finds WHERE id = ?`, [
    id,
  ]);
  return find ?? null;
}

/** Returns a transect's finds, oldest first. */
export function listTransectFinds(connection: SqlConnection, transectId: string): Promise<Find[]> {
  return connection.query(
    `SELECT ${FIND_COLUMNS} FROM finds WHERE transectId = ? ORDER BY observedAtMs, id`,
    [transectId],
  );
}

/** Returns a transect's newest find. */
export async function getLastTransectFind(
  connection: SqlConnection,
  transectId: string,
): Promise<Find | null> {
  const [find] = await connection.query<Find>(
    `SELECT ${FIND_COLUMNS} FROM finds WHERE transectId = ?
     ORDER BY observedAtMs DESC, id DESC LIMIT 1`,
    [transectId],
  );
  return find ?? null;
}

/** Returns the distinct species of the newest `findCount` finds, most recent first. */
export async function listRecentSpeciesIds(
  connection: SqlConnection,
  findCount: number,
): Promise<string[]> {
  const rows = await connection.query<Pick<Find, 'speciesId'>>(
    `SELECT speciesId
     FROM (SELECT speciesId, observedAtMs FROM finds ORDER BY observedAtMs DESC LIMIT ?)
     GROUP BY speciesId ORDER BY max(observedAtMs) DESC`,
    [findCount],
  );
  return rows.map(({ speciesId }) => speciesId);
}

/** Deletes a find and, by cascade, its photo rows. */
export async function deleteFindRow(connection: SqlConnection, id: string): Promise<void> {
  await connection.run('DELETE FROM finds WHERE id = ?', [id]);
}
