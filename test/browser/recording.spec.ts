import type { Page } from '@playwright/test';

import { SPECIES_CATALOG } from '@/domain/species';

import { expect, test } from '../support/playwright';
import { buildFind } from '../support/records';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getTallyChip(page: Page, speciesName: string) {
  return getButton(page, new RegExp(`^${speciesName} .*\\+1$`));
}

async function startTransect(page: Page, name: string) {
  await getButton(page, 'Start transect').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Start').click();
  await expect(page.getByLabel(/^Good GPS accuracy/)).toBeVisible();
}

async function addFind(page: Page, speciesName: string) {
  await getButton(page, 'Add find').click();
  await page.getByRole('searchbox').fill(speciesName);
  await page.getByRole('radio', { name: speciesName }).first().click();
  await getButton(page, 'Save').click();
  await expect(getTallyChip(page, speciesName)).toBeVisible();
}

/** Returns a function that gives the number of taps on the page since this call. */
async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('records a transect with finds, a pause and a kill, and shows the result', async ({
  page,
  phone,
}) => {
  await phone.launch('/', { locationPermission: 'undetermined' });
  await startTransect(page, 'Beli Rzav');
  await phone.walk(200);
  await addFind(page, 'Fire salamander');

  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await phone.walk(500);
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await phone.walk(100);

  await phone.relaunch();
  await expect(page.getByLabel(/^Distance: 0\.30\skm$/)).toBeVisible();
  await phone.walk(100);
  await addFind(page, 'Grass snake');
  await getButton(page, 'End').click();
  await getButton(page, 'End transect').click();

  await expect(page).toHaveURL(/\/transect\//);
  await expect(page.getByText('2 segments')).toBeVisible();
  await expect(page.getByText(/^0\.(39|40)\skm$/).last()).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Beli Rzav.*2 finds/)).toBeVisible();
});

test('takes one tap for a repeat find', async ({ page, phone }) => {
  await phone.launch();
  await startTransect(page, 'Toad night');
  await addFind(page, 'Common toad');
  const getTapCount = await startTapCounter(page);

  await getTallyChip(page, 'Common toad').click();

  await expect(page.getByLabel('Finds: 2')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('takes three taps for a recent species', async ({ page, phone }) => {
  // The last species of the catalog, which only the recent section puts on the first screen.
  const { id: speciesId, nameEn: recentSpeciesName } = SPECIES_CATALOG.at(-1)!;
  await phone.launch();
  await phone.insertRecords({ finds: [buildFind({ speciesId })] });
  await startTransect(page, 'Toad night');
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Add find').click();
  const recentSpecies = page.getByRole('radio', { name: recentSpeciesName }).first();
  await expect(recentSpecies).toBeInViewport();
  await recentSpecies.click();
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Finds: 1')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('counts every fast tap on a chip that stays in place', async ({ page, phone }) => {
  await phone.launch();
  await startTransect(page, 'Toad night');
  await addFind(page, 'Common toad');
  const chip = getTallyChip(page, 'Common toad');
  const initialBounds = await chip.boundingBox();

  await chip.click({ clickCount: 12 });

  await expect(page.getByLabel('Finds: 13')).toBeVisible();
  expect(await chip.boundingBox()).toEqual(initialBounds);
});
