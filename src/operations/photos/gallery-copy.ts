import { z } from 'zod';

import { defineStoredValue } from '@/state/stored-value';

import type { AppContext } from '../context';
import { getPhotoUri } from '../storage';
import { reportPhotoIssue } from './photo-batch';
import type { PhotoTarget } from './photo-target';

const galleryNoticeShown = defineStoredValue('galleryNoticeShown', z.boolean());

/** Returns a function that copies one photo of a batch to the gallery, and never rejects. */
export function createGalleryCopier(
  context: AppContext,
  target: PhotoTarget,
): (photoId: string) => Promise<void> {
  // Requested once, so that a batch of 20 photos cannot show 20 permission dialogs.
  let permission: Promise<boolean> | undefined;
  return async (photoId) => {
    if (!context.stores.settings$.peek().copyToGallery) return;
    try {
      permission ??= requestGalleryPermission(context);
      if (!(await permission)) return;
      const assetId = await context.services.photos.copyToGallery(getPhotoUri(context, photoId));
      await target.setGalleryAssetId(photoId, assetId);
    } catch {
      reportPhotoIssue(context, 'galleryCopyFailed');
    }
  };
}

async function requestGalleryPermission(context: AppContext): Promise<boolean> {
  const { photos, keyValueStore } = context.services;
  const isGranted = await photos.requestGalleryPermission();
  if (!isGranted && !galleryNoticeShown.read(keyValueStore)) {
    galleryNoticeShown.write(keyValueStore, true);
    reportPhotoIssue(context, 'galleryDenied');
  }
  return isGranted;
}
