import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Saves the backup that is ready on the screen, and returns the path of the downloaded file. */
export async function saveBackup(page: Page, t: TFunction) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('transfer.saveToFolder') }).click();
  return (await download).path();
}

export async function chooseBackupFile(
  page: Page,
  t: TFunction,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('backup.restore.chooseFiles') }).click();
  await (await chooser).setFiles(file);
}
