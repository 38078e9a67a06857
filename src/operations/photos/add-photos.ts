import { z } from 'zod';

import { MAX_PHOTOS_PER_FIND } from '@/domain/photo';
import type { SourceImage } from '@/services/photos';
import { defineStoredValue } from '@/state/stored-value';

import type { AppContext } from '../context';
import { reportPhotoIssue, startPhotoBatch, updatePhotoBatch } from './photo-batch';
import { getPhotoTarget } from './photo-target';
import { storeImages } from './store-images';

export type PhotoSource = 'camera' | 'picker';

/** The find for which the camera or the picker is open. Android may destroy the app meanwhile. */
export const pendingPhotoFindId = defineStoredValue('pendingPhotoFindId', z.guid());

/**
 * Adds photos from `source` to the draft of `findId`, or to the saved find if it has no draft.
 * It never rejects: progress and issues go to `photoBatch$`. During a batch it does nothing.
 */
export async function addPhotos(
  context: AppContext,
  findId: string,
  source: PhotoSource,
): Promise<void> {
  if (context.stores.find.photoBatch$.peek()?.isRunning) return;
  await runPhotoBatch(context, findId, () => requestImages(context, findId, source));
}

/** Adds the images of a capture or pick during which Android destroyed the app. Never rejects. */
export function addPendingPhotos(context: AppContext, findId: string): Promise<void> {
  return runPhotoBatch(context, findId, () => context.services.photos.takePendingImages());
}

async function runPhotoBatch(
  context: AppContext,
  findId: string,
  getImages: () => Promise<SourceImage[]>,
): Promise<void> {
  const { keyValueStore } = context.services;
  startPhotoBatch(context, findId);
  try {
    pendingPhotoFindId.write(keyValueStore, findId);
    await storeImages(context, findId, await getImages());
  } catch {
    reportPhotoIssue(context, 'sourceUnavailable');
  } finally {
    updatePhotoBatch(context, { isRunning: false });
    pendingPhotoFindId.remove(keyValueStore);
  }
}

async function requestImages(
  context: AppContext,
  findId: string,
  source: PhotoSource,
): Promise<SourceImage[]> {
  const { photos } = context.services;
  const freeCount = MAX_PHOTOS_PER_FIND - (await getPhotoTarget(context, findId).countPhotos());
  if (freeCount < 1) {
    reportPhotoIssue(context, 'limitReached');
    return [];
  }
  if (source === 'picker') return photos.pickImages(freeCount);
  if (!(await photos.requestCameraPermission())) {
    reportPhotoIssue(context, 'cameraDenied');
    return [];
  }
  const image = await photos.captureImage();
  return image ? [image] : [];
}
