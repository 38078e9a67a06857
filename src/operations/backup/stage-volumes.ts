import { AppError, toAppError, type ErrorCode } from '@/domain/app-error';
import { sumSizeBytes } from '@/domain/file-limits';
import { createPhaseMonitor, type TaskMonitor } from '@/domain/task-monitor';
import type { ZipEntry } from '@/formats/archive/zip-reader';
import { parseDumpEntryIndex, parsePhotoId } from '@/formats/backup/dump';
import type { Manifest } from '@/formats/backup/manifest';
import { openBackupVolume } from '@/formats/backup/volume-reader';
import type { ExternalFile } from '@/services/files';

import type { AppContext } from '../context';
import { requireFreeSpace, writeFile } from '../storage';
import { readExternalFile } from '../transfer/read-external-file';

/** A copy that failed at its start leaves an empty file, which has no zip signature. */
const DAMAGE_ERROR_CODES: ErrorCode[] = ['transfer.damagedArchive', 'backup.notBackup'];

/** The content of a backup's volumes, unpacked into a temporary directory. */
export interface Staging {
  directoryUri: string;
  /** One for each volume that could be opened. */
  manifests: Manifest[];
  dumpEntryIndexes: Set<number>;
  dumpBytes: number;
  photoIds: Set<string>;
  /** Why the first skipped volume or entry was skipped. */
  skippedErrorCode?: ErrorCode;
}

export function getStagedDumpUri({ directoryUri }: Staging, entryIndex: number): string {
  return `${directoryUri}${entryIndex}.json`;
}

export function getStagedPhotoUri({ directoryUri }: Staging, photoId: string): string {
  return `${directoryUri}${photoId}.jpg`;
}

/** Treats a damaged volume or entry as a missing one, so that the rest can still be restored. */
function skipIfDamaged(staging: Staging, promise: Promise<void>): Promise<void> {
  return promise.catch((error: unknown) => {
    const { code } = toAppError(error);
    if (!DAMAGE_ERROR_CODES.includes(code)) throw error;
    staging.skippedErrorCode ??= code;
  });
}

/** Unpacks `files` one at a time. Photos in `storedPhotoIds` are on the phone and are skipped. */
export async function stageVolumes(
  context: AppContext,
  files: readonly ExternalFile[],
  directoryUri: string,
  storedPhotoIds: ReadonlySet<string>,
  monitor: TaskMonitor,
): Promise<Staging> {
  const staging: Staging = {
    directoryUri,
    manifests: [],
    dumpEntryIndexes: new Set(),
    dumpBytes: 0,
    photoIds: new Set(),
  };

  async function stageEntry(entry: ZipEntry): Promise<void> {
    const entryIndex = parseDumpEntryIndex(entry.path);
    const photoId = parsePhotoId(entry.path);
    if (entryIndex !== null) {
      await writeFile(
        context,
        getStagedDumpUri(staging, entryIndex),
        await entry.readBytes(monitor),
      );
      staging.dumpEntryIndexes.add(entryIndex);
      staging.dumpBytes += entry.sizeBytes;
    } else if (photoId !== null && !storedPhotoIds.has(photoId)) {
      await writeFile(context, getStagedPhotoUri(staging, photoId), await entry.readBytes(monitor));
      staging.photoIds.add(photoId);
    }
  }

  async function stageVolume(file: ExternalFile, volumeMonitor: TaskMonitor): Promise<void> {
    const { manifest, entries } = await openBackupVolume(
      await readExternalFile(context, file),
      monitor,
    );
    if (staging.manifests.some(({ backupId }) => backupId !== manifest.backupId)) {
      throw new AppError('backup.mixedBackups');
    }
    staging.manifests.push(manifest);
    await requireFreeSpace(context, sumSizeBytes(entries));
    for (const [index, entry] of entries.entries()) {
      await volumeMonitor.reachCheckpoint(index / entries.length);
      await skipIfDamaged(staging, stageEntry(entry));
    }
  }

  for (const [index, file] of files.entries()) {
    const volumeMonitor = createPhaseMonitor(
      monitor,
      index / files.length,
      (index + 1) / files.length,
    );
    await skipIfDamaged(staging, stageVolume(file, volumeMonitor));
  }
  return staging;
}
