import type { ExportScope } from '@/domain/export-options';
import type { Find } from '@/domain/find';
import { toEpochMs } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import type { Transect } from '@/domain/transect';
import type { SqlConnection, SqlValue } from '@/services/database';

import { FIND_COLUMNS } from './finds';
import { IN_JSON_ARRAY } from './rows';
import { TRACK_POINT_COLUMNS } from './track-points';
import { toTransect, TRANSECT_COLUMNS, type TransectRow } from './transects';

export interface ScopeCounts {
  transectCount: number;
  findCount: number;
  incidentalFindCount: number;
  photoCount: number;
}

/** Returns the condition that restricts the transect id in `column` to `scope`, and its parameters. */
function toScopeFilter(scope: ExportScope, column: string): [string, SqlValue[]] {
  if (scope.kind === 'all') return ['TRUE', []];
  return [`${column} ${IN_JSON_ARRAY}`, [JSON.stringify(scope.transectIds)]];
}

export async function countScopeRecords(
  connection: SqlConnection,
  scope: ExportScope,
): Promise<ScopeCounts> {
  const [condition, parameters] = toScopeFilter(scope, 'transectId');
  const subqueries: Record<keyof ScopeCounts, string> = {
    transectCount: `(SELECT id AS transectId FROM transects) WHERE ${condition}`,
    findCount: `finds WHERE ${condition}`,
    incidentalFindCount: `finds WHERE ${condition} AND transectId IS NULL`,
    photoCount: `photos JOIN finds ON finds.id = findId WHERE ${condition}`,
  };
  const columns = Object.entries(subqueries).map(
    ([name, source]) => `(SELECT count(*) FROM ${source}) AS ${name}`,
  );
  const [counts] = await connection.query<ScopeCounts>(
    `SELECT ${columns.join(', ')}`,
    columns.flatMap(() => parameters),
  );
  // A SELECT without FROM returns exactly one row.
  return counts as ScopeCounts;
}

/** Returns the mean over at most `limit` transects, since counting reads every point's index entry. */
export async function sampleMeanTrackPointCount(
  connection: SqlConnection,
  scope: ExportScope,
  limit: number,
): Promise<number> {
  const [condition, parameters] = toScopeFilter(scope, 'id');
  const [row] = await connection.query<{ meanCount: number | null }>(
    `SELECT avg((SELECT count(*) FROM trackPoints WHERE transectId = sample.id)) AS meanCount
     FROM (SELECT id FROM transects WHERE ${condition} ORDER BY id LIMIT ?) AS sample`,
    [...parameters, limit],
  );
  return row?.meanCount ?? 0;
}

/** Returns at most `limit` photo ids. Ids are random, so the lowest are an unbiased sample. */
export async function sampleScopePhotoIds(
  connection: SqlConnection,
  scope: ExportScope,
  limit: number,
): Promise<string[]> {
  const [condition, parameters] = toScopeFilter(scope, 'transectId');
  const rows = await connection.query<{ id: string }>(
    `SELECT photos.id FROM photos JOIN finds ON finds.id = findId
     WHERE ${condition} ORDER BY photos.id LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => row.id);
}

/** Returns the transects of `scope`, oldest first. */
export async function listScopeTransects(
  connection: SqlConnection,
  scope: ExportScope,
): Promise<Transect[]> {
  const [condition, parameters] = toScopeFilter(scope, 'id');
  const rows = await connection.query<TransectRow>(
    `SELECT ${TRANSECT_COLUMNS} FROM transects WHERE ${condition} ORDER BY startedAtMs, id`,
    parameters,
  );
  return rows.map(toTransect);
}

/** Returns the finds that follow `after`, oldest first. A null `transectId` lists incidental finds. */
export function listFindsAfter(
  connection: SqlConnection,
  transectId: string | null,
  after: Find | undefined,
  limit: number,
): Promise<Find[]> {
  const cursor = after ? [toEpochMs(after.observedAt), after.id] : [Number.MIN_SAFE_INTEGER, ''];
  return connection.query(
    `SELECT ${FIND_COLUMNS} FROM finds WHERE transectId IS ? AND (observedAtMs, id) > (?, ?)
     ORDER BY observedAtMs, id LIMIT ?`,
    [transectId, ...cursor, limit],
  );
}

export type NumberedTrackPoint = TrackPoint & { id: number };

/** Returns the track points that follow `after`, in recording order. */
export function listTrackPointsAfter(
  connection: SqlConnection,
  transectId: string,
  after: NumberedTrackPoint | undefined,
  limit: number,
): Promise<NumberedTrackPoint[]> {
  return connection.query(
    `SELECT id, ${TRACK_POINT_COLUMNS} FROM trackPoints
     WHERE transectId = ? AND id > ? ORDER BY id LIMIT ?`,
    [transectId, after?.id ?? Number.MIN_SAFE_INTEGER, limit],
  );
}

export interface TransectChoice extends Pick<Transect, 'id' | 'name' | 'startedAt'> {
  findCount: number;
  /** The folded name and the date. */
  searchText: string;
}

/** Returns every transect, newest first. */
export function listTransectChoices(connection: SqlConnection): Promise<TransectChoice[]> {
  return connection.query(
    `SELECT id, name, startedAt, searchText || ' ' || substr(startedAt, 1, 10) AS searchText,
       (SELECT count(*) FROM finds WHERE transectId = transects.id) AS findCount
     FROM transects ORDER BY startedAtMs DESC, id DESC`,
  );
}
