import { getFind, getLastTransectFind } from '@/database/finds';
import { AppError } from '@/domain/app-error';
import type { FindDraft } from '@/domain/find-draft';
import {
  FORM_FIELD_NAMES,
  createFindFormValues,
  toFindFormValues,
  type FindFormValues,
} from '@/domain/find-form';
import { getFixPosition } from '@/domain/find-position';
import type { SqlConnection } from '@/services/database';
import { storedFindDraft } from '@/state/find-store';

import type { AppContext } from '../context';
import { deleteUnreferencedPhotoFiles } from '../photos/photo-files';

interface NewDraftRequest {
  transectId: string | null;
  prefill?: unknown;
}

/** A find to edit or continue, or a new one. */
export type DraftRequest = { findId: string } | NewDraftRequest;

export interface OpenedDraft {
  draft: FindDraft;
  /**
   * - `created`: a new draft for the request.
   * - `continued`: the requested find already had this draft.
   * - `conflict`: another find's changed draft, which the user must save or discard first.
   */
  origin: 'created' | 'continued' | 'conflict';
}

/** Returns the draft if it belongs to `findId`. */
export function getDraft({ stores }: AppContext, findId: string): FindDraft | null {
  const draft = stores.find.draft$.peek();
  return draft?.findId === findId ? draft : null;
}

/** If the stored copy cannot be written, the form goes on from memory until the next change. */
export function setDraft({ stores, services }: AppContext, draft: FindDraft | null): void {
  const { draft$, hasDraftWriteFailed$ } = stores.find;
  draft$.set(draft);
  if (draft) hasDraftWriteFailed$.set(!storedFindDraft.write(services.keyValueStore, draft));
  else storedFindDraft.remove(services.keyValueStore);
}

/** Applies the changes to the draft of `findId`. Does nothing once that draft is closed. */
export function updateDraft(
  context: AppContext,
  findId: string,
  getChanges: (draft: FindDraft) => Partial<FindDraft>,
): void {
  const draft = getDraft(context, findId);
  if (draft) setDraft(context, { ...draft, ...getChanges(draft) });
}

export function setDraftValues(context: AppContext, findId: string, values: FindFormValues): void {
  updateDraft(context, findId, (draft) => ({
    values: { ...values },
    isChanged:
      draft.isChanged || FORM_FIELD_NAMES.some((name) => values[name] !== draft.values[name]),
  }));
}

/** Opens the draft that `request` names. A changed draft of another find is never replaced. */
export function openDraft(context: AppContext, request: DraftRequest): Promise<OpenedDraft> {
  const { draft$ } = context.stores.find;
  const requestedDraft = 'findId' in request ? getDraft(context, request.findId) : null;
  if (requestedDraft) return Promise.resolve({ draft: requestedDraft, origin: 'continued' });
  return context.database.read(async (connection) => {
    const currentDraft = draft$.peek();
    if (currentDraft?.isChanged) return { draft: currentDraft, origin: 'conflict' };
    const draft =
      'findId' in request
        ? await createEditDraft(connection, request.findId)
        : await createNewDraft(context, connection, request);
    setDraft(context, draft);
    return { draft, origin: 'created' };
  });
}

async function createNewDraft(
  { services }: AppContext,
  connection: SqlConnection,
  { transectId, prefill }: NewDraftRequest,
): Promise<FindDraft> {
  const previousFind = transectId ? await getLastTransectFind(connection, transectId) : null;
  const values = createFindFormValues(previousFind, prefill);
  return {
    findId: services.generateId(),
    transectId,
    isNew: true,
    // A prefilled species stands for an animal that the user has already counted.
    isChanged: values.speciesId !== '',
    values,
    position: null,
    observedAt: null,
    addedPhotos: [],
    removedPhotoIds: [],
  };
}

async function createEditDraft(connection: SqlConnection, findId: string): Promise<FindDraft> {
  const find = await getFind(connection, findId);
  if (!find) throw new AppError('common.recordNotFound', { table: 'finds', id: findId });
  return {
    findId,
    transectId: find.transectId,
    isNew: false,
    isChanged: false,
    values: toFindFormValues(find),
    position: { ...getFixPosition(find), lastKnownAgeMs: null },
    observedAt: find.observedAt,
    addedPhotos: [],
    removedPhotoIds: [],
  };
}

/** Removes a photo from the form. A saved photo keeps its row and file until the find is saved. */
export async function removeDraftPhoto(
  context: AppContext,
  findId: string,
  photoId: string,
): Promise<void> {
  updateDraft(context, findId, ({ addedPhotos, removedPhotoIds }) => ({
    isChanged: true,
    addedPhotos: addedPhotos.filter(({ id }) => id !== photoId),
    removedPhotoIds: [...removedPhotoIds, photoId],
  }));
  await deleteUnreferencedPhotoFiles(context, [photoId]);
}

/** Closes the draft of `findId` at once, then deletes the files of the photos that it added. */
export async function discardDraft(context: AppContext, findId: string): Promise<void> {
  const draft = getDraft(context, findId);
  if (!draft) return;
  setDraft(context, null);
  await deleteUnreferencedPhotoFiles(
    context,
    draft.addedPhotos.map(({ id }) => id),
  );
}
