import { expect, test } from '../support/playwright';

test('an unknown link', async ({ page, phone, t, capture }) => {
  await phone.launch('/no-such-page');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await capture('not-found');
});

test('a database from a newer version', async ({ page, phone, t, capture }) => {
  await phone.launch('/settings');
  await expect(page.getByText(t('settings.backup.never'))).toBeVisible();
  await phone.evaluate(({ services }) => void services.sqlite.run('PRAGMA user_version = 99'));
  await phone.relaunch();
  await expect(page.getByText(t('common.errors.databaseTooNew'))).toBeVisible();
  await capture('start-failed');
});

test('a render error', async ({ page, phone, t, capture, consoleProblems }) => {
  await phone.launch('/settings', { hasSampleData: true });
  await expect(page.getByText(t('settings.backup.never'))).toBeVisible();
  await phone.evaluate(({ services }) => {
    Object.defineProperty(services.system, 'appVersion', {
      get() {
        throw new TypeError('appVersion is unreadable');
      },
    });
  });
  await page.getByRole('button', { name: t('settings.about.title') }).click();
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture('crash');
  consoleProblems.length = 0;
});
