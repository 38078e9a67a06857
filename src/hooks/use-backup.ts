import { useState } from 'react';

import { setLastBackupTime } from '@/operations/backup/backup-status';
import type { CreatedBackup } from '@/operations/backup/create-backup';
import { createBackup } from '@/operations/backup/lazy-operations';

import { useFileDelivery, type FileDelivery } from './use-file-delivery';
import { useRuntime } from './use-runtime';
import { useTask, type Task } from './use-task';

export interface BackupFlow extends FileDelivery {
  /** Null until `creation` succeeds. */
  backup: CreatedBackup | null;
  creation: Task<[]>;
  /** Every volume went to the share sheet, and only the user knows whether it arrived. */
  needsShareConfirmation: boolean;
  confirmShare: () => void;
  isSaved: boolean;
}

/** Creates a backup and gets it off the phone. It needs no navigator, so the error screen has it too. */
export function useBackup(): BackupFlow {
  const runtime = useRuntime();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  function markSaved(): void {
    if (backup) setLastBackupTime(runtime, backup.createdAt);
    setIsSaved(true);
  }

  const creation = useTask(async (options) => setBackup(await createBackup(runtime, options)));
  const delivery = useFileDelivery(backup?.directoryUri, markSaved);
  const { sharing, sharedUris } = delivery;
  const isEveryFileShared = backup?.files.every(({ uri }) => sharedUris.includes(uri)) ?? false;
  return {
    ...delivery,
    backup,
    creation,
    needsShareConfirmation: isEveryFileShared && !sharing.isPending && !sharing.error,
    confirmShare: markSaved,
    isSaved,
  };
}
