import { getSettings, replaceSettings } from '@/database/settings';
import { createDefaultSettings, getLocale, settingsSchema, type Settings } from '@/domain/settings';
import type { Services } from '@/services';
import { defineStoredValue } from '@/state/stored-value';

import type { AppContext } from './context';
import { updateLocationTask } from './recording/location-task';

/** A copy of the settings row, for use before the database opens. */
const cachedSettings = defineStoredValue('settings', settingsSchema);

export function getInitialSettings({ keyValueStore, system }: Services): Settings {
  return cachedSettings.read(keyValueStore) ?? createDefaultSettings(system.getLanguageTags());
}

/** Applies the database's settings row, if it has one. */
export async function loadSettings(context: AppContext): Promise<void> {
  const settings = await context.database.read(getSettings);
  if (settings) await applySettings(context, settings);
}

export async function updateSettings(
  context: AppContext,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = await context.database.write(async (connection) => {
    const current = (await getSettings(connection)) ?? context.stores.settings$.peek();
    const updated = settingsSchema.parse({ ...current, ...changes });
    await replaceSettings(connection, updated);
    return updated;
  });
  await applySettings(context, settings);
  // A running recording takes the new GPS interval and notification language.
  await updateLocationTask(context);
}

async function applySettings(
  { services, stores, i18n }: AppContext,
  settings: Settings,
): Promise<void> {
  stores.settings$.set(settings);
  cachedSettings.write(services.keyValueStore, settings);
  await i18n.changeLanguage(getLocale(settings));
}
