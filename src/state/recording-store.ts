import { observable, type Observable } from '@legendapp/state';

import type { Fix } from '@/domain/fix';
import type { Transect } from '@/domain/transect';

export interface RecordingStore {
  openTransect$: Observable<Transect | null>;
  /** The newest valid fix, before the track filter. */
  liveFix$: Observable<Fix | null>;
}

export function createRecordingStore(): RecordingStore {
  return {
    openTransect$: observable<Transect | null>(null),
    liveFix$: observable<Fix | null>(null),
  };
}
