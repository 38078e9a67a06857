import { deleteFindRow } from '@/database/finds';
import { listFindPhotos } from '@/database/photos';

import { writeRecords, type AppContext } from '../context';
import { deletePhotoFiles } from '../photos/photo-files';

/** Deletes a find and its stored photos. Rows go first, so that none ever lacks its file. */
export async function deleteFind(context: AppContext, findId: string): Promise<void> {
  const photoIds = await writeRecords(context, async (connection) => {
    const photos = await listFindPhotos(connection, [findId]);
    await deleteFindRow(connection, findId);
    return photos.map(({ id }) => id);
  });
  await deletePhotoFiles(context, photoIds);
}
