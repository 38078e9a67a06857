import { getBackupStatus, type BackupStatus } from '@/operations/backup/backup-status';
import { estimateBackup, type BackupEstimate } from '@/operations/backup/estimate-backup';

import { useBackup, type BackupFlow } from './use-backup';
import { useRecordQuery } from './use-record-query';
import { useTaskGuard } from './use-task-guard';

interface BackupScreenState {
  flow: BackupFlow;
  status: BackupStatus | undefined;
  estimate: BackupEstimate | undefined;
}

export function useBackupScreen(): BackupScreenState {
  const flow = useBackup();
  useTaskGuard(flow.saving.isPending ? flow.saving : flow.creation);
  return {
    flow,
    status: useRecordQuery(getBackupStatus).data,
    estimate: useRecordQuery(estimateBackup).data,
  };
}
