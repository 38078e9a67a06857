import type { i18n } from 'i18next';

import type { Database, DatabaseWork } from '@/database/database';
import { createTimestamp, type Timestamp } from '@/domain/timestamp';
import type { Services } from '@/services';
import type { Stores } from '@/state/stores';

/** The first parameter of every operation. */
export interface AppContext {
  services: Services;
  database: Database;
  stores: Stores;
  i18n: i18n;
}

export function reloadScreenQueries({ stores }: AppContext): void {
  stores.recordRevision$.set((revision) => revision + 1);
}

/** Runs `work` in a transaction, then makes the screens reload their queries. */
export async function writeRecords<Result>(
  context: AppContext,
  work: DatabaseWork<Result>,
): Promise<Result> {
  const result = await context.database.write(work);
  reloadScreenQueries(context);
  return result;
}

/** Returns `epochMs`, by default the current time, in the device's UTC offset. */
export function getLocalTimestamp(
  { services }: AppContext,
  epochMs: number = services.clock.getEpochMs(),
): Timestamp {
  return createTimestamp(epochMs, services.clock.getUtcOffsetMinutes(epochMs));
}
