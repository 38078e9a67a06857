import fs from 'node:fs';

import JSZip from 'jszip';

import { chooseBackupFile, saveBackup } from '../support/backup-flow';
import { buildFind, buildPhoto } from '../support/records';
import { expect, test } from '../support/playwright';

const DAY_MS = 86_400_000;

test('backup and restore', async ({ page, phone, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const waitForText = (text) => expect(page.getByText(text, { exact: true })).toBeVisible();
  await phone.launch('/backup', { hasSampleData: true });
  await waitForText(t('backup.estimated'));
  await capture('backup-overview');

  await phone.updateSettings({ isStorageFull: true });
  await pressButton(t('backup.create'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('backup-storage-full');
  await phone.updateSettings({ isStorageFull: false });

  const find = buildFind();
  await phone.insertRecords({ finds: [find], photos: [buildPhoto({ findId: find.id })] });
  await pressButton(t('backup.create'));
  await waitForText(t('backup.readyTitle'));
  await capture('backup-ready');
  await pressButton(t('transfer.share'));
  await waitForText(t('backup.shareQuestion'));
  await capture('backup-share-question');
  const backupPath = await saveBackup(page, t);
  await waitForText(t('backup.savedTitle'));
  await capture('backup-saved');

  await phone.relaunch('/restore');
  await waitForText(t('backup.restore.introTitle'));
  await capture('restore-choose');
  const buffer = await new JSZip().file('doc.kml', '<kml/>').generateAsync({ type: 'nodebuffer' });
  await chooseBackupFile(page, t, { name: 'survey.kmz', mimeType: 'application/zip', buffer });
  await waitForText(t('backup.restore.failedTitle'));
  await capture('restore-refused');
  await chooseBackupFile(page, t, {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: fs.readFileSync(backupPath),
  });
  await waitForText(t('backup.restore.inBackup'));
  await capture('restore-comparison');
  await pressButton(t('backup.restore.applyWithoutPhotos'));
  await waitForText(t('backup.restore.confirmTitle'));
  await capture('restore-confirmation');
  await pressButton(t('backup.restore.confirm'));
  await waitForText(t('backup.restore.restoredTitle'));
  await capture('restore-result');
});

test('backup reminder and progress', async ({ page, phone, t, capture }) => {
  await phone.launch('/', { hasSampleData: true });
  await phone.advanceClock(20 * DAY_MS);
  await phone.insertRecords({ finds: [buildFind()] });
  const reminder = page.getByRole('button', { name: t('backup.reminder.title') });
  await expect(reminder).toBeVisible();
  await capture('backup-reminder');

  await reminder.click();
  await phone.evaluate(({ services }) => {
    services.files.readFile = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: t('backup.create'), exact: true }).click();
  await capture('backup-progress');
  await page.getByRole('button', { name: t('common.actions.back'), exact: true }).click();
  await expect(page.getByText(t('transfer.stop.title'))).toBeVisible();
  await capture('backup-stop-confirmation');
});

test('restore while recording', async ({ page, phone, t, capture }) => {
  await phone.launch('/new-transect');
  await page.getByRole('textbox', { name: t('fields.label.name') }).fill('Beli Rzav');
  await page.getByRole('button', { name: t('recording.newTransect.start'), exact: true }).click();
  await page.waitForURL('**/map');
  await phone.relaunch('/restore');
  await expect(page.getByText(t('backup.restore.blockedTitle'))).toBeVisible();
  await capture('restore-blocked');
});
