import type { Locator, Page } from '@playwright/test';

import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';

const MAP_URL = `/transect/${SAMPLE_SURVEYS.latestVisit.transect.id}/map`;

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dispatchTouches(page: Page, frames: { x: number; y: number }[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, touchPoints] of frames.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ phone }) => phone.launch(MAP_URL, { hasSampleData: true }));

test('a drag pans the markers, and the overview brings them back', async ({ page }) => {
  const marker = page.getByTestId('grid-map').getByRole('button').first();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  const start = await getCenter(marker);
  const getMovedDistance = async () => (await getCenter(marker)).y - start.y;

  await page.mouse.move(200, 150);
  await page.mouse.down();
  await page.mouse.move(200, 270, { steps: 12 });
  await expect.poll(getMovedDistance).toBeGreaterThan(90);
  await page.mouse.up();

  await page.getByRole('button', { name: 'Show the whole trace' }).click();
  await expect.poll(getMovedDistance).toBeCloseTo(0, 0);
});

test('a pinch changes the scale', async ({ page }) => {
  const scaleBar = page.getByRole('img', { name: /^Map scale/ });
  const initialScale = await scaleBar.innerText();
  const frames = Array.from({ length: 12 }, (_, step) => [
    { x: 170 - step * 12, y: 200 },
    { x: 220 + step * 12, y: 200 },
  ]);

  await dispatchTouches(page, frames);

  await expect(scaleBar).not.toHaveText(initialScale);
});

test('a marker opens its find', async ({ page }) => {
  await page
    .getByRole('button', { name: /, ×\d+$/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/find\//);
});
