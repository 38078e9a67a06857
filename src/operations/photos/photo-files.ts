import { listPhotoIdsWithoutRow } from '@/database/photos';
import { toAppError } from '@/domain/app-error';
import { PHOTO_JPEG_OPTIONS } from '@/domain/photo';
import type { ImageSize } from '@/services/photos';
import { storedFindDraft } from '@/state/find-store';

import type { AppContext } from '../context';
import { getPhotoDirectoryUri, getPhotoUri } from '../storage';

/** Fixes and the screens' queries run between two of these queries. */
const IDS_PER_QUERY = 1000;

/** Writes any image to the cache as a resized JPEG. Throws `find.unreadableImage`. */
export async function encodePhoto(
  { services }: AppContext,
  sourceUri: string,
): Promise<ImageSize & { uri: string }> {
  try {
    return await services.photos.encodeJpeg(sourceUri, PHOTO_JPEG_OPTIONS);
  } catch (error) {
    throw toAppError(error, 'find.unreadableImage');
  }
}

/**
 * Makes the complete JPEG at `sourceUri` the file of `photoId`, with one atomic rename. The content
 * of a photo id never changes, so an existing file is kept. Call it from the task of the find
 * store's queue that also writes the photo's row, or the orphan check may delete the file.
 */
export async function movePhotoFile(
  context: AppContext,
  sourceUri: string,
  photoId: string,
): Promise<void> {
  const { files } = context.services;
  const photoUri = getPhotoUri(context, photoId);
  if ((await files.getFileSize(photoUri)) !== null) return;
  await files.createDirectory(getPhotoDirectoryUri(context));
  await files.moveFile(sourceUri, photoUri);
}

/** Stores any image as the resized JPEG of `photoId`. Write the photo's row afterwards. */
export async function storePhotoFile(
  context: AppContext,
  sourceUri: string,
  photoId: string,
): Promise<ImageSize> {
  const { uri, width, height } = await encodePhoto(context, sourceUri);
  await movePhotoFile(context, uri, photoId);
  return { width, height };
}

/** Deletes the files of photos whose rows are gone. It never rejects and spares gallery copies. */
export async function deletePhotoFiles(
  context: AppContext,
  photoIds: readonly string[],
): Promise<void> {
  // A file that cannot be deleted now is an orphan, which the next launch deletes.
  await Promise.allSettled(
    photoIds.map((photoId) => context.services.files.deleteFile(getPhotoUri(context, photoId))),
  );
}

/** Deletes the files of those of `photoIds` that neither a row nor the draft refers to. */
export function deleteUnreferencedPhotoFiles(
  context: AppContext,
  photoIds: readonly string[],
): Promise<void> {
  const { services, database, stores } = context;
  return stores.find.enqueueTask(async () => {
    // The two differ after a failed write of the stored draft.
    const drafts = [stores.find.draft$.peek(), storedFindDraft.read(services.keyValueStore)];
    const draftPhotos = drafts.flatMap((draft) => draft?.addedPhotos ?? []);
    for (let start = 0; start < photoIds.length; start += IDS_PER_QUERY) {
      const idsWithoutRow = await database.read((connection) =>
        listPhotoIdsWithoutRow(connection, photoIds.slice(start, start + IDS_PER_QUERY)),
      );
      await deletePhotoFiles(
        context,
        idsWithoutRow.filter((photoId) => !draftPhotos.some(({ id }) => id === photoId)),
      );
    }
  });
}

/**
 * Deletes every photo file that neither a row nor the draft refers to. It never rejects, since the
 * next launch tries again.
 */
export async function deleteOrphanPhotos(context: AppContext): Promise<void> {
  try {
    const fileNames = await context.services.files.listDirectory(getPhotoDirectoryUri(context));
    const photoIds = fileNames.map((fileName) => fileName.slice(0, fileName.lastIndexOf('.')));
    await deleteUnreferencedPhotoFiles(context, photoIds);
  } catch {
    // An orphan costs only disk space.
  }
}
