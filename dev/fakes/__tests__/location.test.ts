import { measureDistanceM } from '@/domain/geodesy';

import { createFakeClock } from '../clock';
import { createFakeLocationService, DEFAULT_POSITION } from '../location';
import { walk } from '../movement';

function createReceiver() {
  const clock = createFakeClock();
  return { clock, location: createFakeLocationService(clock) };
}

test('the task receives fixes only while background updates run', async () => {
  const { location } = createReceiver();
  location.taskHandler = jest.fn();
  await location.emitFix({ accuracyM: 1 });
  await location.startBackgroundUpdates({ intervalS: 5, notification: { title: '', body: '' } });
  await location.emitFix({ accuracyM: 2 });
  await location.stopBackgroundUpdates();
  await location.emitFix({ accuracyM: 3 });
  expect(jest.mocked(location.taskHandler).mock.calls).toMatchObject([[[{ accuracyM: 2 }]]]);
});

test.each([{ permission: 'denied' }, { isServiceEnabled: false }, { hasSignal: false }])(
  'a watcher receives nothing with %j',
  async (changes) => {
    const { location } = createReceiver();
    const onFix = jest.fn();
    await location.watchFixes(onFix);
    await Object.assign(location, changes).emitFix();
    expect(onFix).not.toHaveBeenCalled();
  },
);

test('a walk covers its distance on any bearing', async () => {
  const receiver = createReceiver();
  await walk(receiver, 200, { bearingDeg: 120 });
  expect(measureDistanceM(DEFAULT_POSITION, receiver.location.position)).toBeCloseTo(200, 1);
});
