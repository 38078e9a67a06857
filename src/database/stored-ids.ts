import type { SqlConnection } from '@/services/database';

import { IN_JSON_ARRAY } from './rows';

/** Returns those of `ids` that a row of `table` has. */
export async function selectStoredIds(
  connection: SqlConnection,
  table: 'transects' | 'finds' | 'photos',
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await connection.query<{ id: string }>(
    `SELECT id FROM ${table} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}
