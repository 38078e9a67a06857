import { getFind } from '@/database/finds';
import type { FindDraft } from '@/domain/find-draft';
import { storedFindDraft } from '@/state/find-store';

import type { AppContext } from '../context';
import { addPendingPhotos, pendingPhotoFindId } from '../photos/add-photos';
import { setDraft } from './draft';

/**
 * The launch step for finds: loads the draft that a kill left, and starts adding the images of a
 * camera or picker that was open. It does not wait for those.
 */
export async function restoreFindDraft(context: AppContext): Promise<void> {
  const { keyValueStore } = context.services;
  const photoFindId = pendingPhotoFindId.read(keyValueStore);
  const draft = context.stores.find.draft$.peek() ?? storedFindDraft.read(keyValueStore);
  // An unchanged draft is not worth reopening: its position and time would only be stale.
  const hasContent = draft !== null && (draft.isChanged || draft.findId === photoFindId);
  // Set before any await: Android can recreate the screens while a batch still adds to the draft.
  setDraft(context, hasContent ? draft : null);
  if (hasContent && (await isAlreadySaved(context, draft))) setDraft(context, null);
  if (photoFindId) void addPendingPhotos(context, photoFindId);
}

/** True after a kill between the commit of a new find and the closing of its draft. */
async function isAlreadySaved({ database }: AppContext, draft: FindDraft): Promise<boolean> {
  if (!draft.isNew) return false;
  return (await database.read((connection) => getFind(connection, draft.findId))) !== null;
}
