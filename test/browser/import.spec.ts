import fs from 'node:fs';

import { SAMPLE_SURVEYS } from '../../dev/sample-data/sample-records';
import { chooseImportFile } from '../support/import-flow';
import { expect, test } from '../support/playwright';

const { transect } = SAMPLE_SURVEYS.latestVisit;

/** Returns the transect's finds, points and photos, with the size of each photo file. */
function readSurvey(phone) {
  return phone.evaluate(async ({ runtime, services }, transectId) => {
    const query = (sql) =>
      runtime.database.read((connection) => connection.query(sql, [transectId]));
    const photos = await query(
      'SELECT photos.id, fileUri FROM photos JOIN finds ON finds.id = findId WHERE transectId = ? ORDER BY 1',
    );
    for (const photo of photos) {
      photo.sizeBytes = await services.files.getFileSize(
        services.files.documentDirectoryUri + photo.fileUri,
      );
    }
    return {
      finds: await query('SELECT * FROM finds WHERE transectId = ? ORDER BY id'),
      points: await query(
        'SELECT lat, lon, recordedAt, segment FROM trackPoints WHERE transectId = ? ORDER BY id',
      ),
      photos,
    };
  }, transect.id);
}

test('a downloaded KMZ brings a deleted transect back, once', async ({ page, phone }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await phone.launch('/', { hasSampleData: true });
  const survey = await readSurvey(phone);
  expect(survey.photos.length).toBeGreaterThan(0);

  await phone.relaunch(`/transect/${transect.id}`);
  await pressButton('Export');
  await page.getByRole('radio', { name: 'KMZ' }).click();
  const downloadEvent = page.waitForEvent('download');
  await pressButton('Generate');
  const download = await downloadEvent;
  const kmz = fs.readFileSync(await download.path());
  await pressButton('Close');

  await pressButton('More actions');
  await pressButton('Delete transect');
  await pressButton('Delete');
  await expect.poll(() => readSurvey(phone)).toEqual({ finds: [], points: [], photos: [] });

  await pressButton('Import');
  await chooseImportFile(page, 'Choose a file', download.suggestedFilename(), kmz);
  await expect(page.getByText('Will be added')).toBeVisible();
  await pressButton('Import');
  await expect(page.getByText('Import complete')).toBeVisible();
  expect(await readSurvey(phone)).toEqual(survey);

  await chooseImportFile(page, 'Import another file', download.suggestedFilename(), kmz);
  await expect(page.getByText('Nothing new')).toBeVisible();
});
