import { toAppError } from '@/domain/app-error';
import { createTaskQueue } from '@/domain/task-queue';
import type { DatabaseService, SqlConnection } from '@/services/database';

import { migrateDatabase } from './migrations';
import { runTransaction } from './transaction';

export type DatabaseWork<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection behind one queue. Each `work` runs alone, so it never sees another's uncommitted
 * rows. It must not call `read` or `write`: the nested call would wait for its own caller.
 */
export interface Database {
  read<Result>(work: DatabaseWork<Result>): Promise<Result>;
  /** Runs `work` in a transaction. */
  write<Result>(work: DatabaseWork<Result>): Promise<Result>;
}

/** The connection opens on first use. If opening fails, the next call tries again. */
export function createDatabase(service: DatabaseService): Database {
  const enqueueTask = createTaskQueue();
  let connection: SqlConnection | undefined;

  function read<Result>(work: DatabaseWork<Result>): Promise<Result> {
    return enqueueTask(async () => {
      connection ??= await openMigratedConnection(service).catch((error: unknown) => {
        throw toAppError(error, 'common.databaseUnavailable');
      });
      return work(connection);
    });
  }

  return { read, write: (work) => read((openConnection) => runTransaction(openConnection, work)) };
}

async function openMigratedConnection(service: DatabaseService): Promise<SqlConnection> {
  const connection = await service.openConnection();
  try {
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
