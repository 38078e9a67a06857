import { deletePhotoRows } from '@/database/photos';

import { writeRecords, type AppContext } from '../context';
import { deletePhotoFiles } from './photo-files';

/** Deletes a saved photo. Its row goes first, so that no row ever lacks its file. */
export async function deletePhoto(context: AppContext, photoId: string): Promise<void> {
  await writeRecords(context, (connection) => deletePhotoRows(connection, [photoId]));
  await deletePhotoFiles(context, [photoId]);
}
