import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { insertTrackPoints } from '@/database/track-points';
import { insertTransects } from '@/database/transects';

import {
  buildFind,
  buildPhoto,
  buildTrackPoint,
  buildTransect,
} from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { loadTransectReview } from '../load-transect-review';

async function createRuntimeWithRecords({ transects, finds = [], photos = [], points = [] }) {
  const runtime = await createTestRuntime();
  await runtime.database.write(async (connection) => {
    await insertTransects(connection, transects);
    await insertTrackPoints(connection, transects[0].id, points);
    await insertFinds(connection, finds);
    await insertPhotos(connection, photos);
  });
  return runtime;
}

function buildYearlyVisits(visitCount) {
  const { routeId } = buildTransect();
  return Array.from({ length: visitCount }, (_, index) =>
    buildTransect({ routeId, startedAt: `${2000 + index}-05-09T08:10:00.000+02:00` }),
  );
}

test('a missing transect has no review', async () => {
  expect(await loadTransectReview(await createTestRuntime(), 'missing')).toBeNull();
});

test('incidental finds and their photos are not counted', async () => {
  const transect = buildTransect();
  const finds = [buildFind({ transectId: transect.id, abundance: 2 }), buildFind()];
  const photos = finds.map((find) => buildPhoto({ findId: find.id }));
  const runtime = await createRuntimeWithRecords({ transects: [transect], finds, photos });
  expect(await loadTransectReview(runtime, transect.id)).toMatchObject({
    finds: [{ id: finds[0].id }],
    photoCount: 1,
    results: { counts: { total: 2 } },
  });
});

test('a segment number without points is not counted', async () => {
  const transect = buildTransect();
  const points = [0, 0, 2].map((segment) => buildTrackPoint({ segment }));
  const runtime = await createRuntimeWithRecords({ transects: [transect], points });
  expect((await loadTransectReview(runtime, transect.id)).segmentCount).toBe(2);
});

test('the only visit of a route has nothing to compare', async () => {
  const transects = [buildTransect(), buildTransect()];
  const runtime = await createRuntimeWithRecords({ transects });
  expect((await loadTransectReview(runtime, transects[0].id)).visits).toEqual([]);
});

test('each visit has the results of its own finds', async () => {
  const transects = buildYearlyVisits(2);
  const finds = [3, 4].map((abundance) => buildFind({ transectId: transects[0].id, abundance }));
  const runtime = await createRuntimeWithRecords({ transects, finds });
  const { visits } = await loadTransectReview(runtime, transects[1].id);
  expect(visits.map(({ results }) => results.counts.live)).toEqual([7, 0]);
});

test('the 12 visits nearest in time are compared, oldest first', async () => {
  const transects = buildYearlyVisits(15);
  const runtime = await createRuntimeWithRecords({ transects });
  const { visits } = await loadTransectReview(runtime, transects[1].id);
  expect(visits.map(({ transect }) => transect)).toEqual(transects.slice(0, 12));
});

test('a visit that is still open is left out of the comparison', async () => {
  const [finished, open] = buildYearlyVisits(2);
  const runtime = await createRuntimeWithRecords({
    transects: [finished, { ...open, status: 'paused' }],
  });
  expect((await loadTransectReview(runtime, open.id)).visits).toMatchObject([
    { transect: finished },
  ]);
});

test.each([
  [false, 0],
  [true, 2],
])(
  'an imported line with no finds and isCompleteList %s gives %d visits',
  async (isCompleteList, expectedCount) => {
    const [line, repeat] = buildYearlyVisits(2);
    const runtime = await createRuntimeWithRecords({
      transects: [{ ...line, source: 'imported', isCompleteList }, repeat],
    });
    expect((await loadTransectReview(runtime, repeat.id)).visits).toHaveLength(expectedCount);
  },
);
