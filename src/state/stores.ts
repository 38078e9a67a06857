import { observable, type Observable } from '@legendapp/state';

import type { Settings } from '@/domain/settings';

import { createFindStore, type FindStore } from './find-store';
import { createRecordingStore, type RecordingStore } from './recording-store';

/** What the screens need now. SQLite is the source of truth. */
export interface Stores {
  settings$: Observable<Settings>;
  /** Increments when records other than track points change, which reloads the screens' queries. */
  recordRevision$: Observable<number>;
  recording: RecordingStore;
  find: FindStore;
}

export function createStores(settings: Settings): Stores {
  return {
    settings$: observable(settings),
    recordRevision$: observable(0),
    recording: createRecordingStore(),
    find: createFindStore(),
  };
}
