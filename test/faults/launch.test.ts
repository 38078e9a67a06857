import { updateSettings } from '@/operations/settings';

import { createFakeRuntime } from '../../dev/fakes/services';
import { openCompleteDraft } from '../support/finds';
import { createRecordingRuntime } from '../support/recording';
import { createTestRuntime, relaunchRuntime } from '../support/runtime';

function throwIoError(): never {
  throw new Error('EIO');
}

it.each([
  ['files', 'deleteDirectory'],
  ['files', 'listDirectory'],
  ['keyValueStore', 'setString'],
  ['keyValueStore', 'remove'],
  ['location', 'getPermission'],
])('opens the records although %s.%s fails', async (serviceName, methodName) => {
  const { runtime, services, transectId } = await createRecordingRuntime();
  await updateSettings(runtime, { gpsIntervalS: 10 });
  const service = services[serviceName];
  service[methodName] = serviceName === 'keyValueStore' ? throwIoError : async () => throwIoError();
  const { stores } = await relaunchRuntime(runtime);
  expect(stores.recording.openTransect$.peek().id).toBe(transectId);
});

it('opens the records although the stored draft is not JSON', async () => {
  const { runtime, services, transectId } = await createRecordingRuntime();
  services.keyValueStore.setString('findDraft', '{');
  const { stores } = await relaunchRuntime(runtime);
  expect(stores.recording.openTransect$.peek().id).toBe(transectId);
});

it('lists no photo files before the screens open', async () => {
  const { services } = await createTestRuntime();
  const listDirectory = jest.spyOn(services.files, 'listDirectory');
  await createFakeRuntime(services).start();
  expect(listDirectory).not.toHaveBeenCalled();
});

it('keeps a draft that could not be stored when Android recreates the screens', async () => {
  const runtime = await createTestRuntime();
  runtime.services.keyValueStore.setString = throwIoError;
  const findId = await openCompleteDraft(runtime);
  await runtime.start();
  expect(runtime.stores.find.draft$.peek()?.findId).toBe(findId);
});
