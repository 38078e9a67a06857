import { AppError } from '@/domain/app-error';
import { BYTES_PER_MB } from '@/domain/file-limits';
import type { TaskMonitor } from '@/domain/task-monitor';
import type { ImageSize } from '@/services/photos';

import type { AppContext } from '../context';
import { encodePhoto } from '../photos/photo-files';
import { writeFile } from '../storage';
import type { PlannedPhoto } from './plan-import';

/** Above any photo that the app encodes. Twenty of these fit in half a volume, beside a track. */
const MAX_OWN_PHOTO_BYTES = 4.5 * BYTES_PER_MB;

/** A complete JPEG in the staging directory. */
export interface StagedPhoto extends ImageSize {
  uri: string;
}

/** Returns the staged file of each photo by its id. A damaged or unreadable image has none. */
export async function stagePhotos(
  context: AppContext,
  photos: readonly PlannedPhoto[],
  directoryUri: string,
  monitor: TaskMonitor,
): Promise<Map<string, StagedPhoto>> {
  const stagedPhotos = new Map<string, StagedPhoto>();
  for (const [index, photo] of photos.entries()) {
    await monitor.reachCheckpoint(index / photos.length);
    try {
      const uri = `${directoryUri}${index}.jpg`;
      stagedPhotos.set(photo.id, { uri, ...(await stagePhoto(context, photo, uri, monitor)) });
    } catch (error) {
      if (!isUnreadablePhotoError(error)) throw error;
    }
  }
  return stagedPhotos;
}

async function stagePhoto(
  context: AppContext,
  { entry, size }: PlannedPhoto,
  uri: string,
  monitor: TaskMonitor,
): Promise<ImageSize> {
  await writeFile(context, uri, await entry.readBytes(monitor));
  // The app's own photos are already resized, and encoding them again would lose quality.
  if (size && entry.sizeBytes <= MAX_OWN_PHOTO_BYTES) return size;

  const { files } = context.services;
  const { uri: encodedUri, width, height } = await encodePhoto(context, uri);
  await files.deleteFile(uri);
  await files.moveFile(encodedUri, uri);
  return { width, height };
}

function isUnreadablePhotoError(error: unknown): boolean {
  return (
    error instanceof AppError &&
    (error.code === 'transfer.damagedArchive' || error.code === 'find.unreadableImage')
  );
}
