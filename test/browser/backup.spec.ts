import { chooseBackupFile, saveBackup } from '../support/backup-flow';
import { buildTransect } from '../support/records';
import { expect, test } from '../support/playwright';

test('a downloaded backup replaces newer records', async ({ page, phone, t }) => {
  await phone.launch('/backup');
  await phone.insertRecords({
    surveys: [{ transect: buildTransect({ name: 'Backed up' }), points: [], finds: [] }],
  });
  await page.getByRole('button', { name: t('backup.create') }).click();
  const backupPath = await saveBackup(page, t);
  await phone.insertRecords({
    surveys: [{ transect: buildTransect({ name: 'Added later' }), points: [], finds: [] }],
  });

  await phone.relaunch('/restore');
  await chooseBackupFile(page, t, backupPath);
  await page.getByRole('button', { name: t('backup.restore.apply') }).click();
  await page.getByRole('button', { name: t('backup.restore.confirm'), exact: true }).click();
  await expect(page.getByText(t('backup.restore.restoredTitle'))).toBeVisible();

  await phone.relaunch('/');
  await expect(page.getByText('Backed up')).toBeVisible();
  await expect(page.getByText('Added later')).toBeHidden();
});

test('Back during a backup asks before it stops the task', async ({ page, phone, t }) => {
  await phone.launch('/settings');
  await page.getByRole('button', { name: t('settings.backup.title') }).click();
  await phone.evaluate(({ services }) => {
    services.files.getAvailableBytes = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: t('backup.create'), exact: true }).click();
  await page.getByRole('button', { name: t('common.actions.back'), exact: true }).click();
  await page.getByRole('button', { name: t('transfer.stop.cancel') }).click();
  await expect(page.getByRole('progressbar', { name: t('backup.creating') })).toBeVisible();
});
