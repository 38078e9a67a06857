import { insertFinds } from '@/database/finds';

import { buildFind } from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { getLocalTimestamp, writeRecords } from '../../context';
import { getBackupStatus, setLastBackupTime } from '../backup-status';

const DAY_MS = 86_400_000;

function addFind(runtime) {
  const find = buildFind({ createdAt: getLocalTimestamp(runtime) });
  return writeRecords(runtime, (connection) => insertFinds(connection, [find]));
}

async function isReminderDueAfter(runtime, dayCount) {
  runtime.services.clock.advance(dayCount * DAY_MS);
  return (await getBackupStatus(runtime)).isReminderDue;
}

test.each([
  [13, false],
  [14, true],
])(
  '%d days after the first find and with no backup, isReminderDue is %s',
  async (dayCount, expected) => {
    const runtime = await createTestRuntime();
    await addFind(runtime);
    expect(await isReminderDueAfter(runtime, dayCount)).toBe(expected);
  },
);

test('no reminder is due when no find was added after the last backup', async () => {
  const runtime = await createTestRuntime();
  await addFind(runtime);
  setLastBackupTime(runtime, getLocalTimestamp(runtime));
  expect(await isReminderDueAfter(runtime, 100)).toBe(false);
});

test('with a new find, the 14 days count from the last backup', async () => {
  const runtime = await createTestRuntime();
  setLastBackupTime(runtime, getLocalTimestamp(runtime));
  runtime.services.clock.advance(13 * DAY_MS);
  await addFind(runtime);
  expect(await isReminderDueAfter(runtime, 1)).toBe(true);
});
