import { createDatabase } from '@/database/database';
import type { DeviceFix } from '@/domain/fix';
import { getLocale } from '@/domain/settings';
import { createI18n } from '@/i18n';
import type { AppContext } from '@/operations/context';
import { restoreFindDraft } from '@/operations/finds/restore-draft';
import { recordFixes } from '@/operations/recording/record-fixes';
import { restoreRecording } from '@/operations/recording/sync-recording';
import { getInitialSettings, loadSettings } from '@/operations/settings';
import { deleteTemporaryDirectories } from '@/operations/storage';
import type { Services } from '@/services';
import { createStores } from '@/state/stores';

export interface AppRuntime extends AppContext {
  /** Prepares a launch with screens. If it rejects, nothing is lost and it can be called again. */
  start(): Promise<void>;
  /** Records a batch from the location task, and resolves once it is written. It needs no `start`. */
  handleFixes(fixes: readonly DeviceFix[]): Promise<void>;
}

/** Builds the app without React, for both entries, the location task, the command line and tests. */
export function createAppRuntime(services: Services): AppRuntime {
  const settings = getInitialSettings(services);
  const context: AppContext = {
    services,
    database: createDatabase(services.database),
    stores: createStores(settings),
    i18n: createI18n(getLocale(settings)),
  };
  return {
    ...context,
    async start() {
      await loadSettings(context);
      await deleteTemporaryDirectories(context);
      await restoreRecording(context);
      await restoreFindDraft(context);
    },
    handleFixes: (fixes) => recordFixes(context, fixes),
  };
}
