import { AppError, toAppError } from '@/domain/app-error';
import { createTaskMonitor, type TaskOptions } from '@/domain/task-monitor';

import type { AppContext } from '../context';

/** An export or a backup volume in a temporary directory. */
export interface GeneratedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/**
 * Copies `files` to a directory that the user picks, and verifies each copy's size. Returns false
 * if the user closes the picker.
 */
export async function saveFilesToDirectory(
  { services }: AppContext,
  files: readonly GeneratedFile[],
  options?: TaskOptions,
): Promise<boolean> {
  const directoryUri = await services.documents.pickDirectory();
  if (directoryUri === null) return false;
  const monitor = createTaskMonitor(options);
  for (const [index, file] of files.entries()) {
    await monitor.reachCheckpoint(index / files.length);
    const details = { fileName: file.name };
    const copiedBytes = await services.documents
      .copyToDirectory(file.uri, directoryUri)
      .catch((error: unknown) => {
        throw toAppError(error, 'transfer.saveFailed', details);
      });
    if (copiedBytes !== file.sizeBytes) throw new AppError('transfer.saveFailed', details);
  }
  return true;
}
