import type { Coordinate } from '@/domain/geodesy';
import type { Route } from '@/domain/route';
import type { CountedFind } from '@/domain/statistics';
import { toEpochMs } from '@/domain/timestamp';
import type { Transect } from '@/domain/transect';
import type { SqlConnection } from '@/services/database';

import { toCursorParameters, type PageCursor, type PageRequest } from './paging';
import { IN_JSON_ARRAY } from './rows';
import { toTransect, TRANSECT_COLUMNS, type TransectRow } from './transects';

/** A finished survey. An imported line with no finds may be a plain track on which nobody searched. */
const IS_VISIT = `status = 'finished' AND (source = 'local' OR isCompleteList
  OR EXISTS (SELECT 1 FROM finds WHERE transectId = transects.id))`;

/** A species of a transect, at the position of one of its finds. */
export interface SpeciesPosition extends Coordinate {
  speciesId: string;
}

/** What a card of the Transects tab shows. */
export interface TransectSummary
  extends PageCursor, Pick<Transect, 'name' | 'status' | 'source' | 'startedAt' | 'distanceM'> {
  routePreview: Route;
  findCount: number;
  /** Most finds first. */
  speciesPositions: SpeciesPosition[];
}

type SummaryRow = Omit<TransectSummary, 'routePreview' | 'findCount' | 'speciesPositions'> & {
  routePreview: string;
};
type SpeciesRow = SpeciesPosition & { transectId: string; findCount: number };

/** Returns one page of transects, newest first. Reads no track points. */
export async function listTransectSummaries(
  connection: SqlConnection,
  { after, limit }: PageRequest,
): Promise<TransectSummary[]> {
  const rows = await connection.query<SummaryRow>(
    `SELECT id, startedAtMs AS epochMs, name, status, source, startedAt, distanceM, routePreview
     FROM transects WHERE (startedAtMs, id) < (?, ?)
     ORDER BY startedAtMs DESC, id DESC LIMIT ?`,
    [...toCursorParameters(after), limit],
  );
  // In SQLite, min() makes the bare columns lat and lon come from the row that has the minimum.
  // Ids are random, so the positions spread along the route instead of crowding its start.
  const speciesRows = await connection.query<SpeciesRow>(
    `SELECT transectId, speciesId, lat, lon, min(id), count(*) AS findCount
     FROM finds WHERE transectId ${IN_JSON_ARRAY}
     GROUP BY transectId, speciesId ORDER BY findCount DESC, speciesId`,
    [JSON.stringify(rows.map((row) => row.id))],
  );
  const summaries = rows.map((row): TransectSummary => ({
    ...row,
    routePreview: JSON.parse(row.routePreview),
    findCount: 0,
    speciesPositions: [],
  }));
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  for (const { transectId, findCount, speciesId, lat, lon } of speciesRows) {
    const summary = summariesById.get(transectId);
    if (!summary) continue;
    summary.findCount += findCount;
    summary.speciesPositions.push({ speciesId, lat, lon });
  }
  return summaries;
}

/** Returns the route's `limit` visits nearest in time to `transect`, oldest first. */
export async function listRouteVisits(
  connection: SqlConnection,
  transect: Transect,
  limit: number,
): Promise<Transect[]> {
  const rows = await connection.query<TransectRow>(
    `SELECT ${TRANSECT_COLUMNS} FROM transects WHERE id IN (
       SELECT id FROM transects WHERE routeId = ? AND ${IS_VISIT}
       ORDER BY id != ?, abs(startedAtMs - ?) LIMIT ?
     ) ORDER BY startedAtMs, id`,
    [transect.routeId, transect.id, toEpochMs(transect.startedAt), limit],
  );
  return rows.map(toTransect);
}

/** Sums the abundance of the given transects' finds over the fields that statistics ignore. */
export function sumTransectFinds(
  connection: SqlConnection,
  transectIds: readonly string[],
): Promise<(CountedFind & { transectId: string })[]> {
  return connection.query(
    `SELECT transectId, speciesId, identification, stage, dataType, sum(abundance) AS abundance
     FROM finds WHERE transectId ${IN_JSON_ARRAY}
     GROUP BY transectId, speciesId, identification, stage, dataType`,
    [JSON.stringify(transectIds)],
  );
}

export async function getRoutePreview(connection: SqlConnection, id: string): Promise<Route> {
  const [row] = await connection.query<{ routePreview: string }>(
    'SELECT routePreview FROM transects WHERE id = ?',
    [id],
  );
  return row ? JSON.parse(row.routePreview) : [];
}

export interface TransectCounts {
  segmentCount: number;
  photoCount: number;
  /** The number of visits of the route. */
  visitCount: number;
}

export async function getTransectCounts(
  connection: SqlConnection,
  { id, routeId }: Transect,
): Promise<TransectCounts> {
  const [counts] = await connection.query<TransectCounts>(
    `SELECT
       (SELECT count(DISTINCT segment) FROM trackPoints WHERE transectId = ?) AS segmentCount,
       (SELECT count(*) FROM finds JOIN photos ON findId = finds.id WHERE transectId = ?) AS photoCount,
       (SELECT count(*) FROM transects WHERE routeId = ? AND ${IS_VISIT}) AS visitCount`,
    [id, id, routeId],
  );
  return counts ?? { segmentCount: 0, photoCount: 0, visitCount: 0 };
}

export async function listTransectPhotoIds(
  connection: SqlConnection,
  transectId: string,
): Promise<string[]> {
  const rows = await connection.query<{ id: string }>(
    'SELECT photos.id FROM finds JOIN photos ON findId = finds.id WHERE transectId = ?',
    [transectId],
  );
  return rows.map((row) => row.id);
}
