import { selectCoordinates, simplifyRoute, type Route } from '@/domain/route';
import { foldSearchText } from '@/domain/text';
import { TRANSECT_FIELD_NAMES, type Transect } from '@/domain/transect';
import type { SqlConnection } from '@/services/database';

import { insertRows, listColumns, updateRow } from './rows';

const MAX_PREVIEW_VERTEX_COUNT = 120;
const WRITTEN_COLUMNS = [...TRANSECT_FIELD_NAMES, 'searchText'] as const;

export const TRANSECT_COLUMNS = listColumns('transects', TRANSECT_FIELD_NAMES);

export type TransectRow = Omit<Transect, 'isCompleteList'> & { isCompleteList: number };

export function toTransect(row: TransectRow): Transect {
  return { ...row, isCompleteList: row.isCompleteList === 1 };
}

export function insertTransects(
  connection: SqlConnection,
  transects: readonly Transect[],
): Promise<void> {
  const rows = transects.map((transect) => ({
    ...transect,
    searchText: foldSearchText(transect.name),
  }));
  return insertRows(connection, 'transects', WRITTEN_COLUMNS, rows);
}

export function updateTransect(
  connection: SqlConnection,
  id: string,
  changes: Partial<Transect>,
): Promise<void> {
  const searchText = changes.name === undefined ? undefined : foldSearchText(changes.name);
  return updateRow(connection, 'transects', WRITTEN_COLUMNS, id, { ...changes, searchText });
}

/** Returns the simplified route that is stored with a transect, so that lists read no points. */
export function createRoutePreview(route: Route): Route {
  return selectCoordinates(simplifyRoute(route, MAX_PREVIEW_VERTEX_COUNT));
}

export function updateRoutePreview(
  connection: SqlConnection,
  id: string,
  preview: Route,
): Promise<void> {
  const routePreview = JSON.stringify(preview);
  return updateRow(connection, 'transects', ['routePreview'], id, { routePreview });
}

export async function getTransect(connection: SqlConnection, id: string): Promise<Transect | null> {
  const [row] = await connection.query<TransectRow>(
    `SELECT ${TRANSECT_COLUMNS} FROM transects WHERE id = ?`,
    [id],
  );
  return row ? toTransect(row) : null;
}

/** Returns the one transect that is active or paused. */
export async function getOpenTransect(connection: SqlConnection): Promise<Transect | null> {
  const [row] = await connection.query<TransectRow>(
    `SELECT ${TRANSECT_COLUMNS} FROM transects WHERE status != 'finished'`,
  );
  return row ? toTransect(row) : null;
}

/** Also deletes the transect's track points, finds and photo rows. */
export async function deleteTransectRow(connection: SqlConnection, id: string): Promise<void> {
  await connection.run('DELETE FROM transects WHERE id = ?', [id]);
}

/** Returns the latest other visit of a transect's route that has a trace. */
export async function getPreviousVisitId(
  connection: SqlConnection,
  transectId: string,
): Promise<string | null> {
  const [visit] = await connection.query<{ id: string }>(
    `SELECT id FROM transects
     WHERE routeId = (SELECT routeId FROM transects WHERE id = ?1) AND id != ?1 AND distanceM > 0
     ORDER BY startedAtMs DESC LIMIT 1`,
    [transectId],
  );
  return visit?.id ?? null;
}
