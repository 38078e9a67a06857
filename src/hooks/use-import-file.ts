import { useEffect, useEffectEvent, useState } from 'react';

import { toAppError } from '@/domain/app-error';
import type { TaskOptions } from '@/domain/task-monitor';
import { deleteIncomingFiles } from '@/operations/import/incoming-files';
import type { ImportPreview } from '@/operations/import/preview-import';
import type { ExternalFile } from '@/services/files';

import { useAction } from './use-action';
import { useRuntime } from './use-runtime';
import { useTask, type Task } from './use-task';

interface ImportFile {
  fileName: string | undefined;
  /** Null unless the last file was read to its end. */
  preview: ImportPreview | null;
  readTask: Omit<Task<[]>, 'run'>;
  chooseFile: () => void;
}

/** Reads a picked file, or at once the file at `incomingUri`, which another app asked to open. */
export function useImportFile(incomingUri: string | undefined): ImportFile {
  const runtime = useRuntime();
  const { documents } = runtime.services;
  const [fileName, setFileName] = useState<string>();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  async function readFile(file: ExternalFile, options: TaskOptions): Promise<void> {
    // Android can name an incoming file by a bare id, which means nothing to the user.
    setFileName(file.name.includes('.') ? file.name : undefined);
    setPreview(null);
    const { previewImport } = await loadPreviewModule();
    setPreview(await previewImport(runtime, file, options));
  }

  async function readIncomingFile(uri: string, options: TaskOptions): Promise<void> {
    const file = await documents.describeFile(uri).catch((error: unknown) => {
      throw toAppError(error, 'import.incomingFileUnavailable');
    });
    await readFile(file, options).finally(() => deleteIncomingFiles(runtime));
  }

  const readTask = useTask((options, source: ExternalFile | string) =>
    typeof source === 'string' ? readIncomingFile(source, options) : readFile(source, options),
  );

  const pickAction = useAction(async () => {
    const [file] = await documents.pickFiles({ multiple: false });
    if (file) readTask.run(file);
  });

  const startReading = useEffectEvent((uri: string) => readTask.run(uri));
  useEffect(() => {
    if (incomingUri) startReading(incomingUri);
  }, [incomingUri]);

  return { fileName, preview, readTask, chooseFile: pickAction.run };
}

/** Keeps the XML and archive code out of start-up. */
function loadPreviewModule(): Promise<typeof import('@/operations/import/preview-import')> {
  return import('@/operations/import/preview-import');
}
