import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '@/services/database';

const DATABASE_FILE_NAME = 'bombina.db';

export const databaseService: DatabaseService = {
  async openConnection() {
    // Android otherwise shares one native handle, which closes when any wrapper is collected.
    const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters = []) => (await database.runAsync(sql, [...parameters])).changes,
      query: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },
};
