import JSZip from 'jszip';

import { measureRouteLengthM } from '@/domain/route';
import { insertFinds } from '@/database/finds';

import { createVolumes, restoreVolumes } from '../../../../test/support/backups';
import { buildFind } from '../../../../test/support/records';
import { createTestRuntime, walk } from '../../../../test/support/runtime';
import { readStoredData, storeSurvey } from '../../../../test/support/stored-data';
import { writeRecords } from '../../context';
import { startTransect } from '../../recording/transect-status';
import { getPhotoUri } from '../../storage';
import { createBackup } from '../create-backup';

/** Runs `action` when the backup writes its first file, which is after its snapshot. */
function runDuringBackup({ services }, action) {
  const { openWriter } = services.files;
  jest.spyOn(services.files, 'openWriter').mockImplementationOnce(async (uri) => {
    await action();
    return openWriter(uri);
  });
}

function listCachedFiles({ services }) {
  return [...services.files.entries.keys()].filter(
    (uri) => uri.includes('/cache/') && !uri.endsWith('/'),
  );
}

test('a backup holds the manifest, then the dump, then the photos', async () => {
  const runtime = await createTestRuntime();
  const { photos } = await storeSurvey(runtime, { photoCount: 1 });
  const [volume] = await createVolumes(runtime);
  expect(Object.keys((await JSZip.loadAsync(volume)).files)).toEqual([
    'manifest.json',
    'data/00001-settings.json',
    'data/00002-transects.json',
    'data/00003-trackPoints.json',
    'data/00004-finds.json',
    'data/00005-photos.json',
    photos[0].fileUri,
  ]);
});

test('the manifest has the version and the counts', async () => {
  const runtime = await createTestRuntime();
  await storeSurvey(runtime);
  const zip = await JSZip.loadAsync((await createVolumes(runtime))[0]);
  expect(JSON.parse(await zip.file('manifest.json').async('string'))).toMatchObject({
    version: 1,
    counts: { transects: 1, trackPoints: 4, finds: 2, photos: 2 },
  });
});

test('a backup over the volume limit continues in numbered volumes', async () => {
  const runtime = await createTestRuntime();
  await storeSurvey(runtime, { photoCount: 3, photoBytes: 100_000 });
  const { files } = await createBackup(runtime, { maxVolumeBytes: 250_000 });
  expect(files.map(({ name }) => name)).toEqual(
    [1, 2, 3].map((number) => `bombina-backup-2026-05-10-0900-${number}-of-3.zip`),
  );
});

test('no dump entry exceeds 20 MB', async () => {
  const runtime = await createTestRuntime();
  const finds = Array.from({ length: 3 }, () => buildFind({ notes: 'a'.repeat(7_000_000) }));
  await writeRecords(runtime, (connection) => insertFinds(connection, finds));
  const zip = await JSZip.loadAsync((await createVolumes(runtime))[0]);
  const entries = await Promise.all(zip.file(/finds/).map((entry) => entry.async('uint8array')));
  expect(entries.map(({ length }) => Math.round(length / 1e6))).toEqual([7, 14]);
});

test('a missing photo file is counted and does not stop the backup', async () => {
  const runtime = await createTestRuntime();
  const { photos } = await storeSurvey(runtime);
  await runtime.services.files.deleteFile(getPhotoUri(runtime, photos[0].id));
  expect(await createBackup(runtime)).toMatchObject({ missingPhotoCount: 1, counts: { finds: 2 } });
});

test('too little free space is refused before any file is written', async () => {
  const runtime = await createTestRuntime();
  await storeSurvey(runtime);
  runtime.services.files.availableBytes = 1_000_000;
  const openWriter = jest.spyOn(runtime.services.files, 'openWriter');
  await expect(createBackup(runtime)).rejects.toMatchObject({ code: 'common.storageFull' });
  expect(openWriter).not.toHaveBeenCalled();
});

test('a cancelled backup leaves no file', async () => {
  const runtime = await createTestRuntime();
  await storeSurvey(runtime);
  const controller = new AbortController();
  runDuringBackup(runtime, () => controller.abort());
  await expect(createBackup(runtime, { signal: controller.signal })).rejects.toMatchObject({
    code: 'common.cancelled',
  });
  expect(listCachedFiles(runtime)).toEqual([]);
});

test('fixes recorded during a backup change neither its points nor its distance', async () => {
  const runtime = await createTestRuntime();
  await startTransect(runtime, { name: 'T1', observer: null, notes: null });
  await walk(runtime.services, 100);
  const before = await readStoredData(runtime);
  runDuringBackup(runtime, () => walk(runtime.services, 100));
  const volumes = await createVolumes(runtime);

  const restored = await createTestRuntime();
  await restoreVolumes(restored, volumes);
  const { transects, trackPoints } = await readStoredData(restored);
  expect(trackPoints).toEqual(before.trackPoints);
  expect(transects[0].distanceM).toBeCloseTo(measureRouteLengthM([trackPoints]), 6);
});

test('a record that changes during a backup fails the backup', async () => {
  const runtime = await createTestRuntime();
  runDuringBackup(runtime, () => storeSurvey(runtime, { photoCount: 0 }));
  await expect(createBackup(runtime)).rejects.toMatchObject({ code: 'backup.recordsChanged' });
});
