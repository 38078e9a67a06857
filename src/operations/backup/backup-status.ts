import { countRecords, getFirstFindCreationMs, type RecordCounts } from '@/database/backup-queries';
import { MS_PER_DAY, timestampSchema, toEpochMs, type Timestamp } from '@/domain/timestamp';
import { defineStoredValue } from '@/state/stored-value';

import { reloadScreenQueries, type AppContext } from '../context';

const REMINDER_DELAY_MS = 14 * MS_PER_DAY;

const lastBackupTime = defineStoredValue('lastBackupAt', timestampSchema);

export interface BackupStatus {
  /** When the last backup that is known to exist outside the app was made. */
  lastBackupAt: Timestamp | null;
  /** Finds were added, and there has been no backup for 14 days. */
  isReminderDue: boolean;
}

export async function getBackupStatus({ services, database }: AppContext): Promise<BackupStatus> {
  const lastBackupAt = lastBackupTime.read(services.keyValueStore);
  const lastBackupMs = lastBackupAt === null ? null : toEpochMs(lastBackupAt);
  const firstNewFindMs = await database.read((connection) =>
    getFirstFindCreationMs(connection, lastBackupMs ?? 0),
  );
  const isReminderDue =
    firstNewFindMs !== null &&
    services.clock.getEpochMs() - (lastBackupMs ?? firstNewFindMs) >= REMINDER_DELAY_MS;
  return { lastBackupAt, isReminderDue };
}

export function setLastBackupTime(context: AppContext, createdAt: Timestamp): void {
  lastBackupTime.write(context.services.keyValueStore, createdAt);
  reloadScreenQueries(context);
}

export function getRecordCounts({ database }: AppContext): Promise<RecordCounts> {
  return database.read(countRecords);
}
