import type { SqlConnection, SqlValue } from '@/services/database';

export interface RecordCounts {
  transects: number;
  finds: number;
  photos: number;
}

export interface RowPage<Row> {
  rows: Row[];
  /** The `afterRowId` of the next page. */
  lastRowId: number;
}

export async function countRecords(connection: SqlConnection): Promise<RecordCounts> {
  const [counts] = await connection.query<RecordCounts>(`SELECT
    (SELECT count(*) FROM transects) AS transects,
    (SELECT count(*) FROM finds) AS finds,
    (SELECT count(*) FROM photos) AS photos`);
  return counts as RecordCounts;
}

export async function countTrackPoints(connection: SqlConnection): Promise<number> {
  const [row] = await connection.query<{ count: number }>(
    'SELECT count(*) AS count FROM trackPoints',
  );
  return row?.count ?? 0;
}

/** Returns 0 if there are no track points. */
export async function getLastTrackPointId(connection: SqlConnection): Promise<number> {
  const [row] = await connection.query<{ id: number | null }>(
    'SELECT max(id) AS id FROM trackPoints',
  );
  return row?.id ?? 0;
}

export interface RowSelection {
  table: string;
  columns: string;
  filter?: { condition: string; parameters: SqlValue[] };
}

/** Returns the next `pageSize` rows of `selection` in insertion order. */
export async function readRowPage<Row>(
  connection: SqlConnection,
  { table, columns, filter = { condition: 'TRUE', parameters: [] } }: RowSelection,
  afterRowId: number,
  pageSize: number,
): Promise<RowPage<Row>> {
  const pageClause = `FROM ${table} WHERE ${filter.condition} AND rowid > ? ORDER BY rowid LIMIT ?`;
  const parameters = [...filter.parameters, afterRowId, pageSize];
  const rows = await connection.query<Row>(`SELECT ${columns} ${pageClause}`, parameters);
  const [bound] = await connection.query<{ lastRowId: number | null }>(
    `SELECT max(rowid) AS lastRowId FROM (SELECT rowid ${pageClause})`,
    parameters,
  );
  return { rows, lastRowId: bound?.lastRowId ?? afterRowId };
}

/** Returns when the first find after `afterMs` was created, or null if there is none. */
export async function getFirstFindCreationMs(
  connection: SqlConnection,
  afterMs: number,
): Promise<number | null> {
  const [row] = await connection.query<{ createdAtMs: number | null }>(
    'SELECT min(createdAtMs) AS createdAtMs FROM finds WHERE createdAtMs > ?',
    [afterMs],
  );
  return row?.createdAtMs ?? null;
}

export function deleteAllRecords(connection: SqlConnection): Promise<void> {
  return connection.execute(
    'DELETE FROM photos; DELETE FROM finds; DELETE FROM trackPoints; DELETE FROM transects;',
  );
}
