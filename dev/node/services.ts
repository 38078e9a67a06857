import initSqlJs from 'sql.js';

import type { AppRuntime } from '@/runtime';

import type { FakeClock } from '../fakes/clock';
import type { FakeFileService } from '../fakes/files';
import { createFakeRuntime, createFakeServices, type FakeServices } from '../fakes/services';
import { createDiskFileService } from './disk-files';
import { encodeImageWithSharp } from './sharp-image-encoder';

export type DiskRuntime = AppRuntime & { services: FakeServices };

/** Returns a fake phone whose in-memory database is empty, or a copy of `databaseFile`. */
export async function createNodeServices<Files extends FakeFileService>(
  files: Files,
  { clock, databaseFile }: { clock?: FakeClock; databaseFile?: Uint8Array } = {},
): Promise<FakeServices<Files>> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(databaseFile);
  return createFakeServices({ sqlite, files, clock, encodeImage: encodeImageWithSharp });
}

/** Launches the app without screens, with its files in a temporary directory. */
export async function createDiskRuntime(databaseFile?: Uint8Array): Promise<DiskRuntime> {
  const services = await createNodeServices(createDiskFileService(), { databaseFile });
  const runtime = createFakeRuntime(services);
  await runtime.start();
  return { ...runtime, services };
}
