import { getFind, insertFinds } from '@/database/finds';
import { listFindPhotos } from '@/database/photos';
import type { Find } from '@/domain/find';
import type { FindFormValues } from '@/domain/find-form';
import { getDraft, openDraft, setDraftValues } from '@/operations/finds/draft';
import { locateDraft } from '@/operations/finds/locate-draft';
import { addPhotos } from '@/operations/photos/add-photos';
import { getPhotoDirectoryUri } from '@/operations/storage';

import { createJpeg } from './images';
import { buildFind } from './records';
import type { TestRuntime } from './runtime';

export async function insertFind(runtime: TestRuntime, overrides: Partial<Find> = {}) {
  const find = buildFind(overrides);
  await runtime.database.write((connection) => insertFinds(connection, [find]));
  return find;
}

export function readFind(runtime: TestRuntime, findId: string) {
  return runtime.database.read((connection) => getFind(connection, findId));
}

export function readPhotos(runtime: TestRuntime, findId: string) {
  return runtime.database.read((connection) => listFindPhotos(connection, [findId]));
}

export function listPhotoFiles(runtime: TestRuntime) {
  return runtime.services.files.listDirectory(getPhotoDirectoryUri(runtime));
}

export function changeDraft(
  runtime: TestRuntime,
  findId: string,
  changes: Partial<FindFormValues>,
) {
  setDraftValues(runtime, findId, { ...getDraft(runtime, findId).values, ...changes });
}

/** Opens a draft with a species and a fresh fix, ready to save. Returns the find's id. */
export async function openCompleteDraft(runtime: TestRuntime, transectId: string | null = null) {
  const { findId } = (await openDraft(runtime, { transectId })).draft;
  changeDraft(runtime, findId, { speciesId: 'bufo-bufo' });
  const { position, altitudeM, accuracyM } = runtime.services.location;
  const epochMs = runtime.services.clock.getEpochMs();
  runtime.stores.recording.liveFix$.set({
    ...position,
    altitudeM,
    accuracyM,
    speedMps: 0,
    epochMs,
  });
  await new Promise((resolve) => locateDraft(runtime, findId, resolve));
  return findId;
}

export async function createSourceImages(
  { services }: Pick<TestRuntime, 'services'>,
  count: number,
) {
  const jpeg = await createJpeg();
  return Promise.all(Array.from({ length: count }, () => services.photos.createSourceImage(jpeg)));
}

export async function pickPhotos(runtime: TestRuntime, findId: string, count: number) {
  runtime.services.photos.pickQueue.push(await createSourceImages(runtime, count));
  await addPhotos(runtime, findId, 'picker');
}
