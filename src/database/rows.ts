import { AppError } from '@/domain/app-error';
import type { SqlConnection, SqlValue } from '@/services/database';

type FieldValue = SqlValue | boolean;

/** SQLite allows 32,766 parameters. Smaller statements keep each native call short. */
const MAX_PARAMETER_COUNT = 8000;

function toSqlValue(value: FieldValue): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Inserts `rows` with as few statements as the parameter limit allows. */
export async function insertRows<Column extends string>(
  connection: SqlConnection,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column, FieldValue>[],
): Promise<void> {
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(toSqlValue(row[column]));
    }
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await connection.run(
      `INSERT INTO ${table} (${columns.join(',')}) VALUES ${placeholders}`,
      parameters,
    );
  }
}

/** Sets those of `columns` that `changes` defines. Throws if no row of `table` has `id`. */
export async function updateRow<Column extends string>(
  connection: SqlConnection,
  table: string,
  columns: readonly Column[],
  id: string,
  changes: Partial<Record<Column, FieldValue>>,
): Promise<void> {
  const changedColumns = columns.filter((column) => changes[column] !== undefined);
  const assignments = changedColumns.map((column) => `${column} = ?`).join(', ');
  const values = changedColumns.map((column) => toSqlValue(changes[column] ?? null));
  const rowCount = await connection.run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...values,
    id,
  ]);
  if (rowCount === 0) throw new AppError('common.recordNotFound', { table, id });
}

/** Returns a SELECT list such as "finds.id, finds.transectId". */
export function listColumns(table: string, columns: readonly string[]): string {
  return columns.map((column) => `${table}.${column}`).join(', ');
}

/** A condition whose one parameter is a JSON array, so that a list of any length is one call. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
