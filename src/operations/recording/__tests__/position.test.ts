import { MS_PER_HOUR } from '@/domain/timestamp';

import { createRecordingRuntime, readPoints } from '../../../../test/support/recording';
import { createTestRuntime, standStill, type TestRuntime } from '../../../../test/support/runtime';
import { refreshLocationAccess } from '../location-access';
import { getLastKnownFix, updatePositionWatch, watchPosition } from '../position';
import { enterBackground, enterForeground } from '../sync-recording';

async function countSubscriptions(runtime: TestRuntime) {
  await updatePositionWatch(runtime);
  return runtime.services.location.watchers.size;
}

it('shares one subscription until the last watcher stops', async () => {
  const runtime = await createTestRuntime();
  const [stopFirst, stopSecond] = [watchPosition(runtime), watchPosition(runtime)];
  expect(await countSubscriptions(runtime)).toBe(1);
  stopFirst();
  expect(await countSubscriptions(runtime)).toBe(1);
  stopSecond();
  expect(await countSubscriptions(runtime)).toBe(0);
});

it('subscribes only in the foreground', async () => {
  const runtime = await createTestRuntime();
  watchPosition(runtime);
  await enterBackground(runtime);
  expect(runtime.services.location.watchers.size).toBe(0);
  await enterForeground(runtime);
  expect(runtime.services.location.watchers.size).toBe(1);
});

it('subscribes once access is granted', async () => {
  const runtime = await createTestRuntime();
  runtime.services.location.permission = 'denied';
  await refreshLocationAccess(runtime);
  watchPosition(runtime);
  runtime.services.location.permission = 'precise';
  await refreshLocationAccess(runtime);
  expect(runtime.services.location.watchers.size).toBe(1);
});

it('keeps the live fix when an older one arrives', async () => {
  const { services, store } = await createRecordingRuntime();
  await standStill(services, 1);
  await services.location.emitFix({ epochMs: services.clock.getEpochMs() - 1, accuracyM: 30 });
  expect(store.liveFix$.peek()?.accuracyM).toBe(4);
});

it('returns the cached fix with its own time', async () => {
  const runtime = await createTestRuntime();
  const { clock, location } = runtime.services;
  await location.emitFix();
  clock.advance(MS_PER_HOUR);
  expect((await getLastKnownFix(runtime))?.epochMs).toBe(clock.getEpochMs() - MS_PER_HOUR);
});

it.each([MS_PER_HOUR, -MS_PER_HOUR])(
  "records in the phone's time when its clock is off by %d ms",
  async (clockErrorMs) => {
    const { runtime, services, transectId } = await createRecordingRuntime();
    watchPosition(runtime);
    await updatePositionWatch(runtime);
    for (let second = 0; second < 12; second += 1) {
      services.clock.advance(1000);
      await services.location.emitFix({ epochMs: services.clock.getEpochMs() - clockErrorMs });
    }
    const points = await readPoints(runtime, transectId);
    expect(points.map(({ recordedAt }) => recordedAt?.slice(11, 16))).toEqual(
      Array(3).fill('09:00'),
    );
  },
);
