import { AppError } from '@/domain/app-error';
import { getPhotoPath, PHOTO_DIRECTORY_PATH } from '@/domain/photo';
import type { FileWriter } from '@/services/files';

import type { AppContext } from './context';

/** Left free for the database, so that a large file never stops a recording. */
const RESERVED_BYTES = 50_000_000;

export function getPhotoDirectoryUri({ services }: AppContext): string {
  return services.files.documentDirectoryUri + PHOTO_DIRECTORY_PATH;
}

export function getPhotoUri({ services }: AppContext, photoId: string): string {
  return services.files.documentDirectoryUri + getPhotoPath(photoId);
}

function getTemporaryRootUri({ services }: AppContext): string {
  return `${services.files.cacheDirectoryUri}transfers/`;
}

/** Creates an empty directory that lasts until the next launch at the latest. Returns its URI. */
export async function createTemporaryDirectory(context: AppContext): Promise<string> {
  const uri = `${getTemporaryRootUri(context)}${context.services.generateId()}/`;
  await context.services.files.createDirectory(uri);
  return uri;
}

/** Runs at launch only, since a receiving app may read a shared file long after the sheet closes. */
export function deleteTemporaryDirectories(context: AppContext): Promise<void> {
  return discardTemporaryDirectory(context, getTemporaryRootUri(context));
}

export async function requireFreeSpace(
  { services }: AppContext,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await services.files.getAvailableBytes();
  if (availableBytes < requiredBytes + RESERVED_BYTES) {
    throw new AppError('common.storageFull', { requiredBytes, availableBytes });
  }
}

/** Runs `work` in a new temporary directory, which is deleted if `work` fails or is cancelled. */
export async function fillTemporaryDirectory<Result>(
  context: AppContext,
  work: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = await createTemporaryDirectory(context);
  try {
    return await work(directoryUri);
  } catch (error) {
    await discardTemporaryDirectory(context, directoryUri);
    throw error;
  }
}

/** Never rejects: a directory that cannot be deleted now is deleted at the next launch. */
export async function discardTemporaryDirectory(
  { services }: AppContext,
  uri: string,
): Promise<void> {
  await services.files.deleteDirectory(uri).catch(() => undefined);
}

/** Creates the file at `uri`, lets `work` write it, and closes it whether or not `work` fails. */
export async function streamToFile(
  { services }: AppContext,
  uri: string,
  work: (writer: FileWriter) => Promise<void> | void,
): Promise<void> {
  const writer = await services.files.openWriter(uri);
  try {
    await work(writer);
  } finally {
    writer.close();
  }
}

export function writeFile(context: AppContext, uri: string, bytes: Uint8Array): Promise<void> {
  return streamToFile(context, uri, (writer) => writer.write(bytes));
}
