import { AppError } from '@/domain/app-error';
import type { SqlConnection } from '@/services/database';

import { SCHEMA_VERSION_1 } from './schema';
import { runTransaction } from './transaction';

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
const MIGRATIONS = [SCHEMA_VERSION_1];

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

/** Configures `connection` and upgrades its schema. A newer schema is refused before any write. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError('common.databaseTooNew', {
      storedVersion,
      supportedVersion: MIGRATIONS.length,
    });
  }
  await connection.execute(CONNECTION_PRAGMAS);
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    const script = `${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`;
    await runTransaction(connection, () => connection.execute(script));
  }
}
