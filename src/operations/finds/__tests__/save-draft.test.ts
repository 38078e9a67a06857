import { insertTransects } from '@/database/transects';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/timestamp';

import {
  changeDraft,
  createSourceImages,
  insertFind,
  listPhotoFiles,
  openCompleteDraft,
  pickPhotos,
  readFind,
  readPhotos,
} from '../../../../test/support/finds';
import { buildTransect } from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { addPhotos } from '../../photos/add-photos';
import { deleteFind } from '../delete-find';
import { getDraft, openDraft, removeDraftPhoto } from '../draft';
import { saveDraft } from '../save-draft';

let runtime;
beforeEach(async () => {
  runtime = await createTestRuntime();
});

const runSql = (sql) => runtime.database.write((connection) => connection.execute(sql));

async function insertTransect(overrides) {
  const transect = buildTransect(overrides);
  await runtime.database.write((connection) => insertTransects(connection, [transect]));
  return transect.id;
}

describe('saving a new find', () => {
  it('stores the frozen position and time, however late it is saved', async () => {
    const findId = await openCompleteDraft(runtime);
    runtime.services.clock.advance(5 * MS_PER_MINUTE);
    await saveDraft(runtime, findId);
    expect(await readFind(runtime, findId)).toMatchObject({
      speciesId: 'bufo-bufo',
      lat: 43.874,
      lon: 19.411,
      altitudeM: 812,
      accuracyM: 4,
      observedAt: '2026-05-10T09:00:00.000+02:00',
      createdAt: '2026-05-10T09:05:00.000+02:00',
    });
  });

  it('writes once for a double tap', async () => {
    const findId = await openCompleteDraft(runtime);
    await Promise.all([saveDraft(runtime, findId), saveDraft(runtime, findId)]);
    expect(runtime.services.haptics.playedFeedback).toEqual(['success']);
    expect(runtime.services.sqlite.exec('SELECT id FROM finds')[0].values).toEqual([[findId]]);
  });

  it('refuses a draft without a position', async () => {
    const { draft } = await openDraft(runtime, {
      transectId: null,
      prefill: { speciesId: 'bufo-bufo' },
    });
    await expect(saveDraft(runtime, draft.findId)).rejects.toMatchObject({
      code: 'find.noPosition',
    });
  });

  it('refuses a date in the future', async () => {
    const findId = await openCompleteDraft(runtime);
    runtime.services.clock.advance(-MS_PER_HOUR);
    await expect(saveDraft(runtime, findId)).rejects.toMatchObject({ code: 'find.futureDate' });
  });

  it('tolerates a clock correction of a minute', async () => {
    const findId = await openCompleteDraft(runtime);
    runtime.services.clock.advance(-MS_PER_MINUTE);
    await saveDraft(runtime, findId);
    expect(await readFind(runtime, findId)).not.toBeNull();
  });

  it('stays with a transect that has ended', async () => {
    const transectId = await insertTransect({ status: 'paused', endedAt: null });
    const findId = await openCompleteDraft(runtime, transectId);
    await runSql("UPDATE transects SET status = 'finished'");
    await saveDraft(runtime, findId);
    expect((await readFind(runtime, findId)).transectId).toBe(transectId);
  });

  it('becomes incidental if its transect was deleted', async () => {
    const findId = await openCompleteDraft(runtime, await insertTransect());
    await runSql('DELETE FROM transects');
    await saveDraft(runtime, findId);
    expect((await readFind(runtime, findId)).transectId).toBeNull();
  });

  it('waits for photos that are still being processed', async () => {
    const findId = await openCompleteDraft(runtime);
    runtime.services.photos.pickQueue.push(await createSourceImages(runtime, 3));
    const firstPhotoDone = new Promise((resolve) =>
      runtime.stores.find.photoBatch$.onChange(({ value }) => value.completedCount && resolve()),
    );
    const batch = addPhotos(runtime, findId, 'picker');
    await firstPhotoDone;
    await saveDraft(runtime, findId);
    expect(await readPhotos(runtime, findId)).toHaveLength(3);
    await batch;
  });

  it('writes nothing and keeps the draft if a photo row fails', async () => {
    const findId = await openCompleteDraft(runtime);
    await pickPhotos(runtime, findId, 1);
    await runSql(
      "CREATE TRIGGER full BEFORE INSERT ON photos BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
    );
    await expect(saveDraft(runtime, findId)).rejects.toThrow('disk is full');
    expect(await readFind(runtime, findId)).toBeNull();
    expect(getDraft(runtime, findId).addedPhotos).toHaveLength(1);
    expect(await listPhotoFiles(runtime)).toHaveLength(1);
  });
});

describe('saving an edit', () => {
  it('changes only the edited field and the update time', async () => {
    const find = await insertFind(runtime, { notes: 'Under a log', accuracyM: null });
    await openDraft(runtime, { findId: find.id });
    changeDraft(runtime, find.id, { abundance: 7 });
    await saveDraft(runtime, find.id);
    expect(await readFind(runtime, find.id)).toEqual({
      ...find,
      abundance: 7,
      updatedAt: '2026-05-10T09:00:00.000+02:00',
    });
  });

  it('accepts a find that stays of unknown species', async () => {
    const find = await insertFind(runtime, { speciesId: 'unknown' });
    await openDraft(runtime, { findId: find.id });
    changeDraft(runtime, find.id, { notes: 'Ask a colleague' });
    await saveDraft(runtime, find.id);
    expect((await readFind(runtime, find.id)).notes).toBe('Ask a colleague');
  });

  it('deletes a removed photo only when it is saved', async () => {
    const { id } = await insertFind(runtime);
    await pickPhotos(runtime, id, 2);
    const [removedPhoto, keptPhoto] = await readPhotos(runtime, id);
    await openDraft(runtime, { findId: id });
    await removeDraftPhoto(runtime, id, removedPhoto.id);
    expect(await listPhotoFiles(runtime)).toHaveLength(2);
    await saveDraft(runtime, id);
    expect(await readPhotos(runtime, id)).toEqual([keptPhoto]);
    expect(await listPhotoFiles(runtime)).toEqual([`${keptPhoto.id}.jpg`]);
  });

  it('stores the find again if it was deleted meanwhile', async () => {
    const find = await insertFind(runtime);
    await openDraft(runtime, { findId: find.id });
    await deleteFind(runtime, find.id);
    await saveDraft(runtime, find.id);
    expect((await readFind(runtime, find.id)).observedAt).toBe(find.observedAt);
  });
});
