import { getPhotoPath } from '@/domain/photo';
import type { TaskMonitor } from '@/domain/task-monitor';
import { encodeDumpPage, getDumpEntryPath } from '@/formats/backup/dump';
import type { DumpCounts } from '@/formats/backup/manifest';

import type { AppContext } from '../context';
import { getPhotoUri, writeFile } from '../storage';
import { visitPhotoRows, visitSnapshotPages, type Snapshot } from './snapshot';

/** Typical sizes of one row in the dump. */
const TRACK_POINT_BYTES = 130;
const RECORD_BYTES = 600;

/** A stored file and its path in the archive. */
export interface BackupEntry {
  path: string;
  uri: string;
  sizeBytes: number;
}

export function estimateDumpBytes({ transects, trackPoints, finds, photos }: DumpCounts): number {
  return trackPoints * TRACK_POINT_BYTES + (transects + finds + photos) * RECORD_BYTES;
}

/** Lists the photo files that exist. */
export async function listPhotoEntries(
  context: AppContext,
  monitor: TaskMonitor,
): Promise<BackupEntry[]> {
  const entries: BackupEntry[] = [];
  await visitPhotoRows(context, async (photos) => {
    for (const { id } of photos) {
      const uri = getPhotoUri(context, id);
      const sizeBytes = await context.services.files.getFileSize(uri);
      if (sizeBytes !== null) entries.push({ path: getPhotoPath(id), uri, sizeBytes });
      await monitor.reachCheckpoint();
    }
  });
  return entries;
}

/** Writes the dump's entries as files in `directoryUri`, so that their sizes decide the volumes. */
export async function writeDumpEntries(
  context: AppContext,
  snapshot: Snapshot,
  directoryUri: string,
  monitor: TaskMonitor,
): Promise<{ entries: BackupEntry[]; counts: DumpCounts }> {
  const entries: BackupEntry[] = [];
  const counts: DumpCounts = { transects: 0, trackPoints: 0, finds: 0, photos: 0 };
  const estimatedBytes = estimateDumpBytes(snapshot.counts);
  await visitSnapshotPages(context, snapshot, async (page) => {
    await monitor.reachCheckpoint(estimateDumpBytes(counts) / (estimatedBytes || 1));
    for (const bytes of encodeDumpPage(page)) {
      const uri = `${directoryUri}${entries.length}.json`;
      await writeFile(context, uri, bytes);
      entries.push({
        path: getDumpEntryPath(entries.length, page.table),
        uri,
        sizeBytes: bytes.length,
      });
    }
    if (page.table !== 'settings') counts[page.table] += page.rows.length;
    await monitor.reachCheckpoint();
  });
  return { entries, counts };
}
