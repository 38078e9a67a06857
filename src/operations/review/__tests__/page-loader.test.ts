import { insertTransects } from '@/database/transects';

import { buildTransect } from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { deleteTransect } from '../edit-transect';
import { listTransects } from '../list-transects';
import { createPageLoader } from '../page-loader';

async function createLoaderOverFiveTransects() {
  const runtime = await createTestRuntime();
  const transects = Array.from({ length: 5 }, () => buildTransect());
  await runtime.database.write((connection) => insertTransects(connection, transects));
  const loadPage = jest.fn(listTransects);
  return { runtime, loadPage, loadRows: createPageLoader(loadPage) };
}

test('more rows are read after the last loaded row', async () => {
  const { runtime, loadPage, loadRows } = await createLoaderOverFiveTransects();
  const { rows } = await loadRows(runtime, null, 2);
  await loadRows(runtime, null, 4);
  expect(loadPage.mock.lastCall[1]).toEqual({ after: rows[1], limit: 2 });
});

test('a list shorter than the requested row count has no more rows', async () => {
  const { runtime, loadRows } = await createLoaderOverFiveTransects();
  expect((await loadRows(runtime, null, 4)).hasMore).toBe(true);
  expect((await loadRows(runtime, null, 6)).hasMore).toBe(false);
});

test('after a change, every loaded row is read again', async () => {
  const { runtime, loadRows } = await createLoaderOverFiveTransects();
  const [deletedRow, ...remainingRows] = (await loadRows(runtime, null, 5)).rows;
  await deleteTransect(runtime, deletedRow.id);
  expect((await loadRows(runtime, null, 5)).rows).toEqual(remainingRows);
});

test('another input starts from the first row', async () => {
  const { runtime, loadPage, loadRows } = await createLoaderOverFiveTransects();
  await loadRows(runtime, 'bufo', 2);
  await loadRows(runtime, 'rana', 2);
  expect(loadPage.mock.lastCall[1]).toEqual({ after: null, limit: 2 });
});
