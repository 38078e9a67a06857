import { z } from 'zod';

import {
  createTimestamp,
  isTimestamp,
  MS_PER_MINUTE,
  timestampSchema,
  toEpochMs,
  type Timestamp,
} from './timestamp';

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

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** Returns a photo's path within the document directory, and within a KMZ or a backup. */
export function getPhotoPath(photoId: string): string {
  return PHOTO_DIRECTORY_PATH + getPhotoFileName(photoId);
}

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;

/**
 * Converts an EXIF time, which is local and has no offset, using the offset in force at that time.
 * Returns null for a value that is not a date, such as an unset camera's "0000:00:00 00:00:00".
 */
export function parseExifDateTime(
  exifDateTime: string,
  getUtcOffsetMinutes: (epochMs: number) => number,
): Timestamp | null {
  const [, year, month, day, time] = EXIF_DATE_TIME_PATTERN.exec(exifDateTime) ?? [];
  const timeAsUtc = `${year}-${month}-${day}T${time}.000+00:00`;
  if (!isTimestamp(timeAsUtc)) return null;
  const localMs = toEpochMs(timeAsUtc);
  const offsetMinutes = getUtcOffsetMinutes(localMs - getUtcOffsetMinutes(localMs) * MS_PER_MINUTE);
  return createTimestamp(localMs - offsetMinutes * MS_PER_MINUTE, offsetMinutes);
}
