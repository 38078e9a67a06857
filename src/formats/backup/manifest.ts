import { z } from 'zod';

import { AppError } from '@/domain/app-error';
import { timestampSchema } from '@/domain/timestamp';

import { decodeJsonEntry } from './json-entry';

export const MANIFEST_PATH = 'manifest.json';
export const BACKUP_FORMAT = 'bombina-backup';
export const BACKUP_VERSION = 1;

const countSchema = z.int().min(0);

const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  /** The same in every volume of one backup. */
  backupId: z.guid(),
  createdAt: timestampSchema,
  appVersion: z.string(),
  volumeNumber: z.int().min(1),
  volumeCount: z.int().min(1).max(10_000),
  /** The dump is in volumes 1 to `dumpVolumeCount`. Later volumes hold only photos. */
  dumpVolumeCount: z.int().min(1),
  dumpEntryCount: countSchema,
  counts: z.object({
    transects: countSchema,
    trackPoints: countSchema,
    finds: countSchema,
    photos: countSchema,
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type DumpCounts = Manifest['counts'];

/** The fields that every version has. They are read first, since the others may change. */
const headerSchema = z.object({ format: z.unknown().optional(), version: z.unknown().optional() });

export function decodeManifest(bytes: Uint8Array): Manifest {
  const { format, version } = decodeJsonEntry(bytes, headerSchema);
  if (format !== BACKUP_FORMAT) throw new AppError('backup.notBackup');
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new AppError('backup.versionTooNew', { version, supportedVersion: BACKUP_VERSION });
  }
  return decodeJsonEntry(bytes, manifestSchema);
}
