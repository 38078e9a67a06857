import { z } from 'zod';

import { timestampSchema } from './timestamp';

export const MAX_PHOTOS_PER_FIND = 20;
export const PHOTO_JPEG_OPTIONS = { maxEdgePx: 2048, quality: 0.8 };
export const PHOTO_DIRECTORY_PATH = 'photos/';

/** The one declaration of a photo's fields. */
export const photoSchema = z.object({
  id: z.guid(),
  findId: z.guid(),
  /** Always `getPhotoPath(id)`. Relative, because iOS moves the document directory on updates. */
  fileUri: z.string(),
  galleryAssetId: z.string().nullable(),
  width: z.int().min(1),
  height: z.int().min(1),
  takenAt: timestampSchema,
});

export type Photo = z.infer<typeof photoSchema>;

export const PHOTO_FIELD_NAMES = photoSchema.keyof().options;

/** Returns a photo's path within the document directory, and within a KMZ or a backup. */
export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY_PATH}${photoId}.jpg`;
}
