import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';
import { buildFind, buildTransect } from '../support/records';

/** Scrolls as a user does, so that a virtualized list loads and renders its rows on the way. */
async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(locator).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

function getDayTimestamp(daysBeforeMay: number) {
  return new Date(Date.UTC(2026, 4, -daysBeforeMay, 8)).toISOString().replace('Z', '+02:00');
}

test('a transect is renamed, found by its new name and deleted', async ({ page, phone }) => {
  await phone.launch('/', { hasSampleData: true });
  await page.getByRole('button', { name: SAMPLE_SURVEYS.pond.transect.name }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Rename or edit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ђавоља бара');
  await page.getByRole('textbox', { name: 'Air, °C' }).fill('-1,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('-1.5 °C')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Finds' }).click();
  await page.getByRole('searchbox').fill('djavolja');
  await expect(page.getByRole('button', { name: /Ђавоља бара ×/ })).toHaveCount(8);

  await page.getByRole('tab', { name: 'Transects' }).click();
  await page.getByRole('button', { name: /^Ђавоља бара/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete transect' }).click();
  await expect(page.getByText('8 finds and')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await page.getByRole('tab', { name: 'Finds' }).click();
  await expect(page.getByText('No matching finds')).toBeVisible();
});

test('an ended repeat visit opens at the top of its detail', async ({ page, phone }) => {
  const { id } = SAMPLE_SURVEYS.latestVisit.transect;
  await phone.launch(`/transect/${id}`, { hasSampleData: true });
  await page.getByRole('button', { name: 'Repeat transect' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.waitForURL('**/map');
  await phone.walk(50);
  await page.getByRole('button', { name: 'End', exact: true }).click();
  await page.getByRole('button', { name: 'End transect' }).click();

  await expect(page.getByText('Surveyed, nothing found')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show full map' })).toBeInViewport();
});

test('home pages through its transects and keeps its position after an edit', async ({
  page,
  phone,
}) => {
  const surveys = Array.from({ length: 45 }, (_, index) => ({
    transect: buildTransect({ name: `Site ${index}`, startedAt: getDayTimestamp(index) }),
    points: [],
    finds: [],
  }));
  await phone.launch();
  await phone.insertRecords({ surveys });
  const card = page.getByRole('button', { name: /^Site 42 / });
  await scrollUntilVisible(page, card);

  await card.click();
  await page.getByRole('button', { name: 'Add effort and conditions' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Renamed site');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Renamed site/ })).toBeInViewport();
});

test('the Finds tab pages to its oldest find', async ({ page, phone }) => {
  const finds = Array.from({ length: 110 }, (_, index) =>
    buildFind({ abundance: index + 1, observedAt: getDayTimestamp(index) }),
  );
  await phone.launch('/finds');
  await phone.insertRecords({ finds });
  const oldestFind = page.getByText('×110');

  await scrollUntilVisible(page, oldestFind);

  await expect(oldestFind).toBeVisible();
});
