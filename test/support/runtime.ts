import { deleteOrphanPhotos } from '@/operations/photos/photo-files';
import type { AppRuntime } from '@/runtime';

import type { FakeClock } from '../../dev/fakes/clock';
import { createMemoryFileService, type MemoryFileService } from '../../dev/fakes/memory-files';
import { createFakeRuntime, type FakeServices } from '../../dev/fakes/services';
import { createNodeServices } from '../../dev/node/services';

export { standStill, walk } from '../../dev/fakes/movement';

export type TestServices = FakeServices<MemoryFileService>;
export type TestRuntime = AppRuntime & { services: TestServices };

/** Returns a phone with a fresh install and every permission granted. */
export function createTestServices(clock?: FakeClock): Promise<TestServices> {
  return createNodeServices(createMemoryFileService(), { clock });
}

/** Launches the app without screens, by default on a fresh install. */
export async function createTestRuntime(services?: TestServices): Promise<TestRuntime> {
  const runtime = createFakeRuntime(services ?? (await createTestServices())) as TestRuntime;
  await runtime.start();
  await deleteOrphanPhotos(runtime);
  return runtime;
}

/** Ends the app's process: location updates stop and an open transaction is rolled back. */
export function killApp({ location, sqlite }: TestServices) {
  location.watchers.clear();
  location.backgroundUpdates = null;
  location.taskHandler = null;
  // export() closes and reopens the database file.
  sqlite.export();
}

/** Kills the app and launches it again over the same storage. */
export function relaunchRuntime({ services }: { services: TestServices }): Promise<TestRuntime> {
  killApp(services);
  return createTestRuntime(services);
}
