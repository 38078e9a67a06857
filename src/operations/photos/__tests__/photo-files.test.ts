import {
  insertFind,
  listPhotoFiles,
  pickPhotos,
  readFind,
  readPhotos,
} from '../../../../test/support/finds';
import { createTestRuntime, relaunchRuntime } from '../../../../test/support/runtime';
import { deleteFind } from '../../finds/delete-find';
import { getPhotoUri, writeFile } from '../../storage';
import { deletePhoto } from '../delete-photo';
import { movePhotoFile } from '../photo-files';

let runtime;
let findId;
let storedPhotos;

beforeEach(async () => {
  runtime = await createTestRuntime();
  findId = (await insertFind(runtime)).id;
  await pickPhotos(runtime, findId, 2);
  storedPhotos = await readPhotos(runtime, findId);
});

it('deletes one photo with its file', async () => {
  await deletePhoto(runtime, storedPhotos[0].id);
  expect(await readPhotos(runtime, findId)).toEqual([storedPhotos[1]]);
  expect(await listPhotoFiles(runtime)).toEqual([`${storedPhotos[1].id}.jpg`]);
});

it("deletes a find's files and keeps its gallery copies", async () => {
  await deleteFind(runtime, findId);
  expect(await readFind(runtime, findId)).toBeNull();
  expect(await listPhotoFiles(runtime)).toEqual([]);
  expect(await runtime.services.photos.listGallery()).toHaveLength(2);
});

it('deletes at the next launch a file that could not be deleted, and no other', async () => {
  jest.spyOn(runtime.services.files, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await deletePhoto(runtime, storedPhotos[0].id);
  expect(await listPhotoFiles(runtime)).toHaveLength(2);
  expect(await listPhotoFiles(await relaunchRuntime(runtime))).toEqual([
    `${storedPhotos[1].id}.jpg`,
  ]);
});

it('never replaces the file of a photo id', async () => {
  const { files } = runtime.services;
  const photoUri = getPhotoUri(runtime, storedPhotos[0].id);
  const expected = await files.readFile(photoUri);
  const otherUri = `${files.cacheDirectoryUri}other.jpg`;
  await writeFile(runtime, otherUri, new Uint8Array([1]));
  await movePhotoFile(runtime, otherUri, storedPhotos[0].id);
  expect(await files.readFile(photoUri)).toEqual(expected);
});
