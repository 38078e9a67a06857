import { useEffect, useEffectEvent, useState } from 'react';

import { setLastBackupTime } from '@/operations/backup/backup-status';
import type { CreatedBackup } from '@/operations/backup/create-backup';
import { createBackup } from '@/operations/backup/lazy-operations';
import { discardTemporaryDirectory } from '@/operations/storage';
import { saveFilesToDirectory, type GeneratedFile } from '@/operations/transfer/generated-files';

import { useAction, type Action } from './use-action';
import { useRuntime } from './use-runtime';
import { useTask, type Task } from './use-task';

export interface BackupFlow {
  /** Null until `creation` succeeds. */
  backup: CreatedBackup | null;
  creation: Task<[]>;
  saving: Task<[]>;
  sharing: Action<[GeneratedFile]>;
  /** Every volume went to the share sheet, which does not report whether it was sent. */
  needsShareConfirmation: boolean;
  confirmShare: () => void;
  isSaved: boolean;
}

/** Creates a backup and gets it off the phone. It needs no navigator, so the error screen has it too. */
export function useBackup(): BackupFlow {
  const runtime = useRuntime();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  const [sharedUris, setSharedUris] = useState<string[]>([]);
  const [isSaved, setIsSaved] = useState(false);

  function markSaved(): void {
    if (backup) setLastBackupTime(runtime, backup.createdAt);
    setIsSaved(true);
  }

  const creation = useTask(async (options) => setBackup(await createBackup(runtime, options)));
  const saving = useTask(async (options) => {
    if (backup && (await saveFilesToDirectory(runtime, backup.files, options))) markSaved();
  });
  const sharing = useAction(async ({ uri, mimeType }: GeneratedFile) => {
    setSharedUris((uris) => [...uris, uri]);
    await runtime.services.documents.shareFile(uri, mimeType);
  });

  // A shared file stays until the next launch, since the receiving app may still be reading it.
  const discardUnsharedFiles = useEffectEvent((directoryUri: string) => {
    if (sharedUris.length === 0) void discardTemporaryDirectory(runtime, directoryUri);
  });
  useEffect(() => {
    if (backup) return () => discardUnsharedFiles(backup.directoryUri);
  }, [backup]);

  const isEveryFileShared = backup?.files.every(({ uri }) => sharedUris.includes(uri)) ?? false;
  return {
    backup,
    creation,
    saving,
    sharing,
    needsShareConfirmation: isEveryFileShared && !sharing.isPending && !sharing.error,
    confirmShare: markSaved,
    isSaved,
  };
}
