import { getFind, insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { listTrackPoints } from '@/database/track-points';
import { getTransect, insertTransects } from '@/database/transects';
import { EMPTY_CONDITIONS } from '@/domain/transect';

import { createJpeg } from '../../../../test/support/images';
import { buildFind, buildPhoto, buildTransect } from '../../../../test/support/records';
import { createTestRuntime, walk } from '../../../../test/support/runtime';
import { storePhotoFile } from '../../photos/photo-files';
import { startTransect } from '../../recording/transect-status';
import { getPhotoUri } from '../../storage';
import { deleteTransect, editTransect } from '../edit-transect';

const NEW_TRANSECT = { name: 'T1', observer: null, notes: null };
const DETAILS = { ...NEW_TRANSECT, ...EMPTY_CONDITIONS, name: 'Uvac', airTemperatureC: -1.5 };

async function addTransectWithPhoto(runtime) {
  const transect = buildTransect({ observer: 'Field team' });
  const find = buildFind({ transectId: transect.id });
  const photo = buildPhoto({ findId: find.id });
  const image = await runtime.services.photos.createSourceImage(
    await createJpeg({ width: 64, height: 48 }),
  );
  await storePhotoFile(runtime, image.uri, photo.id);
  await runtime.database.write(async (connection) => {
    await insertTransects(connection, [transect]);
    await insertFinds(connection, [find]);
    await insertPhotos(connection, [photo]);
  });
  return { transect, find, photoUri: getPhotoUri(runtime, photo.id) };
}

test('an edit changes the details and updatedAt only', async () => {
  const runtime = await createTestRuntime();
  const { transect } = await addTransectWithPhoto(runtime);
  await editTransect(runtime, transect.id, DETAILS);
  expect(await runtime.database.read((connection) => getTransect(connection, transect.id))).toEqual(
    { ...transect, ...DETAILS, updatedAt: '2026-05-10T09:00:00.000+02:00' },
  );
});

test('an edit of a deleted transect is refused', async () => {
  await expect(
    editTransect(await createTestRuntime(), buildTransect().id, DETAILS),
  ).rejects.toMatchObject({ code: 'common.recordNotFound' });
});

test('renaming the open transect updates the recording store', async () => {
  const runtime = await createTestRuntime();
  await editTransect(runtime, await startTransect(runtime, NEW_TRANSECT), DETAILS);
  expect(runtime.stores.recording.openTransect$.peek().name).toBe('Uvac');
});

test('deleting a transect deletes its finds and photo files', async () => {
  const runtime = await createTestRuntime();
  const { transect, find, photoUri } = await addTransectWithPhoto(runtime);
  await deleteTransect(runtime, transect.id);
  expect(await runtime.database.read((connection) => getFind(connection, find.id))).toBeNull();
  expect(await runtime.services.files.getFileSize(photoUri)).toBeNull();
});

test('deleting a transect keeps the finds and photo files of another', async () => {
  const runtime = await createTestRuntime();
  const { find, photoUri } = await addTransectWithPhoto(runtime);
  await deleteTransect(runtime, (await addTransectWithPhoto(runtime)).transect.id);
  expect(await runtime.database.read((connection) => getFind(connection, find.id))).toEqual(find);
  expect(await runtime.services.files.getFileSize(photoUri)).toBeGreaterThan(0);
});

test('a failed delete keeps the photo files', async () => {
  const runtime = await createTestRuntime();
  const { transect, photoUri } = await addTransectWithPhoto(runtime);
  runtime.services.sqlite.exec('PRAGMA query_only = ON');
  await expect(deleteTransect(runtime, transect.id)).rejects.toThrow('readonly');
  expect(await runtime.services.files.getFileSize(photoUri)).toBeGreaterThan(0);
});

test('deleting the open transect stops the location task and deletes its points', async () => {
  const runtime = await createTestRuntime();
  const transectId = await startTransect(runtime, NEW_TRANSECT);
  await walk(runtime.services, 30);
  await deleteTransect(runtime, transectId);
  expect(runtime.services.location.backgroundUpdates).toBeNull();
  expect(
    await runtime.database.read((connection) => listTrackPoints(connection, transectId)),
  ).toEqual([]);
});
