import { expect, test } from '../support/playwright';

test('settings and their sheets', async ({ page, phone, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await phone.launch('/settings');
  await expect(page.getByText(t('settings.backup.never'))).toBeVisible();
  await capture('settings');

  await pressButton(t('settings.appearance.title'));
  await capture('settings-appearance');
  await pressButton(t('common.actions.close'));

  await pressButton(t('settings.gpsInterval.title'));
  await capture('settings-gps-interval');
  await page.getByRole('textbox').fill('45');
  await capture('settings-gps-interval-invalid');
  await pressButton(t('common.actions.close'));

  await pressButton(t('settings.defaultObserver.title'));
  await page.getByRole('textbox').fill('Herpetology field team, Tara National Park, spring census');
  await capture('settings-observer');
  await pressButton(t('common.actions.close'));
  await capture('settings-observer-discard');
  await pressButton(t('common.discard.cancel'));
  await pressButton(t('common.actions.save'));

  await page.getByText(t('settings.about.subtitle')).scrollIntoViewIfNeeded();
  await capture('settings-end');
});

test('a setting that cannot be saved', async ({ page, phone, t, capture }) => {
  await phone.launch('/settings');
  await expect(page.getByText(t('settings.backup.never'))).toBeVisible();
  await phone.evaluate(({ runtime }) => {
    runtime.database.write = () => Promise.reject(new Error('database or disk is full'));
  });
  await page.getByRole('switch').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('settings-save-failed');
});

test('about', async ({ page, phone, t, capture }) => {
  await phone.launch('/about');
  await expect(page.getByText(t('settings.about.tagline'))).toBeVisible();
  await capture('about');
  await page.getByText(t('settings.about.translationNote')).scrollIntoViewIfNeeded();
  await capture('about-credits');
});
