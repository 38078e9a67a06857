import { SETTINGS_FIELD_NAMES, type Settings } from '@/domain/settings';
import type { SqlConnection } from '@/services/database';

import { insertRows, listColumns } from './rows';

type SettingsRow = Omit<Settings, 'copyToGallery'> & { copyToGallery: number };

/** Returns null before the settings are first stored. */
export async function getSettings(connection: SqlConnection): Promise<Settings | null> {
  const [row] = await connection.query<SettingsRow>(
    `SELECT ${listColumns('settings', SETTINGS_FIELD_NAMES)} FROM settings`,
  );
  return row ? { ...row, copyToGallery: row.copyToGallery === 1 } : null;
}

export async function replaceSettings(
  connection: SqlConnection,
  settings: Settings,
): Promise<void> {
  await connection.run('DELETE FROM settings');
  await insertRows(connection, 'settings', SETTINGS_FIELD_NAMES, [settings]);
}
