import { AppError } from '@/domain/app-error';
import type { TaskMonitor } from '@/domain/task-monitor';

import { hasZipSignature, openZip, type ZipEntry } from '../archive/zip-reader';
import { decodeManifest, MANIFEST_PATH, type Manifest } from './manifest';

export interface BackupVolume {
  manifest: Manifest;
  /** With paths relative to the manifest. */
  entries: ZipEntry[];
}

export async function openBackupVolume(
  bytes: Uint8Array,
  monitor: TaskMonitor,
): Promise<BackupVolume> {
  if (!hasZipSignature(bytes)) throw new AppError('backup.notBackup');
  const entries = await openZip(bytes);
  // A backup that was unzipped and zipped again has its entries inside a directory.
  const manifestEntry = entries.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) {
    const isKmz = entries.some(({ path }) => /\.kml$/i.test(path));
    throw new AppError(isKmz ? 'backup.kmzPicked' : 'backup.notBackup');
  }
  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  return {
    manifest: decodeManifest(await manifestEntry.readBytes(monitor)),
    entries: entries
      .filter(({ path }) => path.startsWith(rootPath))
      .map((entry) => ({ ...entry, path: entry.path.slice(rootPath.length) })),
  };
}
