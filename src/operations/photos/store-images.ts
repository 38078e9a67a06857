import { toAppError, type ErrorCode } from '@/domain/app-error';
import { getPhotoPath, MAX_PHOTOS_PER_FIND, parseExifDateTime } from '@/domain/photo';
import type { SourceImage } from '@/services/photos';
import type { PhotoIssue } from '@/state/find-store';

import { getLocalTimestamp, type AppContext } from '../context';
import { createGalleryCopier } from './gallery-copy';
import { reportPhotoIssue, updatePhotoBatch } from './photo-batch';
import { deletePhotoFiles, storePhotoFile } from './photo-files';
import { getPhotoTarget, type PhotoTarget } from './photo-target';

const ISSUES_BY_ERROR_CODE: Partial<Record<ErrorCode, PhotoIssue>> = {
  'find.unreadableImage': 'unreadable',
  'common.storageFull': 'storageFull',
};

/**
 * Makes each image a photo of `findId`. A bitmap decodes at full size, so they go one at a time.
 * A failure is reported as an issue of the running batch, and stops no other image.
 */
export function storeImages(
  context: AppContext,
  findId: string,
  images: readonly SourceImage[],
): Promise<void> {
  updatePhotoBatch(context, { imageCount: images.length });
  const target = getPhotoTarget(context, findId);
  const copyToGallery = createGalleryCopier(context, target);
  return context.stores.find.enqueueTask(async () => {
    for (const [index, image] of images.entries()) {
      const photoId = target.isOpen() ? await storeImage(context, target, image) : null;
      if (photoId) await copyToGallery(photoId);
      updatePhotoBatch(context, { completedCount: index + 1 });
    }
    await deleteSourceFiles(context, images);
  });
}

/** Returns the new photo's id, or null after reporting why there is none. */
async function storeImage(
  context: AppContext,
  target: PhotoTarget,
  { uri, exifDateTime }: SourceImage,
): Promise<string | null> {
  const { clock, generateId } = context.services;
  const id = generateId();
  try {
    if ((await target.countPhotos()) >= MAX_PHOTOS_PER_FIND) {
      reportPhotoIssue(context, 'limitReached');
      return null;
    }
    const size = await storePhotoFile(context, uri, id);
    const exifTime = exifDateTime && parseExifDateTime(exifDateTime, clock.getUtcOffsetMinutes);
    await target.addPhoto({
      id,
      findId: target.findId,
      fileUri: getPhotoPath(id),
      galleryAssetId: null,
      ...size,
      takenAt: exifTime || getLocalTimestamp(context),
    });
    return id;
  } catch (error) {
    reportPhotoIssue(context, ISSUES_BY_ERROR_CODE[toAppError(error).code] ?? 'notStored');
    await deletePhotoFiles(context, [id]);
    return null;
  }
}

/** Deletes the full-size copies that the camera and the picker leave in the app's cache. */
async function deleteSourceFiles(
  { services: { files } }: AppContext,
  images: readonly SourceImage[],
): Promise<void> {
  const cachedImages = images.filter(({ uri }) => uri.startsWith(files.cacheDirectoryUri));
  await Promise.allSettled(cachedImages.map(({ uri }) => files.deleteFile(uri)));
}
