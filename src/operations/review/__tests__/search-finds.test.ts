import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { insertTransects, updateTransect } from '@/database/transects';

import { buildFind, buildPhoto, buildTransect } from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { searchFinds } from '../search-finds';

const FIRST_PAGE = { after: null, limit: 50 };
const TRANSECT = buildTransect({ name: 'Клисура Ђетиње' });
const FINDS = {
  toad: buildFind({ transectId: TRANSECT.id, speciesId: 'bufo-bufo', notes: 'Поред чесме, 100%' }),
  viper: buildFind({ transectId: TRANSECT.id, speciesId: 'vipera-ammodytes' }),
  probableFrog: buildFind({ speciesId: 'rana-dalmatina', identification: 'probable' }),
  waterFrog: buildFind({ speciesId: 'pelophylax-sp', identification: 'genus' }),
  unknown: buildFind({ speciesId: 'unknown', notes: "O'Brien's pond" }),
};

async function createRuntimeWithFinds(finds = Object.values(FINDS)) {
  const runtime = await createTestRuntime();
  await runtime.database.write(async (connection) => {
    await insertTransects(connection, [TRANSECT]);
    await insertFinds(connection, finds);
  });
  return runtime;
}

async function searchFindNames(runtime, search) {
  const results = await searchFinds(runtime, FIRST_PAGE, { query: '', filter: 'all', ...search });
  return Object.keys(FINDS).filter((name) => results.some(({ id }) => id === FINDS[name].id));
}

test.each([
  ['bufo', ['toad']],
  ['poskok', ['viper']],
  ['ПОСКОК', ['viper']],
  ['Pelophylax sp.', ['waterFrog']],
  ['Rana cf. dalmatina', ['probableFrog']],
  ['cf', ['probableFrog']],
  ['djetinje', ['toad', 'viper']],
  ['cesme', ['toad']],
  ['viper đetinje', ['viper']],
  ['viper cesme', []],
  ['%', ['toad']],
  ['_', []],
  ["o'brien", ['unknown']],
])('the query %j matches %j', async (query, expectedNames) => {
  expect(await searchFindNames(await createRuntimeWithFinds(), { query })).toEqual(expectedNames);
});

test.each([
  ['all', ['toad', 'viper', 'probableFrog', 'waterFrog', 'unknown']],
  ['amphibian', ['toad', 'probableFrog', 'waterFrog']],
  ['reptile', ['viper']],
  ['incidental', ['probableFrog', 'waterFrog', 'unknown']],
  ['unknown', ['unknown']],
])('the filter %s keeps %j', async (filter, expectedNames) => {
  expect(await searchFindNames(await createRuntimeWithFinds(), { filter })).toEqual(expectedNames);
});

test('a filter narrows a query', async () => {
  const search = { query: 'klisura', filter: 'reptile' };
  expect(await searchFindNames(await createRuntimeWithFinds(), search)).toEqual(['viper']);
});

test('a renamed transect is found by its new name', async () => {
  const runtime = await createRuntimeWithFinds();
  await runtime.database.write((connection) =>
    updateTransect(connection, TRANSECT.id, { name: 'Uvac' }),
  );
  expect(await searchFindNames(runtime, { query: 'uvac' })).toEqual(['toad', 'viper']);
});

test('finds are ordered by instant, newest first', async () => {
  const earlier = buildFind({ observedAt: '2026-10-25T02:30:00.000+02:00' });
  const later = buildFind({ observedAt: '2026-10-25T02:10:00.000+01:00' });
  const runtime = await createRuntimeWithFinds([earlier, later]);
  expect(await searchFinds(runtime, FIRST_PAGE, { query: '', filter: 'all' })).toMatchObject([
    { id: later.id },
    { id: earlier.id },
  ]);
});

test('pages of finds with equal times neither skip nor repeat a find', async () => {
  const runtime = await createRuntimeWithFinds();
  const search = { query: '', filter: 'all' } as const;
  const firstPage = await searchFinds(runtime, { after: null, limit: 3 }, search);
  const secondPage = await searchFinds(runtime, { after: firstPage[2], limit: 3 }, search);
  expect([...firstPage, ...secondPage]).toEqual(await searchFinds(runtime, FIRST_PAGE, search));
});

test('a result has its transect name and first photo', async () => {
  const runtime = await createRuntimeWithFinds([FINDS.toad]);
  const photos = [buildPhoto({ findId: FINDS.toad.id }), buildPhoto({ findId: FINDS.toad.id })];
  await runtime.database.write((connection) => insertPhotos(connection, photos));
  expect(await searchFinds(runtime, FIRST_PAGE, { query: '', filter: 'all' })).toMatchObject([
    { transectName: TRANSECT.name, firstPhotoId: photos[0].id },
  ]);
});
