import JSZip from 'jszip';

import {
  createVolumes,
  damageVolume,
  prepareVolumes,
  restoreVolumes,
} from '../../../../test/support/backups';
import { openCompleteDraft, pickPhotos } from '../../../../test/support/finds';
import { createTestRuntime, walk } from '../../../../test/support/runtime';
import { readStoredData, storeSurvey } from '../../../../test/support/stored-data';
import { deleteFind } from '../../finds/delete-find';
import { saveDraft } from '../../finds/save-draft';
import { startTransect } from '../../recording/transect-status';
import { updateSettings } from '../../settings';
import { applyRestore } from '../apply-restore';

const NEW_TRANSECT = { name: 'T1', observer: null, notes: null };

/** Returns a phone with a survey, its backup in three volumes of one photo each, and a new phone. */
async function createThreeVolumes() {
  const source = await createTestRuntime();
  const survey = await storeSurvey(source, { photoCount: 3, photoBytes: 100_000 });
  const volumes = await createVolumes(source, { maxVolumeBytes: 250_000 });
  return { source, survey, volumes, target: await createTestRuntime() };
}

test('a restore replaces all records and photos with those of the backup', async () => {
  const source = await createTestRuntime();
  await storeSurvey(source, { pointCount: 3100 });
  await storeSurvey(source);
  const target = await createTestRuntime();
  await storeSurvey(target);
  await restoreVolumes(target, await createVolumes(source));
  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test('a restore rebuilds the route previews', async () => {
  const { survey, volumes, target } = await createThreeVolumes();
  await restoreVolumes(target, volumes);
  const [{ routePreview }] = await target.database.read((connection) =>
    connection.query('SELECT routePreview FROM transects'),
  );
  const coordinates = survey.points.map(({ lat, lon }) => ({ lat, lon }));
  expect(JSON.parse(routePreview)).toEqual([coordinates.slice(0, 2), coordinates.slice(2)]);
});

test('volumes restore in any order', async () => {
  const { source, volumes, target } = await createThreeVolumes();
  await restoreVolumes(target, volumes.reverse());
  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test('volumes that were unzipped into one directory and zipped again restore', async () => {
  const { source, volumes, target } = await createThreeVolumes();
  const zip = new JSZip().file('__MACOSX/Моја копија/._manifest.json', 'resource fork');
  for (const volume of volumes) await zip.folder('Моја копија').loadAsync(volume);
  await restoreVolumes(target, [
    await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' }),
  ]);
  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test('preparing a restore changes nothing', async () => {
  const { volumes, target } = await createThreeVolumes();
  await storeSurvey(target);
  const before = await readStoredData(target);
  await prepareVolumes(target, volumes);
  expect(await readStoredData(target)).toEqual(before);
});

test('a lost photo volume is named, with the number of missing photos', async () => {
  const { volumes, target } = await createThreeVolumes();
  expect(await prepareVolumes(target, [volumes[0], volumes[2]])).toMatchObject({
    missingVolumeNumbers: [2],
    missingPhotoCount: 1,
  });
});

test.each([5000, 0])('a photo volume cut to %i bytes counts as a lost one', async (sizeBytes) => {
  const { volumes, target } = await createThreeVolumes();
  volumes[2] = volumes[2].subarray(0, sizeBytes);
  expect(await prepareVolumes(target, volumes)).toMatchObject({
    missingVolumeNumbers: [3],
    missingPhotoCount: 1,
  });
});

test('a damaged photo is left out and everything else is restored', async () => {
  const { survey, volumes, target } = await createThreeVolumes();
  volumes[0] = damageVolume(volumes[0], `jpeg ${survey.photos[0].id}`);
  await restoreVolumes(target, volumes);
  const { finds, photos } = await readStoredData(target);
  expect(finds).toHaveLength(2);
  expect(photos).toEqual(survey.photos.slice(1));
});

test('photo files on the phone stand in for a lost volume', async () => {
  const { source, volumes } = await createThreeVolumes();
  const before = await readStoredData(source);
  await restoreVolumes(source, [volumes[0]]);
  expect(await readStoredData(source)).toEqual(before);
});

test("the backup's settings apply at once", async () => {
  const source = await createTestRuntime();
  await updateSettings(source, { language: 'sr', serbianScript: 'latin', gpsIntervalS: 12 });
  const target = await createTestRuntime();
  await restoreVolumes(target, await createVolumes(source));
  expect(target.stores.settings$.peek()).toEqual(source.stores.settings$.peek());
  expect(target.i18n.language).toBe('sr-Latn');
});

test('an active transect comes back paused, with its time up to the backup', async () => {
  const source = await createTestRuntime();
  await startTransect(source, NEW_TRANSECT);
  await walk(source.services, 60, { speedMps: 1 });
  const target = await createTestRuntime();
  target.services.clock.advance(86_400_000);
  await restoreVolumes(target, await createVolumes(source));
  const { status, activeDurationMs } = target.stores.recording.openTransect$.peek();
  expect({ status, activeDurationMs }).toEqual({ status: 'paused', activeDurationMs: 60_000 });
});

test('a transect started after the confirmation appeared stops the restore', async () => {
  const { volumes, target } = await createThreeVolumes();
  const restore = await prepareVolumes(target, volumes);
  await startTransect(target, NEW_TRANSECT);
  await expect(applyRestore(target, restore)).rejects.toMatchObject({
    code: 'backup.recordingInProgress',
  });
});

test('records added after the confirmation appeared stop the restore', async () => {
  const { volumes, target } = await createThreeVolumes();
  const restore = await prepareVolumes(target, volumes);
  await storeSurvey(target);
  await expect(applyRestore(target, restore)).rejects.toMatchObject({
    code: 'backup.confirmationOutdated',
  });
});

test('photos deleted after the confirmation appeared stop the restore, which counted on them', async () => {
  const { source, survey, volumes } = await createThreeVolumes();
  const restore = await prepareVolumes(source, volumes);
  await deleteFind(source, survey.find.id);
  await expect(applyRestore(source, restore)).rejects.toMatchObject({
    code: 'backup.confirmationOutdated',
  });
});

test('an unsaved draft can be saved with its photos after a restore', async () => {
  const { volumes, target } = await createThreeVolumes();
  const findId = await openCompleteDraft(target);
  await pickPhotos(target, findId, 1);
  await restoreVolumes(target, volumes);
  await saveDraft(target, findId);
  const { photos, photoFiles } = await readStoredData(target);
  expect(photoFiles).toHaveProperty([`${photos.find((photo) => photo.findId === findId).id}.jpg`]);
});

test('a failure after the commit is not a failed restore', async () => {
  const { volumes, target } = await createThreeVolumes();
  const restore = await prepareVolumes(target, volumes);
  jest.spyOn(target.database, 'read').mockRejectedValue(new Error('disk I/O error'));
  expect(await applyRestore(target, restore)).toEqual({ transects: 1, finds: 2, photos: 3 });
});

test('a cancelled restore keeps the old records and photos', async () => {
  const { volumes, target } = await createThreeVolumes();
  await storeSurvey(target);
  const before = await readStoredData(target);
  const restore = await prepareVolumes(target, volumes);
  const controller = new AbortController();
  const { readFile } = target.services.files;
  jest.spyOn(target.services.files, 'readFile').mockImplementation((uri) => {
    controller.abort();
    return readFile(uri);
  });
  await expect(applyRestore(target, restore, { signal: controller.signal })).rejects.toMatchObject({
    code: 'common.cancelled',
  });
  expect(await readStoredData(target)).toEqual(before);
});
