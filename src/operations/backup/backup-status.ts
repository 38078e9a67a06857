import { countRecords, getFirstFindCreationMs, type RecordCounts } from '@/database/backup-queries';
import { MS_PER_HOUR, timestampSchema, toEpochMs, type Timestamp } from '@/domain/timestamp';
import { defineStoredValue } from '@/state/stored-value';

import type { AppContext } from '../context';

const REMINDER_DELAY_MS = 14 * 24 * MS_PER_HOUR;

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

export function setLastBackupTime({ services, stores }: AppContext, createdAt: Timestamp): void {
  lastBackupTime.write(services.keyValueStore, createdAt);
  stores.recordRevision$.set((revision) => revision + 1);
}

export function getRecordCounts({ database }: AppContext): Promise<RecordCounts> {
  return database.read(countRecords);
}
