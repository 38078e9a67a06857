import fs from 'node:fs';

import { createJpeg } from '../support/images';
import { chooseImportFile } from '../support/import-flow';
import {
  buildHerpTrackerKml,
  buildKml,
  buildLine,
  buildPoint,
  buildTimeStamp,
  buildZip,
} from '../support/kml';
import { expect, test } from '../support/playwright';

const LONG_FILE_NAME = 'Tara, Zaovine i Mokra Gora, prolećni teren 2026 (konačna verzija).kml';

const FOREIGN_KML = buildKml(
  [
    ...Array.from({ length: 22 }, (_, index) => buildPoint(`Lokva ${index + 1}`)),
    buildPoint('Šarka kod česme', '', '19.41,438.7'),
    buildPoint('Daždevnjak ispod srušene bukve, uz levu obalu potoka', buildTimeStamp('proleće')),
    buildLine('Beli Rzav'),
    '<Placemark><Polygon/></Placemark><GroundOverlay/>',
  ].join(''),
);

function createActions(page, t) {
  return {
    pressButton: (key) => page.getByRole('button', { name: t(key), exact: true }).click(),
    waitForText: (key) => expect(page.getByText(t(key), { exact: true })).toBeVisible(),
    chooseFile: (key, name, content) => chooseImportFile(page, t(key), name, content),
  };
}

test('import of foreign files', async ({ page, phone, t, capture }) => {
  const { pressButton, waitForText, chooseFile } = createActions(page, t);
  await phone.launch('/import');
  await waitForText('import.choose.title');
  await capture('import-choose');

  await chooseFile('import.choose.action', LONG_FILE_NAME, FOREIGN_KML);
  await waitForText('import.preview.heading');
  await capture('import-foreign-unconfirmed');
  await page.getByRole('switch').first().click();
  await capture('import-foreign-confirmed');

  await phone.updateSettings({ isStorageFull: true });
  await pressButton('import.preview.confirm');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('import-storage-full');
  await phone.updateSettings({ isStorageFull: false });

  await pressButton('import.preview.confirm');
  await waitForText('import.summary.title');
  await capture('import-summary');
  await page.getByText(/^Daždevnjak/).scrollIntoViewIfNeeded();
  await capture('import-summary-problems');

  const records = [
    { photos: ['1.jpg'] },
    { photos: ['2.jpg'] },
    { dataType: 'potentiallyPresent' },
  ];
  const kmz = await buildZip({
    'doc.kml': buildHerpTrackerKml(records),
    'files/1.jpg': await createJpeg(),
  });
  await chooseFile('import.summary.importAnother', 'Beli Rzav.kmz', kmz);
  await page.getByRole('switch').click();
  await capture('import-herp-tracker');
  await pressButton('import.preview.confirm');
  await pressButton('import.summary.openTransect');
  await expect(page.getByRole('heading', { name: 'Beli Rzav' })).toBeVisible();
  await capture('import-opened-transect');
});

test('import of own files', async ({ page, phone, t, capture }) => {
  const { pressButton, waitForText, chooseFile } = createActions(page, t);
  await phone.launch('/', { hasSampleData: true });
  await phone.relaunch('/export');
  await page.getByRole('radio', { name: 'KMZ' }).click();
  const download = page.waitForEvent('download');
  await pressButton('export.generate');
  const kmz = fs.readFileSync(await (await download).path());

  await phone.relaunch('/import');
  await chooseFile('import.choose.action', 'bombina-2026-05-10.kmz', kmz);
  await waitForText('import.preview.nothingNewTitle');
  await capture('import-nothing-new');

  await phone.evaluate(({ runtime }) =>
    runtime.database.write((connection) => connection.run('DELETE FROM transects')),
  );
  await chooseFile('import.chooseAnother', 'bombina-2026-05-10.kmz', kmz);
  await waitForText('import.preview.heading');
  await capture('import-preview');

  await phone.evaluate(({ services }) => {
    services.files.getAvailableBytes = () => new Promise(() => {});
  });
  await pressButton('import.preview.confirm');
  await waitForText('import.importing');
  await capture('import-progress');
});

test('import refusals', async ({ page, phone, t, capture }) => {
  const { waitForText, chooseFile } = createActions(page, t);
  await phone.launch('/import');
  await chooseFile('import.choose.action', 'areas.kml', buildKml('<GroundOverlay/>'));
  await waitForText('import.preview.noRecordsTitle');
  await capture('import-no-records');

  const refusals = [
    ['truncated', 'tara.kml', FOREIGN_KML.slice(0, 500), 'import.errors.truncatedXml'],
    ['not-kml', 'tara.gpx', '<gpx/>', 'import.errors.notKml'],
    [
      'backup',
      'backup.zip',
      await buildZip({ 'manifest.json': '{}' }),
      'import.errors.backupArchive',
    ],
  ];
  for (const [scene, fileName, content, messageKey] of refusals) {
    await chooseFile('import.chooseAnother', fileName, content);
    await waitForText(messageKey);
    await capture(`import-refused-${scene}`);
  }

  await phone.evaluate(({ services }) => {
    services.files.readFile = () => new Promise(() => {});
  });
  await chooseFile('import.chooseAnother', 'tara.kml', FOREIGN_KML);
  await waitForText('import.reading');
  await capture('import-reading');
});
