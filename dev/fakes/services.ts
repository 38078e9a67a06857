import type { Database } from 'sql.js';
import { v4 as generateId } from 'uuid';

import { createAppRuntime, type AppRuntime } from '@/runtime';
import type { Services } from '@/services';

import { createFakeClock, type FakeClock } from './clock';
import { createFakeDocumentService, type FakeDocumentService } from './documents';
import type { FakeFileService } from './files';
import { createFakeLocationService, type FakeLocationService } from './location';
import { createFakePhotoService, type EncodeImage, type FakePhotoService } from './photos';
import { createSqlJsDatabaseService } from './sql-js-database';
import {
  createFakeHaptics,
  createFakeSystemService,
  createMemoryKeyValueStore,
  type FakeHaptics,
  type FakeSystemService,
} from './system';

/** A whole fake phone. Its state outlives the runtimes that are launched on it. */
export interface FakeServices<Files extends FakeFileService = FakeFileService> extends Services {
  sqlite: Database;
  files: Files;
  location: FakeLocationService;
  photos: FakePhotoService;
  documents: FakeDocumentService;
  clock: FakeClock;
  haptics: FakeHaptics;
  system: FakeSystemService;
}

/** The parts that differ between the browser, tests and the command line. */
interface FakeServiceOptions<Files> {
  sqlite: Database;
  files: Files;
  encodeImage: EncodeImage;
  clock?: FakeClock;
}

export function createFakeServices<Files extends FakeFileService>({
  sqlite,
  files,
  encodeImage,
  clock = createFakeClock(),
}: FakeServiceOptions<Files>): FakeServices<Files> {
  return {
    sqlite,
    files,
    clock,
    database: createSqlJsDatabaseService(sqlite),
    keyValueStore: createMemoryKeyValueStore(),
    location: createFakeLocationService(clock),
    photos: createFakePhotoService(files, encodeImage),
    documents: createFakeDocumentService(files),
    haptics: createFakeHaptics(),
    system: createFakeSystemService(),
    generateId,
    TileMapView: null,
  };
}

/** Does what the phone's entry does: creates the runtime and defines the location task. */
export function createFakeRuntime(services: FakeServices): AppRuntime {
  const runtime = createAppRuntime(services);
  services.location.taskHandler = (fixes) => runtime.handleFixes(fixes);
  return runtime;
}
