import { useEffect, useEffectEvent, useState } from 'react';

import { discardTemporaryDirectory } from '@/operations/storage';
import { saveFilesToDirectory, type GeneratedFile } from '@/operations/transfer/generated-files';

import { useAction, type Action } from './use-action';
import { useRuntime } from './use-runtime';
import { useTask, type Task } from './use-task';

export interface FileDelivery {
  saving: Task<[readonly GeneratedFile[]]>;
  sharing: Action<[GeneratedFile]>;
  /** The files that went to the share sheet, which does not report whether they were sent. */
  sharedUris: readonly string[];
}

/** Shares or saves the files generated in `directoryUri`, and deletes them when that changes. */
export function useFileDelivery(
  directoryUri: string | undefined,
  onSaved: () => void,
): FileDelivery {
  const runtime = useRuntime();
  const [sharedUris, setSharedUris] = useState<string[]>([]);

  const saving = useTask(async (options, files: readonly GeneratedFile[]) => {
    if (await saveFilesToDirectory(runtime, files, options)) onSaved();
  });
  const sharing = useAction(async ({ uri, mimeType }: GeneratedFile) => {
    setSharedUris((uris) => [...uris, uri]);
    await runtime.services.documents.shareFile(uri, mimeType);
  });

  // A shared file stays until the next launch, since the receiving app may still be reading it.
  const discardUnsharedFiles = useEffectEvent((uri: string) => {
    const isShared = sharedUris.some((sharedUri) => sharedUri.startsWith(uri));
    if (!isShared) void discardTemporaryDirectory(runtime, uri);
  });
  useEffect(() => {
    if (directoryUri) return () => discardUnsharedFiles(directoryUri);
  }, [directoryUri]);

  return { saving, sharing, sharedUris };
}
