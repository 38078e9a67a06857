import { setTimeout as delay } from 'node:timers/promises';

import { createTaskQueue } from '../task-queue';

it('starts a task only after the earlier one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const finishedTasks: string[] = [];

  await Promise.all([
    enqueueTask(() => delay(1).then(() => finishedTasks.push('slow'))),
    enqueueTask(async () => finishedTasks.push('fast')),
  ]);

  expect(finishedTasks).toEqual(['slow', 'fast']);
});

it('rejects only the task that failed', async () => {
  const enqueueTask = createTaskQueue();

  const failedTask = enqueueTask(() => Promise.reject(new Error('write failed')));
  const nextTask = enqueueTask(async () => 'saved');

  await expect(failedTask).rejects.toThrow('write failed');
  await expect(nextTask).resolves.toBe('saved');
});
