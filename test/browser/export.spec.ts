import fs from 'node:fs';

import JSZip from 'jszip';
import Papa from 'papaparse';

import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { expect, test } from '../support/playwright';
import { buildTransect } from '../support/records';

const { pond, withoutFinds } = SAMPLE_SURVEYS;

test('exports selected transects as a Darwin Core Archive without exact locations', async ({
  page,
  phone,
}) => {
  await phone.launch('/', { hasSampleData: true });
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('radio', { name: 'Selected' }).click();
  await page.getByRole('checkbox', { name: pond.transect.name }).click();
  await page.getByRole('checkbox', { name: withoutFinds.transect.name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Darwin Core' }).click();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Generate' }).click();
  const download = await downloadEvent;

  const zip = await JSZip.loadAsync(fs.readFileSync(await download.path()));
  const readRows = async (path: string) =>
    Papa.parse(await zip.files[path].async('string'), { header: true, skipEmptyLines: true }).data;
  await expect(page.getByText('Exact locations are hidden.')).toBeVisible();
  expect(download.suggestedFilename()).toBe('bombina-2026-05-10-dwca.zip');
  expect(await readRows('event.csv')).toMatchObject([
    { eventID: withoutFinds.transect.id, locality: '', footprintWKT: '' },
    { eventID: pond.transect.id, locality: '', footprintWKT: '' },
  ]);
  expect(await readRows('occurrence.csv')).toMatchObject(
    pond.finds.map(({ id }) => ({ occurrenceID: id, coordinateUncertaintyInMeters: '7100' })),
  );
});

test('the picker draws few of 1,000 transects, and selects them all', async ({ page, phone }) => {
  const surveys = Array.from({ length: 1000 }, (_, index) => ({
    transect: buildTransect({ name: `Site ${index}` }),
    points: [],
    finds: [],
  }));
  await phone.launch('/export');
  await phone.insertRecords({ surveys });
  await page.getByRole('radio', { name: 'Selected' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(/^1,?000\stransects · 0\sfinds$/)).toBeVisible();
});
