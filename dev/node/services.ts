import initSqlJs from 'sql.js';

import type { FakeClock } from '../fakes/clock';
import type { FakeFileService } from '../fakes/files';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { encodeImageWithSharp } from './sharp-image-encoder';

/** Returns a fake phone with an empty in-memory database. */
export async function createNodeServices<Files extends FakeFileService>(
  files: Files,
  clock?: FakeClock,
): Promise<FakeServices<Files>> {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return createFakeServices({ sqlite, files, clock, encodeImage: encodeImageWithSharp });
}
