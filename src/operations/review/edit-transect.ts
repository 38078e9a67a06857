import { listTransectPhotoIds } from '@/database/transect-summaries';
import { deleteTransectRow, updateTransect } from '@/database/transects';
import type { TransectDetails } from '@/domain/transect-form';

import { getLocalTimestamp, writeRecords, type AppContext } from '../context';
import { deletePhotoFiles } from '../photos/photo-files';
import { syncRecording } from '../recording/sync-recording';

export async function editTransect(
  context: AppContext,
  transectId: string,
  details: TransectDetails,
): Promise<void> {
  await writeRecords(context, (connection) =>
    updateTransect(connection, transectId, { ...details, updatedAt: getLocalTimestamp(context) }),
  );
  await syncRecording(context);
}

/** Deletes a transect with its points, finds and stored photos. If it is recording, that stops. */
export async function deleteTransect(context: AppContext, transectId: string): Promise<void> {
  const photoIds = await writeRecords(context, async (connection) => {
    const ids = await listTransectPhotoIds(connection, transectId);
    await deleteTransectRow(connection, transectId);
    return ids;
  });
  await syncRecording(context);
  await deletePhotoFiles(context, photoIds);
}
