import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import JSZip from 'jszip';

import { deleteAllRecords } from '@/database/backup-queries';
import { getBackupStatus } from '@/operations/backup/backup-status';
import { writeRecords } from '@/operations/context';
import { deleteOrphanPhotos } from '@/operations/photos/photo-files';

import { renderApp, runTask } from '../support/render-app';
import { readStoredData, storeSurvey } from '../support/stored-data';

const FIND_OPTIONS = { timeout: 20_000 };

async function pressButton({ user }, name) {
  await user.press(await screen.findByRole('button', { name }, FIND_OPTIONS));
}

function readLastBackupTime({ runtime }) {
  return runTask(async () => (await getBackupStatus(runtime)).lastBackupAt);
}

test('after deleting everything, a restore brings back the counts of the manifest', async () => {
  const app = await renderApp({ initialUrl: '/backup', prepare: storeSurvey });
  const { documents } = app.services;
  await pressButton(app, 'Back up now');
  await pressButton(app, 'Save to folder');
  await screen.findByText('Backup saved');

  await runTask(async () => {
    await writeRecords(app.runtime, deleteAllRecords);
    await deleteOrphanPhotos(app.runtime);
    router.replace('/restore');
  });
  documents.pickQueue.push([...documents.savedFiles]);
  await pressButton(app, 'Choose files');
  await pressButton(app, 'Restore this backup');
  await screen.findByText('Backup restored', {}, FIND_OPTIONS);

  const { counts } = await runTask(async () => {
    const zip = await JSZip.loadAsync(await documents.readExternalFile(documents.savedFiles[0]));
    return JSON.parse(await zip.file('manifest.json').async('string'));
  });
  const data = await runTask(() => readStoredData(app.runtime));
  expect(counts).toEqual({ transects: 1, trackPoints: 4, finds: 2, photos: 2 });
  for (const table of Object.keys(counts)) expect(data[table]).toHaveLength(counts[table]);
  expect(Object.keys(data.photoFiles)).toHaveLength(counts.photos);
});

test('a shared backup counts as saved only after the user confirms it', async () => {
  const app = await renderApp({ initialUrl: '/backup', prepare: storeSurvey });
  await pressButton(app, 'Back up now');
  await pressButton(app, 'Share');
  await screen.findByText('Did the backup arrive?');
  expect(await readLastBackupTime(app)).toBeNull();

  await pressButton(app, 'Yes, it arrived');
  expect(await readLastBackupTime(app)).not.toBeNull();
});

test('a copy of the wrong size does not count as saved', async () => {
  const app = await renderApp({ initialUrl: '/backup', prepare: storeSurvey });
  jest.spyOn(app.services.documents, 'copyToDirectory').mockResolvedValue(1);
  await pressButton(app, 'Back up now');
  await pressButton(app, 'Save to folder');
  expect(await screen.findByText(/couldn’t be saved to that folder/)).toBeOnTheScreen();
  expect(await readLastBackupTime(app)).toBeNull();
});
