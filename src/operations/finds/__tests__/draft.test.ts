import { when } from '@legendapp/state';

import { insertTransects } from '@/database/transects';
import { storedFindDraft } from '@/state/find-store';

import {
  changeDraft,
  createSourceImages,
  insertFind,
  listPhotoFiles,
  openCompleteDraft,
  pickPhotos,
  readPhotos,
} from '../../../../test/support/finds';
import { buildTransect } from '../../../../test/support/records';
import { createTestRuntime, relaunchRuntime } from '../../../../test/support/runtime';
import { addPhotos } from '../../photos/add-photos';
import { deleteOrphanPhotos } from '../../photos/photo-files';
import { discardDraft, getDraft, openDraft, removeDraftPhoto } from '../draft';
import { saveDraft } from '../save-draft';

let runtime;
beforeEach(async () => {
  runtime = await createTestRuntime();
});

function waitForPhotoBatch({ stores }) {
  return when(() => stores.find.photoBatch$.get()?.isRunning === false);
}

describe('openDraft', () => {
  it("carries over from the transect's newest find, not from another's", async () => {
    const transect = buildTransect();
    await runtime.database.write((connection) => insertTransects(connection, [transect]));
    const insertAt = (time, fields) =>
      insertFind(runtime, { observedAt: `2026-05-09T${time}:00.000+02:00`, ...fields });
    await insertAt('09:00', { transectId: transect.id, habitat: 'forest' });
    await insertAt('08:00', { transectId: transect.id, habitat: 'meadow' });
    await insertAt('10:00', { habitat: 'urban' });
    const { draft } = await openDraft(runtime, { transectId: transect.id });
    expect(draft.values.habitat).toBe('forest');
  });

  it('returns a changed draft instead of replacing it with a new find', async () => {
    const findId = await openCompleteDraft(runtime);
    const result = await openDraft(runtime, { transectId: null });
    expect(result).toMatchObject({ origin: 'conflict', draft: { findId } });
  });

  it('returns a changed draft instead of replacing it with an edit', async () => {
    const savedFind = await insertFind(runtime);
    const findId = await openCompleteDraft(runtime);
    const result = await openDraft(runtime, { findId: savedFind.id });
    expect(result).toMatchObject({ origin: 'conflict', draft: { findId } });
  });

  it('continues the draft that is requested by id', async () => {
    const findId = await openCompleteDraft(runtime);
    const result = await openDraft(runtime, { findId });
    expect(result).toMatchObject({
      origin: 'continued',
      draft: { values: { speciesId: 'bufo-bufo' } },
    });
  });

  it('rejects a find that does not exist', async () => {
    await expect(openDraft(runtime, { findId: 'missing' })).rejects.toMatchObject({
      code: 'common.recordNotFound',
    });
  });
});

it('keeps the draft and its photo in memory if the stored copy cannot be written', async () => {
  const findId = await openCompleteDraft(runtime);
  jest.spyOn(runtime.services.keyValueStore, 'setString').mockImplementation((key) => {
    if (key === 'findDraft') throw new Error('ENOSPC');
  });
  await pickPhotos(runtime, findId, 1);
  await deleteOrphanPhotos(runtime);
  await saveDraft(runtime, findId);
  const [photo] = await readPhotos(runtime, findId);
  expect(await listPhotoFiles(runtime)).toEqual([`${photo.id}.jpg`]);
});

describe('discarding', () => {
  it('leaves no file of the draft', async () => {
    const findId = await openCompleteDraft(runtime);
    await pickPhotos(runtime, findId, 2);
    await discardDraft(runtime, findId);
    const storedFiles = [...runtime.services.files.entries.keys()].filter((uri) =>
      /^file:\/\/\/(documents|cache)\/.*[^/]$/.test(uri),
    );
    expect(storedFiles).toEqual([]);
  });

  it('stops a running batch, whose photos do not reach the saved find', async () => {
    const { id } = await insertFind(runtime);
    await openDraft(runtime, { findId: id });
    runtime.stores.find.photoBatch$.onChange(({ value }) => {
      if (value.completedCount === 1) void discardDraft(runtime, id);
    });
    await pickPhotos(runtime, id, 3);
    await runtime.stores.find.enqueueTask(async () => {});
    expect(await readPhotos(runtime, id)).toEqual([]);
    expect(await listPhotoFiles(runtime)).toEqual([]);
  });

  it('keeps a saved photo that the draft removed', async () => {
    const { id } = await insertFind(runtime);
    await pickPhotos(runtime, id, 1);
    const [photo] = await readPhotos(runtime, id);
    await openDraft(runtime, { findId: id });
    await removeDraftPhoto(runtime, id, photo.id);
    await discardDraft(runtime, id);
    expect(await readPhotos(runtime, id)).toEqual([photo]);
    expect(await listPhotoFiles(runtime)).toEqual([`${photo.id}.jpg`]);
  });
});

describe('after a kill', () => {
  it('restores the draft with its position, invalid input and photos', async () => {
    const findId = await openCompleteDraft(runtime);
    changeDraft(runtime, findId, { abundance: null, notes: 'Испод пања' });
    await pickPhotos(runtime, findId, 2);
    const relaunched = await relaunchRuntime(runtime);
    expect(getDraft(relaunched, findId)).toEqual(getDraft(runtime, findId));
    expect(await listPhotoFiles(relaunched)).toHaveLength(2);
  });

  it('drops a draft that the user never changed', async () => {
    const { draft } = await openDraft(runtime, { transectId: null });
    expect(getDraft(await relaunchRuntime(runtime), draft.findId)).toBeNull();
  });

  it('restores a draft that was only prefilled with a species', async () => {
    const request = { transectId: null, prefill: { speciesId: 'bufo-bufo' } };
    const { draft } = await openDraft(runtime, request);
    expect(getDraft(await relaunchRuntime(runtime), draft.findId)).toEqual(draft);
  });

  it('drops a draft whose find was already committed', async () => {
    const findId = await openCompleteDraft(runtime);
    const draft = getDraft(runtime, findId);
    await saveDraft(runtime, findId);
    storedFindDraft.write(runtime.services.keyValueStore, draft);
    expect(getDraft(await relaunchRuntime(runtime), findId)).toBeNull();
  });

  it('saves an already committed edit again without doubling its photos', async () => {
    const { id } = await insertFind(runtime);
    await openDraft(runtime, { findId: id });
    await pickPhotos(runtime, id, 1);
    const draft = getDraft(runtime, id);
    await saveDraft(runtime, id);
    storedFindDraft.write(runtime.services.keyValueStore, draft);
    await saveDraft(await relaunchRuntime(runtime), id);
    expect(await readPhotos(runtime, id)).toHaveLength(1);
  });
});

describe("after the camera's restart of the app", () => {
  async function captureAcrossRestart(findId) {
    const { photos } = runtime.services;
    const [image] = await createSourceImages(runtime, 1);
    await new Promise((resolve) => {
      // The destroyed process never receives a result.
      photos.captureImage = () => new Promise(() => resolve());
      void addPhotos(runtime, findId, 'camera');
    });
    photos.pendingImages.push(image);
    const relaunched = await relaunchRuntime(runtime);
    await waitForPhotoBatch(relaunched);
    return relaunched;
  }

  it('adds the photo to the draft, even one that was unchanged', async () => {
    const { draft } = await openDraft(runtime, { transectId: null });
    const relaunched = await captureAcrossRestart(draft.findId);
    expect(getDraft(relaunched, draft.findId).addedPhotos).toHaveLength(1);
  });

  it('loses no photo if only the screens restart, in the same process', async () => {
    const findId = await openCompleteDraft(runtime);
    let restart;
    runtime.stores.find.photoBatch$.onChange(({ value }) => {
      if (value.completedCount === 1) restart ??= runtime.start();
    });
    await pickPhotos(runtime, findId, 3);
    await restart;
    expect(getDraft(runtime, findId).addedPhotos).toHaveLength(3);
    expect(await listPhotoFiles(runtime)).toHaveLength(3);
  });

  it('adds the photo to the saved find that it was taken for', async () => {
    const { id } = await insertFind(runtime);
    expect(await readPhotos(await captureAcrossRestart(id), id)).toHaveLength(1);
  });
});
