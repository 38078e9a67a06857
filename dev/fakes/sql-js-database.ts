import type { Database, Statement } from 'sql.js';

import type { DatabaseService, SqlConnection, SqlValue } from '@/services/database';

/** Reads the column names once, as expo-sqlite does. `getAsObject` would read them for each row. */
function readRows(statement: Statement): unknown[] {
  const columnNames = statement.getColumnNames();
  const rows = [];
  while (statement.step()) {
    const values = statement.get();
    const row: Record<string, unknown> = {};
    for (let index = 0; index < values.length; index += 1) {
      row[columnNames[index] as string] = values[index];
    }
    rows.push(row);
  }
  return rows;
}

/** Real SQLite behind the phone's interface. `sqlite` outlives its connections, as a file does. */
export function createSqlJsDatabaseService(sqlite: Database): DatabaseService {
  const connection: SqlConnection = {
    async execute(sql) {
      sqlite.exec(sql);
    },
    async run(sql, parameters = []) {
      return sqlite.run(sql, [...parameters]).getRowsModified();
    },
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = sqlite.prepare(sql, [...parameters]);
      try {
        return readRows(statement) as Row[];
      } finally {
        statement.free();
      }
    },
    async close() {},
  };
  return { openConnection: async () => connection };
}
