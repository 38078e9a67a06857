import { MAX_VOLUME_BYTES } from '@/domain/file-limits';

/** Reserved in each volume for a manifest or a document's header and footer. */
const VOLUME_OVERHEAD_BYTES = 100_000;

/**
 * Covers an entry's two zip headers. It also keeps a volume below 65,536 entries, the count at
 * which JSZip's directory overflows.
 */
const ENTRY_OVERHEAD_BYTES = 3000;

/**
 * Returns the index of the volume for the next item, which has `sizeBytes` before compression and
 * adds `entryCount` zip entries. An item is never split.
 */
export type AssignVolume = (sizeBytes: number, entryCount: number) => number;

/** Splits a sequence of items into volumes, for KML, KMZ and backups. */
export function createVolumeSplitter(maxVolumeBytes = MAX_VOLUME_BYTES): AssignVolume {
  const capacityBytes = maxVolumeBytes - VOLUME_OVERHEAD_BYTES;
  let volumeIndex = 0;
  let usedBytes = 0;
  return (sizeBytes, entryCount) => {
    const itemBytes = sizeBytes + entryCount * ENTRY_OVERHEAD_BYTES;
    if (usedBytes > 0 && usedBytes + itemBytes > capacityBytes) {
      volumeIndex += 1;
      usedBytes = 0;
    }
    usedBytes += itemBytes;
    return volumeIndex;
  };
}

/** Returns "name.zip" for a single volume, and "name-2-of-3.zip" for one of several. */
export function getVolumeFileName(
  baseName: string,
  extension: string,
  volumeIndex: number,
  volumeCount: number,
): string {
  if (volumeCount === 1) return `${baseName}.${extension}`;
  const volumeNumber = String(volumeIndex + 1).padStart(String(volumeCount).length, '0');
  return `${baseName}-${volumeNumber}-of-${volumeCount}.${extension}`;
}
