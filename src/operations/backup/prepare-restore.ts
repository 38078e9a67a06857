import type { RecordCounts } from '@/database/backup-queries';
import { getOpenTransect } from '@/database/transects';
import { AppError } from '@/domain/app-error';
import { PHOTO_DIRECTORY_PATH } from '@/domain/photo';
import {
  createPhaseMonitor,
  createTaskMonitor,
  type TaskMonitor,
  type TaskOptions,
} from '@/domain/task-monitor';
import { decodeDumpPage, parsePhotoId } from '@/formats/backup/dump';
import { createDumpValidator } from '@/formats/backup/dump-validator';
import type { Manifest } from '@/formats/backup/manifest';
import type { SqlConnection } from '@/services/database';
import type { ExternalFile } from '@/services/files';

import type { AppContext } from '../context';
import { fillTemporaryDirectory, getPhotoDirectoryUri } from '../storage';
import { requireReadableSize } from '../transfer/read-external-file';
import { getRecordCounts } from './backup-status';
import { getStagedDumpUri, stageVolumes, type Staging } from './stage-volumes';

const STAGING_FRACTION = 0.75;

/** A validated backup that waits for the user's confirmation. */
export interface PreparedRestore {
  manifest: Manifest;
  staging: Staging;
  /** The counts, and the choice of photos to stage, hold for this revision of the records only. */
  recordRevision: number;
  /** What the restore will replace. */
  currentCounts: RecordCounts;
  /** Photos of the dump that are neither intact in a volume nor on the phone. */
  missingPhotoCount: number;
  missingVolumeNumbers: number[];
}

export async function requireNoRecording(connection: SqlConnection): Promise<void> {
  const transect = await getOpenTransect(connection);
  if (transect?.status === 'active') throw new AppError('backup.recordingInProgress');
}

export async function listStoredPhotoIds(context: AppContext): Promise<Set<string>> {
  const fileNames = await context.services.files.listDirectory(getPhotoDirectoryUri(context));
  return new Set(
    fileNames.flatMap((fileName) => parsePhotoId(PHOTO_DIRECTORY_PATH + fileName) ?? []),
  );
}

/** Unpacks and validates the volumes in `files`, given in any order. It replaces nothing. */
export async function prepareRestore(
  context: AppContext,
  files: readonly ExternalFile[],
  options?: TaskOptions,
): Promise<PreparedRestore> {
  await context.database.read(requireNoRecording);
  files.forEach(requireReadableSize);
  const monitor = createTaskMonitor(options);
  const recordRevision = context.stores.recordRevision$.peek();
  // The queue lets a pending deletion of orphans finish first.
  const storedPhotoIds = await context.stores.find.enqueueTask(() => listStoredPhotoIds(context));

  return fillTemporaryDirectory(context, async (directoryUri) => {
    const stagingMonitor = createPhaseMonitor(monitor, 0, STAGING_FRACTION);
    const staging = await stageVolumes(
      context,
      files,
      directoryUri,
      storedPhotoIds,
      stagingMonitor,
    );
    const [manifest] = staging.manifests;
    if (!manifest) throw new AppError(staging.skippedErrorCode ?? 'backup.notBackup');

    const missingVolumeNumbers = Array.from(
      { length: manifest.volumeCount },
      (_, index) => index + 1,
    ).filter((number) => !staging.manifests.some(({ volumeNumber }) => volumeNumber === number));
    requireWholeDump(staging, manifest, missingVolumeNumbers);
    const validationMonitor = createPhaseMonitor(monitor, STAGING_FRACTION, 1);
    const photoIds = await validateDump(context, staging, manifest, validationMonitor);
    const missingPhotoIds = [...photoIds].filter(
      (id) => !staging.photoIds.has(id) && !storedPhotoIds.has(id),
    );
    return {
      manifest,
      staging,
      recordRevision,
      currentCounts: await getRecordCounts(context),
      missingPhotoCount: missingPhotoIds.length,
      missingVolumeNumbers,
    };
  });
}

function requireWholeDump(
  { dumpEntryIndexes }: Staging,
  { dumpEntryCount, dumpVolumeCount, volumeCount }: Manifest,
  missingVolumeNumbers: readonly number[],
): void {
  const stagedEntryCount = [...dumpEntryIndexes].filter(
    (index) => index >= 0 && index < dumpEntryCount,
  ).length;
  if (stagedEntryCount === dumpEntryCount) return;
  const volumeNumber = missingVolumeNumbers.find((number) => number <= dumpVolumeCount);
  if (volumeNumber === undefined) throw new AppError('backup.damagedRecords');
  throw new AppError('backup.missingVolume', { volumeNumber, volumeCount });
}

/** Returns the ids of the dump's photos. */
async function validateDump(
  { services }: AppContext,
  staging: Staging,
  { dumpEntryCount, counts }: Manifest,
  monitor: TaskMonitor,
): Promise<ReadonlySet<string>> {
  const validator = createDumpValidator();
  for (let index = 0; index < dumpEntryCount; index += 1) {
    await monitor.reachCheckpoint(index / dumpEntryCount);
    validator.addPage(
      decodeDumpPage(await services.files.readFile(getStagedDumpUri(staging, index))),
    );
  }
  return validator.finish(counts);
}
