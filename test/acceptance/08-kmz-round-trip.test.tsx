import { screen } from '@testing-library/react-native';

import { renderApp, runTask } from '../support/render-app';
import { readStoredData, storeSurvey } from '../support/stored-data';

async function pressButton(app, name: string | RegExp) {
  await app.user.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));
}

/** Exports a transect as a KMZ with photos, deletes it, and imports the shared file. */
async function exportDeleteAndImport() {
  const app = await renderApp({ prepare: (runtime) => storeSurvey(runtime) });
  const readData = () => runTask(() => readStoredData(app.runtime));
  const originalData = await readData();

  await pressButton(app, /^Đetinja gorge/);
  await pressButton(app, 'Export');
  await app.user.press(await screen.findByRole('radio', { name: /KMZ/ }));
  await pressButton(app, 'Generate');
  await screen.findByText('Export ready', {}, { timeout: 10_000 });
  await pressButton(app, 'Close');

  await pressButton(app, 'More actions');
  await pressButton(app, 'Delete transect');
  await pressButton(app, 'Delete');
  await screen.findByText('No transects yet');
  expect(await readData()).toMatchObject({ transects: [], photos: [] });

  const { documents } = app.services;
  documents.pickQueue.push([...documents.sharedFiles], [...documents.sharedFiles]);
  await pressButton(app, 'Import');
  await pressButton(app, 'Choose a file');
  await screen.findByText('Will be added', {}, { timeout: 10_000 });
  await pressButton(app, 'Import');
  await screen.findByText('Import complete', {}, { timeout: 10_000 });
  return { app, originalData, readData };
}

test('the transect, its finds and their photos reappear', async () => {
  const { app, originalData, readData } = await exportDeleteAndImport();

  expect(await readData()).toEqual({
    ...originalData,
    transects: [{ ...originalData.transects[0], source: 'imported' }],
    finds: originalData.finds.toReversed(),
  });
  await pressButton(app, 'Open transect');
  expect(await screen.findByText('×3')).toBeOnTheScreen();
});

test('importing again adds no duplicates', async () => {
  const { app, readData } = await exportDeleteAndImport();
  const importedData = await readData();

  await pressButton(app, 'Import another file');

  expect(await screen.findByText('Nothing new', {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  expect(await readData()).toEqual(importedData);
});
