import initSqlJs from 'sql.js';

import { createSqlJsDatabaseService } from '../../../dev/fakes/sql-js-database';
import { createDatabase } from '../database';
import { getSettings } from '../settings';

test('a database from a newer version is refused with its bytes unchanged', async () => {
  const sqlite = new (await initSqlJs()).Database();
  sqlite.exec('CREATE TABLE future (id); PRAGMA user_version = 99');
  const bytesBefore = sqlite.export();
  const database = createDatabase(createSqlJsDatabaseService(sqlite));
  await expect(database.read(getSettings)).rejects.toMatchObject({ code: 'common.databaseTooNew' });
  expect(sqlite.export()).toEqual(bytesBefore);
});

test('a file that is not a database is reported as unavailable', async () => {
  const sqlite = new (await initSqlJs()).Database(Buffer.alloc(4096, 'damaged'));
  const database = createDatabase(createSqlJsDatabaseService(sqlite));
  await expect(database.read(getSettings)).rejects.toMatchObject({
    code: 'common.databaseUnavailable',
  });
});

test('opening is tried again after a failure', async () => {
  const service = createSqlJsDatabaseService(new (await initSqlJs()).Database());
  jest
    .spyOn(service, 'openConnection')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const database = createDatabase(service);
  await expect(database.read(getSettings)).rejects.toMatchObject({ code: 'common.storageFull' });
  expect(await database.read(getSettings)).toBeNull();
});
