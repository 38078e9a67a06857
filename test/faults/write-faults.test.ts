import { measureRouteLengthM, splitIntoSegments } from '@/domain/route';
import { deleteFind } from '@/operations/finds/delete-find';
import { saveDraft } from '@/operations/finds/save-draft';
import { deletePhoto } from '@/operations/photos/delete-photo';
import {
  endTransect,
  pauseTransect,
  resumeTransect,
  startTransect,
} from '@/operations/recording/transect-status';
import { deleteTransect } from '@/operations/review/edit-transect';

import { createVolumes, restoreVolumes } from '../support/backups';
import { openCompleteDraft, pickPhotos } from '../support/finds';
import { exportVolumes, importContent } from '../support/imports';
import { createTestRuntime, walk } from '../support/runtime';
import { readStoredData, storeSurvey } from '../support/stored-data';
import { failEachWrite, FAULT_KINDS } from './fault-injection';

const NEW_TRANSECT = { name: 'T1', observer: null, notes: null };

function countRows({ transects, trackPoints, finds, photos }) {
  return [transects, trackPoints, finds, photos].map(({ length }) => length);
}

/** Asserts that each run left the earlier data unchanged or, if it succeeded, the whole change. */
function expectAllOrNothing(outcomes) {
  const expectedCounts = countRows(outcomes.at(-1).after);
  expect(expectedCounts).not.toEqual(countRows(outcomes.at(-1).before));
  for (const { before, after, hasSucceeded } of outcomes) {
    const isUnchanged = !hasSucceeded && String(countRows(after)) === String(countRows(before));
    if (isUnchanged) expect(after).toEqual(before);
    else expect(countRows(after)).toEqual(expectedCounts);
  }
}

describe.each(FAULT_KINDS)('a %s at each write', (kind) => {
  test('of a recording keeps the stored points and a distance that matches them', async () => {
    const outcomes = await failEachWrite(kind, async (runtime) => {
      await startTransect(runtime, NEW_TRANSECT);
      await walk(runtime.services, 20);
      return async () => {
        await walk(runtime.services, 6);
        await pauseTransect(runtime);
        await resumeTransect(runtime);
        await walk(runtime.services, 6);
        await endTransect(runtime);
      };
    });
    for (const { before, after } of outcomes) {
      expect(after.trackPoints.slice(0, before.trackPoints.length)).toEqual(before.trackPoints);
      expect(after.transects[0].distanceM).toBeCloseTo(
        measureRouteLengthM(splitIntoSegments(after.trackPoints)),
        6,
      );
    }
  });

  test('of starting a transect creates it whole or not at all', async () => {
    expectAllOrNothing(
      await failEachWrite(kind, async (runtime) => () => startTransect(runtime, NEW_TRANSECT)),
    );
  });

  test('of adding photos keeps the draft', async () => {
    const outcomes = await failEachWrite(kind, async (runtime) => {
      const findId = await openCompleteDraft(runtime);
      return () => pickPhotos(runtime, findId, 2);
    });
    for (const { runtime } of outcomes) {
      expect(runtime.stores.find.draft$.peek().values.speciesId).toBe('bufo-bufo');
    }
  });

  test('of saving a find with photos leaves either the find or its draft, with all photos', async () => {
    const outcomes = await failEachWrite(kind, async (runtime) => {
      const findId = await openCompleteDraft(runtime);
      await pickPhotos(runtime, findId, 2);
      return () => saveDraft(runtime, findId);
    });
    for (const { after, runtime } of outcomes) {
      const draft = runtime.stores.find.draft$.peek();
      expect(after.finds).toHaveLength(draft ? 0 : 1);
      expect(draft ? draft.addedPhotos : after.photos).toHaveLength(2);
    }
  });

  test.each([
    ['photo', (runtime, { photos }) => deletePhoto(runtime, photos[0].id)],
    ['find', (runtime, { find }) => deleteFind(runtime, find.id)],
    ['transect', (runtime, { transect }) => deleteTransect(runtime, transect.id)],
  ])('of deleting a %s deletes all of it or nothing', async (_name, deleteRecord) => {
    const outcomes = await failEachWrite(kind, async (runtime) => {
      await storeSurvey(runtime);
      const survey = await storeSurvey(runtime);
      return () => deleteRecord(runtime, survey);
    });
    expectAllOrNothing(outcomes);
  });

  test('of an import adds all of its records and photos or nothing', async () => {
    const source = await createTestRuntime();
    await storeSurvey(source);
    const [kmz] = await exportVolumes(source, 'kmz');
    const outcomes = await failEachWrite(kind, async (runtime) => {
      await storeSurvey(runtime);
      return () => importContent(runtime, kmz);
    });
    expectAllOrNothing(outcomes);
  });

  test('of a restore leaves all of the old data or all of the new', async () => {
    const source = await createTestRuntime();
    await storeSurvey(source, { photoCount: 3 });
    const volumes = await createVolumes(source);
    const newData = await readStoredData(source);
    const outcomes = await failEachWrite(kind, async (runtime) => {
      await storeSurvey(runtime);
      return () => restoreVolumes(runtime, volumes);
    });
    for (const { before, after, hasSucceeded } of outcomes) {
      expect(hasSucceeded ? [newData] : [before, newData]).toContainEqual(after);
    }
  });
});
