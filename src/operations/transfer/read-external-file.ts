import { AppError, toAppError } from '@/domain/app-error';
import { BYTES_PER_MB, MAX_FILE_BYTES } from '@/domain/file-limits';
import type { ExternalFile } from '@/services/files';

import type { AppContext } from '../context';
import { createTemporaryDirectory, discardTemporaryDirectory, requireFreeSpace } from '../storage';

export function requireReadableSize({ name, sizeBytes }: ExternalFile): void {
  if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
    throw new AppError('transfer.fileTooLarge', {
      fileName: name,
      limitMb: MAX_FILE_BYTES / BYTES_PER_MB,
    });
  }
}

/** Returns the content of a picked or incoming file. A file over the size limit is never loaded. */
export async function readExternalFile(
  context: AppContext,
  file: ExternalFile,
): Promise<Uint8Array> {
  const { documents, files } = context.services;
  requireReadableSize(file);
  await requireFreeSpace(context, file.sizeBytes ?? 0);
  const directoryUri = await createTemporaryDirectory(context);
  const copyUri = `${directoryUri}input`;
  try {
    await documents.copyToStorage(file, copyUri);
    requireReadableSize({ ...file, sizeBytes: await files.getFileSize(copyUri) });
    return await files.readFile(copyUri);
  } catch (error) {
    throw toAppError(error, 'transfer.unreadableFile', { fileName: file.name });
  } finally {
    await discardTemporaryDirectory(context, directoryUri);
  }
}
