import { sumSizeBytes } from '@/domain/file-limits';
import {
  createPhaseMonitor,
  createTaskMonitor,
  type TaskMonitor,
  type TaskOptions,
} from '@/domain/task-monitor';
import type { Timestamp } from '@/domain/timestamp';
import { createVolumeSplitter, getVolumeFileName } from '@/formats/archive/volumes';
import { writeZip, type ZipInput } from '@/formats/archive/zip-writer';
import { encodeJsonEntry } from '@/formats/backup/json-entry';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MANIFEST_PATH,
  type DumpCounts,
  type Manifest,
} from '@/formats/backup/manifest';

import type { AppContext } from '../context';
import {
  discardTemporaryDirectory,
  fillTemporaryDirectory,
  requireFreeSpace,
  streamToFile,
} from '../storage';
import type { GeneratedFile } from '../transfer/generated-files';
import { createZipInput } from '../transfer/zip-input';
import {
  estimateDumpBytes,
  listPhotoEntries,
  writeDumpEntries,
  type BackupEntry,
} from './backup-contents';
import { takeSnapshot } from './snapshot';

/** Dumping a byte of records takes about this many times as long as zipping a byte. */
const DUMP_COST_FACTOR = 2;

export interface CreatedBackup {
  createdAt: Timestamp;
  counts: DumpCounts;
  /** Photos whose row is in the dump, but whose file was not on the phone. */
  missingPhotoCount: number;
  directoryUri: string;
  files: GeneratedFile[];
}

interface BackupOptions extends TaskOptions {
  maxVolumeBytes?: number;
}

/** Writes a backup's volumes to a temporary directory. */
export async function createBackup(
  context: AppContext,
  options: BackupOptions = {},
): Promise<CreatedBackup> {
  const monitor = createTaskMonitor(options);
  const snapshot = await takeSnapshot(context);
  const photoEntries = await listPhotoEntries(context, monitor);
  const dumpBytes = estimateDumpBytes(snapshot.counts);
  const archiveBytes = dumpBytes + sumSizeBytes(photoEntries);
  await requireFreeSpace(context, dumpBytes + archiveBytes);
  const dumpCost = dumpBytes * DUMP_COST_FACTOR;
  const dumpFraction = dumpCost / (dumpCost + archiveBytes || 1);

  return fillTemporaryDirectory(context, async (directoryUri) => {
    const dumpDirectoryUri = `${directoryUri}dump/`;
    await context.services.files.createDirectory(dumpDirectoryUri);
    const dumpMonitor = createPhaseMonitor(monitor, 0, dumpFraction);
    const dump = await writeDumpEntries(context, snapshot, dumpDirectoryUri, dumpMonitor);

    const volumes = splitEntries([...dump.entries, ...photoEntries], options.maxVolumeBytes);
    const manifest: Manifest = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      backupId: context.services.generateId(),
      createdAt: snapshot.createdAt,
      appVersion: context.services.system.appVersion,
      volumeNumber: 1,
      volumeCount: volumes.length,
      dumpVolumeCount: splitEntries(dump.entries, options.maxVolumeBytes).length,
      dumpEntryCount: dump.entries.length,
      counts: dump.counts,
    };
    const files: GeneratedFile[] = [];
    const zipMonitor = createPhaseMonitor(monitor, dumpFraction, 1);
    for (const [index, entries] of volumes.entries()) {
      const volumeMonitor = createPhaseMonitor(
        zipMonitor,
        index / volumes.length,
        (index + 1) / volumes.length,
      );
      const volumeManifest = { ...manifest, volumeNumber: index + 1 };
      files.push(await writeVolume(context, directoryUri, volumeManifest, entries, volumeMonitor));
    }
    await discardTemporaryDirectory(context, dumpDirectoryUri);

    const missingPhotoCount = dump.counts.photos - photoEntries.length;
    return {
      createdAt: snapshot.createdAt,
      counts: dump.counts,
      missingPhotoCount,
      directoryUri,
      files,
    };
  });
}

function splitEntries(entries: readonly BackupEntry[], maxVolumeBytes?: number): BackupEntry[][] {
  const assignVolume = createVolumeSplitter(maxVolumeBytes);
  const volumes: BackupEntry[][] = [];
  for (const entry of entries) {
    const volumeIndex = assignVolume(entry.sizeBytes, 1);
    volumes[volumeIndex] ??= [];
    volumes[volumeIndex].push(entry);
  }
  return volumes;
}

/** Returns a name such as "bombina-backup-2026-05-09-0810.zip". */
function getBackupFileName({ createdAt, volumeNumber, volumeCount }: Manifest): string {
  const localTime = createdAt.slice(0, 16).replace('T', '-').replace(':', '');
  return getVolumeFileName(`${BACKUP_FORMAT}-${localTime}`, 'zip', volumeNumber - 1, volumeCount);
}

async function writeVolume(
  context: AppContext,
  directoryUri: string,
  manifest: Manifest,
  entries: readonly BackupEntry[],
  monitor: TaskMonitor,
): Promise<GeneratedFile> {
  const { files } = context.services;
  const inputs: ZipInput[] = [
    { path: MANIFEST_PATH, readBytes: async () => encodeJsonEntry(manifest), compression: 'STORE' },
    ...entries.map(({ path, uri }) => createZipInput(context, path, uri, 'STORE')),
  ];
  const name = getBackupFileName(manifest);
  const uri = directoryUri + name;
  await streamToFile(context, uri, (writer) => writeZip(inputs, writer, monitor));
  return { uri, name, mimeType: 'application/zip', sizeBytes: (await files.getFileSize(uri)) ?? 0 };
}
