import { buildFind, buildTransect } from '../../../test/support/records';
import { createTestRuntime } from '../../../test/support/runtime';
import { insertFinds } from '../finds';
import { listTransectSummaries } from '../transect-summaries';
import { insertTransects, updateRoutePreview } from '../transects';

const FIRST_PAGE = { after: null, limit: 10 };

async function createConnection(transects, finds = []) {
  const { database } = await createTestRuntime();
  const connection = await database.read(async (openConnection) => openConnection);
  await insertTransects(connection, transects);
  await insertFinds(connection, finds);
  return connection;
}

test('transects are ordered by instant, newest first', async () => {
  const connection = await createConnection([
    buildTransect({ name: 'Earlier', startedAt: '2026-10-25T02:30:00.000+02:00' }),
    buildTransect({ name: 'Later', startedAt: '2026-10-25T02:10:00.000+01:00' }),
  ]);
  expect(await listTransectSummaries(connection, FIRST_PAGE)).toMatchObject([
    { name: 'Later' },
    { name: 'Earlier' },
  ]);
});

test('pages of transects with equal times neither skip nor repeat one', async () => {
  const connection = await createConnection([buildTransect(), buildTransect(), buildTransect()]);
  const firstPage = await listTransectSummaries(connection, { after: null, limit: 2 });
  const secondPage = await listTransectSummaries(connection, { after: firstPage[1], limit: 2 });
  expect([...firstPage, ...secondPage]).toEqual(
    await listTransectSummaries(connection, FIRST_PAGE),
  );
});

test('a summary counts the finds and places each species at one of its finds', async () => {
  const transect = buildTransect();
  const toad = { transectId: transect.id, speciesId: 'bufo-bufo' };
  const connection = await createConnection(
    [transect],
    [
      buildFind({ ...toad, lat: 44.2, id: 'b' }),
      buildFind({ ...toad, lat: 44.1, id: 'a' }),
      buildFind({ ...toad, speciesId: 'anguis-fragilis', lat: 44.3 }),
    ],
  );
  expect(await listTransectSummaries(connection, FIRST_PAGE)).toMatchObject([
    {
      findCount: 3,
      speciesPositions: [
        { speciesId: 'bufo-bufo', lat: 44.1 },
        { speciesId: 'anguis-fragilis', lat: 44.3 },
      ],
    },
  ]);
});

test('a summary has its route without reading track points', async () => {
  const transect = buildTransect();
  const routePreview = [[{ lat: 44, lon: 20 }]];
  const connection = await createConnection([transect]);
  await updateRoutePreview(connection, transect.id, routePreview);
  await connection.execute('DROP TABLE trackPoints');
  expect(await listTransectSummaries(connection, FIRST_PAGE)).toMatchObject([{ routePreview }]);
});
