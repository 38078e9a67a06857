import initSqlJs from 'sql.js';

import { createSqlJsDatabaseService } from '../../../dev/fakes/sql-js-database';
import { buildFind, buildTransect } from '../../../test/support/records';
import { createDatabase } from '../database';
import { getFind, insertFinds } from '../finds';
import { getTransect, insertTransects } from '../transects';

async function createEmptyDatabase() {
  const { Database } = await initSqlJs();
  return createDatabase(createSqlJsDatabaseService(new Database()));
}

test('a transect is read back as it was written', async () => {
  const database = await createEmptyDatabase();
  const transect = buildTransect({ isCompleteList: true, airTemperatureC: 14.5 });
  await database.write((connection) => insertTransects(connection, [transect]));
  expect(await database.read((connection) => getTransect(connection, transect.id))).toEqual(
    transect,
  );
});

test('a second open transect is refused', async () => {
  const database = await createEmptyDatabase();
  const transects = [
    buildTransect({ status: 'paused' }),
    buildTransect({ status: 'active', resumedAt: '2026-05-09T08:10:00.000+02:00' }),
  ];
  await expect(
    database.write((connection) => insertTransects(connection, transects)),
  ).rejects.toThrow('UNIQUE');
});

test.each([{ abundance: 0 }, { abundance: 10_000 }, { abundance: 1.5 }, { stage: 'imago' }])(
  'a find with %j is refused',
  async (overrides) => {
    const database = await createEmptyDatabase();
    await expect(
      database.write((connection) => insertFinds(connection, [buildFind(overrides)])),
    ).rejects.toThrow(/CHECK|INTEGER column/);
  },
);

test('a find of a missing transect is refused', async () => {
  const database = await createEmptyDatabase();
  const find = buildFind({ transectId: buildTransect().id });
  await expect(database.write((connection) => insertFinds(connection, [find]))).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('finds with different UTC offsets sort as instants', async () => {
  const database = await createEmptyDatabase();
  const earlier = buildFind({ observedAt: '2026-10-25T02:30:00.001+02:00' });
  const later = buildFind({ observedAt: '2026-10-25T02:10:00.000+01:00' });
  await database.write((connection) => insertFinds(connection, [later, earlier]));
  const rows = await database.read((connection) =>
    connection.query('SELECT id FROM finds ORDER BY observedAtMs'),
  );
  expect(rows).toEqual([{ id: earlier.id }, { id: later.id }]);
});

test('a failed transaction writes nothing', async () => {
  const database = await createEmptyDatabase();
  const find = buildFind();
  const failedWrite = database.write(async (connection) => {
    await insertFinds(connection, [find]);
    throw new Error('injected failure');
  });
  await expect(failedWrite).rejects.toThrow('injected failure');
  expect(await database.read((connection) => getFind(connection, find.id))).toBeNull();
});
