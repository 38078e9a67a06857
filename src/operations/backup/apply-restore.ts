import { countRecords, deleteAllRecords, type RecordCounts } from '@/database/backup-queries';
import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { replaceSettings } from '@/database/settings';
import { insertTrackPoints } from '@/database/track-points';
import { createRoutePreview, insertTransects, updateRoutePreview } from '@/database/transects';
import { AppError } from '@/domain/app-error';
import { getPhotoPath } from '@/domain/photo';
import { splitIntoSegments } from '@/domain/route';
import { createTaskMonitor, type TaskMonitor, type TaskOptions } from '@/domain/task-monitor';
import { toEpochMs, type Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import { getActiveDurationMs, type Transect } from '@/domain/transect';
import { decodeValidatedDumpPage } from '@/formats/backup/dump';
import type { SqlConnection } from '@/services/database';

import { writeRecords, type AppContext } from '../context';
import { deleteOrphanPhotos, movePhotoFile } from '../photos/photo-files';
import { syncRecording } from '../recording/sync-recording';
import { loadSettings } from '../settings';
import { discardTemporaryDirectory, requireFreeSpace } from '../storage';
import { setLastBackupTime } from './backup-status';
import { listStoredPhotoIds, requireNoRecording, type PreparedRestore } from './prepare-restore';
import { getStagedDumpUri, getStagedPhotoUri } from './stage-volumes';

/** The new rows are in the write-ahead log and in the database file at the same time. */
const DATABASE_BYTES_PER_DUMP_BYTE = 3;

/**
 * Replaces all data with the backup, and returns the new counts. The commit is the only switch:
 * the backup's photos first join the old ones, whose names they cannot take, and whichever set is
 * left without rows is deleted as orphans, here or at the next launch.
 */
export async function applyRestore(
  context: AppContext,
  restore: PreparedRestore,
  options?: TaskOptions,
): Promise<RecordCounts> {
  const monitor = createTaskMonitor(options);
  try {
    // In the queue, no other deletion of orphans sees the new files before their rows.
    const counts = await context.stores.find.enqueueTask(() =>
      replaceRecords(context, restore, monitor),
    );
    // The data is replaced, so a failure from here on must not read as a failed restore.
    await Promise.allSettled([syncRecording(context), applyRestoredSettings(context, restore)]);
    return counts;
  } finally {
    await discardTemporaryDirectory(context, restore.staging.directoryUri);
    await deleteOrphanPhotos(context);
  }
}

async function replaceRecords(
  context: AppContext,
  restore: PreparedRestore,
  monitor: TaskMonitor,
): Promise<RecordCounts> {
  const { staging } = restore;
  await requireFreeSpace(context, staging.dumpBytes * DATABASE_BYTES_PER_DUMP_BYTE);
  for (const photoId of staging.photoIds) {
    await movePhotoFile(context, getStagedPhotoUri(staging, photoId), photoId);
    await monitor.reachCheckpoint();
  }
  return writeRecords(context, async (connection) => {
    await requireNoRecording(connection);
    if (context.stores.recordRevision$.peek() !== restore.recordRevision) {
      throw new AppError('backup.confirmationOutdated');
    }
    await deleteAllRecords(connection);
    await insertDump(context, connection, restore, monitor);
    return countRecords(connection);
  });
}

async function applyRestoredSettings(
  context: AppContext,
  { manifest }: PreparedRestore,
): Promise<void> {
  await loadSettings(context);
  setLastBackupTime(context, manifest.createdAt);
}

async function insertDump(
  context: AppContext,
  connection: SqlConnection,
  { staging, manifest }: PreparedRestore,
  monitor: TaskMonitor,
): Promise<void> {
  const storedPhotoIds = await listStoredPhotoIds(context);
  // A transect's points are in consecutive entries, so only one route is in memory at a time.
  let track: { transectId: string; points: TrackPoint[] } | undefined;

  async function storeRoutePreview(): Promise<void> {
    if (!track) return;
    await updateRoutePreview(
      connection,
      track.transectId,
      createRoutePreview(splitIntoSegments(track.points)),
    );
  }

  for (let index = 0; index < manifest.dumpEntryCount; index += 1) {
    await monitor.reachCheckpoint(index / manifest.dumpEntryCount);
    const page = decodeValidatedDumpPage(
      await context.services.files.readFile(getStagedDumpUri(staging, index)),
    );
    switch (page.table) {
      case 'settings':
        for (const settings of page.rows) await replaceSettings(connection, settings);
        break;
      case 'transects':
        await insertTransects(
          connection,
          page.rows.map((row) => stopRecordingAt(row, manifest.createdAt)),
        );
        break;
      case 'trackPoints':
        if (track?.transectId !== page.transectId) {
          await storeRoutePreview();
          track = { transectId: page.transectId, points: [] };
        }
        track.points = track.points.concat(page.rows);
        await insertTrackPoints(connection, page.transectId, page.rows);
        break;
      case 'finds':
        await insertFinds(connection, page.rows);
        break;
      case 'photos': {
        const photos = page.rows.filter(({ id }) => storedPhotoIds.has(id));
        await insertPhotos(
          connection,
          photos.map((photo) => ({ ...photo, fileUri: getPhotoPath(photo.id) })),
        );
      }
    }
  }
  await storeRoutePreview();
}

/** Pauses a transect that was active in the backup, with its active time up to `backupTime`. */
function stopRecordingAt(transect: Transect, backupTime: Timestamp): Transect {
  return {
    ...transect,
    status: transect.status === 'active' ? 'paused' : transect.status,
    activeDurationMs: getActiveDurationMs(transect, toEpochMs(backupTime)),
    resumedAt: null,
  };
}
