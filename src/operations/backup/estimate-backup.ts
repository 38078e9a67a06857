import type { RecordCounts } from '@/database/backup-queries';
import { sumSizeBytes } from '@/domain/file-limits';
import { createTaskMonitor } from '@/domain/task-monitor';

import type { AppContext } from '../context';
import { estimateDumpBytes, listPhotoEntries } from './backup-contents';
import { takeSnapshot } from './snapshot';

export interface BackupEstimate {
  counts: RecordCounts;
  sizeBytes: number;
}

export async function estimateBackup(context: AppContext): Promise<BackupEstimate> {
  const { counts } = await takeSnapshot(context);
  const photoEntries = await listPhotoEntries(context, createTaskMonitor());
  return {
    counts,
    sizeBytes: estimateDumpBytes(counts) + sumSizeBytes(photoEntries),
  };
}
