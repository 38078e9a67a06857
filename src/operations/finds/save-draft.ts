import { getFind, insertFinds, updateFind } from '@/database/finds';
import { deletePhotoRows, insertPhotos, listFindPhotos } from '@/database/photos';
import { getTransect } from '@/database/transects';
import { AppError } from '@/domain/app-error';
import { findSchema, type Find } from '@/domain/find';
import { listUnsavedPhotos, type FindDraft } from '@/domain/find-draft';
import { findFormSchema } from '@/domain/find-form';
import { getFixPosition } from '@/domain/find-position';
import { isInFuture, toEpochMs, type Timestamp } from '@/domain/timestamp';
import type { SqlConnection } from '@/services/database';

import { getLocalTimestamp, writeRecords, type AppContext } from '../context';
import { deletePhotoFiles } from '../photos/photo-files';
import { getDraft, setDraft } from './draft';

/**
 * Writes the draft of `findId` and its photos in one transaction, after any photo that is still
 * being processed, and closes it. After a failure the draft is intact. Returns false, having done
 * nothing, if the draft is already closed.
 */
export function saveDraft(context: AppContext, findId: string): Promise<boolean> {
  return context.stores.find.enqueueTask(async () => {
    const draft = getDraft(context, findId);
    if (!draft) return false;
    await writeRecords(context, async (connection) => {
      await writeFind(connection, draft, getLocalTimestamp(context));
      await writePhotos(connection, draft);
    });
    if (getDraft(context, findId)) setDraft(context, null);
    context.services.haptics.play('success');
    await deletePhotoFiles(context, draft.removedPhotoIds);
    return true;
  });
}

async function writeFind(
  connection: SqlConnection,
  draft: FindDraft,
  now: Timestamp,
): Promise<void> {
  const { findId, transectId, position, observedAt, values } = draft;
  if (!position || !observedAt) throw new AppError('find.noPosition');
  const changes = { ...findFormSchema.parse(values), ...getFixPosition(position), updatedAt: now };

  const savedFind = await getFind(connection, findId);
  if (savedFind) return updateFind(connection, findSchema.parse({ ...savedFind, ...changes }));

  if (isInFuture(toEpochMs(observedAt), toEpochMs(now))) throw new AppError('find.futureDate');
  // A draft outlives its transect, and then becomes an incidental find.
  const transect = transectId ? await getTransect(connection, transectId) : null;
  const find: Find = {
    ...changes,
    id: findId,
    transectId: transect?.id ?? null,
    observedAt,
    createdAt: now,
  };
  return insertFinds(connection, [findSchema.parse(find)]);
}

async function writePhotos(connection: SqlConnection, draft: FindDraft): Promise<void> {
  await deletePhotoRows(connection, draft.removedPhotoIds);
  const savedPhotos = await listFindPhotos(connection, [draft.findId]);
  await insertPhotos(connection, listUnsavedPhotos(draft, savedPhotos));
}
