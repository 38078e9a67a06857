import { observable, type Observable } from '@legendapp/state';

import { findDraftSchema, type FindDraft } from '@/domain/find-draft';
import { createTaskQueue, type EnqueueTask } from '@/domain/task-queue';

import { defineStoredValue } from './stored-value';

/** A copy of the draft that outlives the process. */
export const storedFindDraft = defineStoredValue('findDraft', findDraftSchema);

/** Why a photo was not added, or not copied to the gallery. */
export type PhotoIssue =
  | 'cameraDenied'
  | 'sourceUnavailable'
  | 'limitReached'
  | 'unreadable'
  | 'storageFull'
  | 'notStored'
  | 'galleryDenied'
  | 'galleryCopyFailed';

/** The progress and the outcome of one use of the camera or the picker. */
export interface PhotoBatch {
  findId: string;
  isRunning: boolean;
  /** Zero while the camera or the picker is open. */
  imageCount: number;
  completedCount: number;
  /** One entry per occurrence. */
  issues: PhotoIssue[];
}

export interface FindStore {
  draft$: Observable<FindDraft | null>;
  /** True while the draft's last change exists only in memory. */
  hasDraftWriteFailed$: Observable<boolean>;
  photoBatch$: Observable<PhotoBatch | null>;
  /**
   * Serializes saving the draft with everything that adds photo files or deletes unreferenced ones,
   * so that none sees another half done. Enter it before the database's queue, never from within.
   */
  enqueueTask: EnqueueTask;
}

export function createFindStore(): FindStore {
  return {
    draft$: observable<FindDraft | null>(null),
    hasDraftWriteFailed$: observable(false),
    photoBatch$: observable<PhotoBatch | null>(null),
    enqueueTask: createTaskQueue(),
  };
}
