import { observable, ObservableHint, type Observable, type OpaqueObject } from '@legendapp/state';

import type { ErrorCode } from '@/domain/app-error';
import type { Fix } from '@/domain/fix';
import { EMPTY_LIVE_ROUTE, type LiveRoute } from '@/domain/live-route';
import type { LocationAccess } from '@/domain/location-access';
import { createTaskQueue, type EnqueueTask } from '@/domain/task-queue';
import type { Transect } from '@/domain/transect';

/** What the recorder keeps between fixes. No screen shows it. */
interface RecorderState {
  /** Orders fixes, status changes and the store updates that follow them. */
  enqueueTask: EnqueueTask;
  /** Fixes that are not written yet, oldest first. They stay here after a failed write. */
  pendingFixes: Fix[];
  /** See `TrackState`. */
  outliers: readonly Fix[];
  /** The clock's time at the last write of this process, against which a change is detected. */
  lastWriteMs: number | null;
}

interface ReceiverState {
  /** Orders calls to the location service. They can wait for the foreground, which fixes must not. */
  enqueueTask: EnqueueTask;
  watcherCount: number;
  stopWatching: (() => void) | null;
}

export interface RecordingStore {
  openTransect$: Observable<Transect | null>;
  /** Opaque, so that a change is not compared vertex by vertex. */
  liveRoute$: Observable<OpaqueObject<LiveRoute>>;
  /** The newest valid fix, before the track filter. */
  liveFix$: Observable<Fix | null>;
  /** Time without track points that the user has not yet classified as pause or effort. */
  interruptionMs$: Observable<number>;
  /** Null before the first check. */
  locationAccess$: Observable<LocationAccess | null>;
  /** Why the last fixes were not written. */
  writeErrorCode$: Observable<ErrorCode | null>;
  hasLocationTaskFailed$: Observable<boolean>;
  /** False in the background and in a headless start, where fixes update no observable. */
  isForeground$: Observable<boolean>;
  recorder: RecorderState;
  receiver: ReceiverState;
}

export function createRecordingStore(): RecordingStore {
  return {
    openTransect$: observable<Transect | null>(null),
    liveRoute$: observable(ObservableHint.opaque({ ...EMPTY_LIVE_ROUTE })),
    liveFix$: observable<Fix | null>(null),
    interruptionMs$: observable(0),
    locationAccess$: observable<LocationAccess | null>(null),
    writeErrorCode$: observable<ErrorCode | null>(null),
    hasLocationTaskFailed$: observable(false),
    isForeground$: observable(false),
    recorder: { enqueueTask: createTaskQueue(), pendingFixes: [], outliers: [], lastWriteMs: null },
    receiver: { enqueueTask: createTaskQueue(), watcherCount: 0, stopWatching: null },
  };
}
