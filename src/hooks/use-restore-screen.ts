import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordCounts } from '@/database/backup-queries';
import type { AppError } from '@/domain/app-error';
import { applyRestore, prepareRestore } from '@/operations/backup/lazy-operations';
import type { PreparedRestore } from '@/operations/backup/prepare-restore';
import { discardTemporaryDirectory } from '@/operations/storage';
import type { ExternalFile } from '@/services/files';

import { useAction } from './use-action';
import { useConfirm } from './use-confirm';
import { useRuntime } from './use-runtime';
import { useTask, type TaskProgress } from './use-task';
import { useTaskGuard } from './use-task-guard';

export type RestoreStep =
  | { name: 'choosing'; error: AppError | null; wasCancelled: boolean }
  | { name: 'blocked' }
  | { name: 'checking' | 'replacing'; task: TaskProgress }
  | { name: 'confirming'; restore: PreparedRestore }
  | { name: 'restored'; counts: RecordCounts };

export interface RestoreScreenState {
  step: RestoreStep;
  chooseFiles: () => void;
  confirmRestore: (restore: PreparedRestore) => void;
}

export function useRestoreScreen(): RestoreScreenState {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const isRecording = useValue(
    () => runtime.stores.recording.openTransect$.get()?.status === 'active',
  );
  const [phase, setPhase] = useState<'checking' | 'replacing'>('checking');
  const [restore, setRestore] = useState<PreparedRestore | null>(null);
  const [restoredCounts, setRestoredCounts] = useState<RecordCounts | null>(null);

  const checking = useTask(async (options, files: ExternalFile[]) => {
    setPhase('checking');
    setRestore(null);
    setRestore(await prepareRestore(runtime, files, options));
  });
  const replacing = useTask(async (options, confirmedRestore: PreparedRestore) => {
    setPhase('replacing');
    // A failed restore consumes its staged files, so a retry starts from the picker.
    setRestoredCounts(
      await applyRestore(runtime, confirmedRestore, options).finally(() => setRestore(null)),
    );
  });
  const task = phase === 'checking' ? checking : replacing;
  useTaskGuard(task);

  useEffect(() => {
    if (restore) return () => void discardTemporaryDirectory(runtime, restore.staging.directoryUri);
  }, [runtime, restore]);

  const picking = useAction(async () => {
    const files = await runtime.services.documents.pickFiles({ multiple: true });
    if (files.length > 0) checking.run(files);
  });
  const confirming = useAction(async (preparedRestore: PreparedRestore) => {
    const { transects, finds } = preparedRestore.currentCounts;
    const isConfirmed =
      transects + finds === 0 ||
      (await requestConfirmation({
        title: t('backup.restore.confirmTitle'),
        message: t('backup.restore.confirmMessage'),
        confirmLabel: t('backup.restore.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) replacing.run(preparedRestore);
  });

  function getStep(): RestoreStep {
    if (task.isPending) return { name: phase, task };
    if (restoredCounts) return { name: 'restored', counts: restoredCounts };
    if (isRecording) return { name: 'blocked' };
    if (restore) return { name: 'confirming', restore };
    return { name: 'choosing', error: task.error, wasCancelled: task.wasCancelled };
  }

  return { step: getStep(), chooseFiles: () => picking.run(), confirmRestore: confirming.run };
}
