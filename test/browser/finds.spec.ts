import type { Page } from '@playwright/test';

import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { createJpeg } from '../support/images';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/playwright';

const FIND_WITH_PHOTOS_URL = `/find/${SAMPLE_SURVEYS.latestVisit.finds[0].id}`;

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function pickImages(page: Page, images: Parameters<typeof createJpeg>[0][]) {
  const files = await Promise.all(
    images.map(async (options, index) => ({
      name: `image-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await createJpeg(options)),
    })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery').click();
  await (await fileChooser).setFiles(files);
}

function readPhotoState(phone: Phone) {
  return phone.evaluate(async ({ services: { files, photos, sqlite } }) => ({
    sizes: sqlite.exec('SELECT width, height FROM photos ORDER BY rowid')[0]?.values ?? [],
    fileCount: (await files.listDirectory(`${files.documentDirectoryUri}photos/`)).length,
    galleryCount: (await photos.listGallery()).length,
  }));
}

async function dragHorizontally(page: Page, fromX: number, toX: number, y: number) {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 12 });
  await page.mouse.up();
}

/** Returns the box of the viewer's first photo. */
function getViewerPhotoBox(page: Page) {
  return page.getByRole('dialog').locator('img').first().boundingBox();
}

test('adds three photos to a find, survives a kill, edits and deletes', async ({ page, phone }) => {
  await phone.launch('/finds');
  await getButton(page, 'Add incidental find').click();
  await page.getByRole('radio', { name: 'Fire salamander' }).click();
  await pickImages(page, [
    { width: 4000, height: 3000 },
    { width: 800, height: 600 },
    { width: 4000, height: 3000, orientation: 6 },
  ]);
  await expect(getButton(page, 'Open photo 3')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeEnabled();

  await phone.relaunch();
  await getButton(page, 'Save').dblclick();
  await expect(page.getByText('Find saved')).toBeVisible();
  expect(await readPhotoState(phone)).toEqual({
    sizes: [
      [2048, 1536],
      [800, 600],
      [1536, 2048],
    ],
    fileCount: 3,
    galleryCount: 3,
  });

  await phone.relaunch('/finds');
  await getButton(page, /Fire salamander/).click();
  await expect(page.getByLabel('Photo 1 of 3')).toBeVisible();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Stage: Unknown').click();
  await page.getByRole('radio', { name: 'Larva' }).click();
  await getButton(page, 'Remove photo 2').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Photo 1 of 2')).toBeVisible();
  await expect(page.getByText('Larva').last()).toBeAttached();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete find').click();
  await getButton(page, 'Delete').click();
  await expect(page).toHaveURL(/\/finds$/);
  expect(await readPhotoState(phone)).toEqual({ sizes: [], fileCount: 0, galleryCount: 3 });
});

test('swipes through the carousel without opening the viewer', async ({ page, phone }) => {
  await phone.launch(FIND_WITH_PHOTOS_URL, { hasSampleData: true });
  await expect(page.getByLabel('Photo 1 of 3')).toBeVisible();
  // Waits until the carousel is laid out and receives pointer events.
  await getButton(page, 'Open photo 1').hover();
  await dragHorizontally(page, 340, 40, 200);
  await expect(page.getByLabel('Photo 2 of 3')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('opens the viewer again after it changed the photo', async ({ page, phone }) => {
  await phone.launch(FIND_WITH_PHOTOS_URL, { hasSampleData: true });
  await getButton(page, 'Open photo 1').click();
  await getButton(page, 'Next photo').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Open photo 2').click();
  await expect(page.getByRole('dialog').getByLabel('Photo 2 of 3')).toBeVisible();
});

test('zooms on a double tap, and then pans instead of swiping', async ({ page, phone }) => {
  await phone.launch(FIND_WITH_PHOTOS_URL, { hasSampleData: true });
  await getButton(page, 'Open photo 1').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await page.mouse.dblclick(195, 420);
  await expect.poll(async () => (await getViewerPhotoBox(page)).width).toBeCloseTo(390 * 2.5, 0);

  await dragHorizontally(page, 380, 10, 420);
  await expect.poll(async () => (await getViewerPhotoBox(page)).x).toBeCloseTo(-390 * 1.5, 0);
  await expect(page.getByRole('dialog').getByLabel('Photo 1 of 3')).toBeVisible();
});

test('zooms on a pinch', async ({ page, phone }) => {
  await phone.launch(FIND_WITH_PHOTOS_URL, { hasSampleData: true });
  await getButton(page, 'Open photo 1').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  for (let spread = 20; spread <= 140; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getButton(page, 'Zoom out')).toBeVisible();
  expect((await getViewerPhotoBox(page)).width).toBeGreaterThan(390 * 2);
});
