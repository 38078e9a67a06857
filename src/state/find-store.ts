import { observable, type Observable } from '@legendapp/state';

import { findDraftSchema, type FindDraft } from '@/domain/find-draft';
import { createTaskQueue, type EnqueueTask } from '@/domain/task-queue';

import { defineStoredValue } from './stored-value';

/** The record of the draft, which outlives the process. */
export const storedFindDraft = defineStoredValue('findDraft', findDraftSchema);

export interface FindStore {
  /** A copy of `storedFindDraft` for the screens. */
  draft$: Observable<FindDraft | null>;
  /** Serializes adding photos, saving and discarding, so that none sees another half done. */
  enqueueTask: EnqueueTask;
}

export function createFindStore(): FindStore {
  return {
    draft$: observable<FindDraft | null>(null),
    enqueueTask: createTaskQueue(),
  };
}
