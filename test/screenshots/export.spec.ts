import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';

const { latestVisit, withoutFinds } = SAMPLE_SURVEYS;

test('export form', async ({ page, phone, t, capture }) => {
  const chooseRadio = (name: string) => page.getByRole('radio', { name }).click();
  await phone.launch(`/export?transectId=${latestVisit.transect.id}`, { hasSampleData: true });
  await expect(page.getByRole('button', { name: t('export.generate') })).toBeEnabled();
  await capture('export-kmz');
  await chooseRadio('CSV');
  await capture('export-csv');
  await chooseRadio('Darwin Core');
  await capture('export-darwin-core');

  await chooseRadio(t('export.scope.selected'));
  await page.getByRole('checkbox').nth(2).click();
  await capture('export-picker');
  await page.getByRole('searchbox').fill('1999');
  await capture('export-picker-no-match');
  await page.getByRole('button', { name: t('common.actions.done') }).click();
  await capture('export-selected');

  await phone.relaunch(`/export?transectId=${withoutFinds.transect.id}`);
  await chooseRadio('CSV');
  await capture('export-csv-without-finds');
});

test('export states', async ({ page, phone, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await phone.launch('/export');
  await expect(page.getByText(t('export.emptyTitle'))).toBeVisible();
  await capture('export-empty');

  await phone.evaluate((driver) => driver.loadSampleData());
  await phone.updateSettings({ isStorageFull: true });
  await pressButton(t('export.generate'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('export-storage-full');
  await phone.updateSettings({ isStorageFull: false });

  // Reading the first file waits until the test releases it.
  await phone.evaluate(({ services: { files } }) => {
    const { readFile } = files;
    files.readFile = async (uri) => {
      await new Promise((resolve) => window.addEventListener('release-read', resolve));
      files.readFile = readFile;
      return readFile(uri);
    };
  });
  await pressButton(t('export.generate'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('export-progress');
  await pressButton(t('common.actions.cancel'));
  await expect(async () => {
    await page.evaluate(() => window.dispatchEvent(new Event('release-read')));
    await expect(page.getByText(t('export.cancelled'))).toBeVisible({ timeout: 1000 });
  }).toPass();
  await capture('export-cancelled');

  await pressButton(t('export.generate'));
  await expect(page.getByText(t('export.readyTitle'))).toBeVisible();
  await capture('export-ready');
  await pressButton(t('transfer.saveToFolder'));
  await expect(page.getByText(t('export.savedTitle'))).toBeVisible();
  await capture('export-saved');

  // One photo is missing, and the others seem large enough for several volumes.
  await pressButton(t('export.changeOptions'));
  await phone.evaluate(async ({ services: { files } }) => {
    const { getFileSize } = files;
    const [missingName] = await files.listDirectory(`${files.documentDirectoryUri}photos/`);
    files.getFileSize = async (uri) => {
      if (!uri.endsWith('.jpg')) return getFileSize(uri);
      return uri.endsWith(missingName) ? null : 30_000_000;
    };
  });
  await pressButton(t('export.generate'));
  await expect(page.getByText(t('export.readyTitle'))).toBeVisible();
  await capture('export-volumes');
});
