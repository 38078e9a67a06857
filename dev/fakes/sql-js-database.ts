import type { Database } from 'sql.js';

import type { DatabaseService, SqlConnection, SqlValue } from '@/services/database';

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
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {},
  };
  return { openConnection: async () => connection };
}
