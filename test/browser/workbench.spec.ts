import { PHONE_WINDOW_NAME } from '../../dev/preview/device-settings';
import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';

const FRAME_SELECTOR = `iframe[name=${PHONE_WINDOW_NAME}]`;

test.use({ viewport: { width: 1280, height: 900 } });

test('a newcomer who starts a transect sees the trace grow', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator(FRAME_SELECTOR);
  await app.getByRole('button', { name: 'Start transect' }).click();
  await app.getByRole('textbox', { name: 'Name' }).fill('T1');
  await app.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(app.getByText(/^0\.02\skm$/).first()).toBeAttached();
  await expect(app.getByTestId('map-trace')).toBeVisible();
});

test('sample data survives a reload until the phone is erased', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator(FRAME_SELECTOR);
  const sampleName = app.getByText(SAMPLE_SURVEYS.pond.transect.name);
  await page.getByRole('button', { name: 'Load sample surveys' }).click();
  await expect(sampleName).toBeVisible();
  await page.frame(PHONE_WINDOW_NAME)?.evaluate(() => window.previewDriver?.saveStorage());
  await page.reload();
  await expect(sampleName).toBeVisible();
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await expect(app.getByText('No transects yet')).toBeVisible();
});

test('a narrow window gives the app its whole area', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 700 });
  await page.goto('/');
  expect(await page.locator(FRAME_SELECTOR).boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 360,
    height: 700,
  });
});
