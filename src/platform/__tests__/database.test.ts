import { openDatabaseAsync } from 'expo-sqlite';

import { databaseService } from '../database';

const mockDatabase = {
  runAsync: jest.fn(async () => ({ changes: 2, lastInsertRowId: 7 })),
  getAllAsync: jest.fn(async () => [{ id: 'a' }]),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

test('a connection has its own native handle', async () => {
  await databaseService.openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('bombina.db', { useNewConnection: true });
});

test('run returns the changed row count', async () => {
  const connection = await databaseService.openConnection();
  expect(await connection.run('DELETE FROM finds')).toBe(2);
});

test('query binds its parameters', async () => {
  const connection = await databaseService.openConnection();
  await connection.query('SELECT ?, ?', ['a', null]);
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['a', null]);
});
