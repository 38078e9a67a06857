import { buf as updateCrc32 } from 'crc-32';
import JSZip from 'jszip';

import { AppError, toAppError } from '@/domain/app-error';
import {
  BYTES_PER_MB,
  MAX_FILE_BYTES,
  MAX_INFLATED_ARCHIVE_BYTES,
  sumSizeBytes,
} from '@/domain/file-limits';
import type { TaskMonitor } from '@/domain/task-monitor';

import { consumeZipStream, type ZipStream } from './zip-stream';

export interface ZipEntry {
  /** With forward slashes. It comes from the file, so it must never become a storage path. */
  path: string;
  /** The inflated size. */
  sizeBytes: number;
  /** Throws `transfer.damagedArchive` if the content differs from its declared size or CRC. */
  readBytes(monitor: TaskMonitor): Promise<Uint8Array>;
}

/**
 * Members that JSZip's types omit. Its own CRC check covers a whole archive in one blocking pass,
 * so one damaged photo would refuse every record. `_data` has neither value for an empty entry.
 */
interface LoadedZipObject extends JSZip.JSZipObject {
  _data: { uncompressedSize?: number; crc32?: number };
  internalStream(type: 'uint8array'): ZipStream;
}

/** The resource forks that macOS adds when it zips a directory. */
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** Lists the files of an archive, in archive order. Refuses one that would inflate past a limit. */
export async function openZip(bytes: Uint8Array): Promise<ZipEntry[]> {
  const zip = await JSZip.loadAsync(bytes).catch((cause: unknown) => {
    const isEncrypted = String(cause).includes('Encrypted');
    throw toAppError(cause, isEncrypted ? 'transfer.encryptedArchive' : 'transfer.damagedArchive');
  });
  const entries = Object.values(zip.files)
    .filter((file) => !file.dir)
    .map((file) => createEntry(file as LoadedZipObject))
    .filter((entry) => !MACOS_METADATA_PATTERN.test(entry.path));

  if (entries.some((entry) => entry.sizeBytes > MAX_FILE_BYTES)) {
    throw new AppError('transfer.entryTooLarge', { limitMb: MAX_FILE_BYTES / BYTES_PER_MB });
  }
  if (sumSizeBytes(entries) > MAX_INFLATED_ARCHIVE_BYTES) {
    throw new AppError('transfer.archiveTooLarge', {
      limitMb: MAX_INFLATED_ARCHIVE_BYTES / BYTES_PER_MB,
    });
  }
  return entries;
}

function createEntry(file: LoadedZipObject): ZipEntry {
  const { uncompressedSize = 0, crc32: expectedCrc = 0 } = file._data;
  // JSZip reads the size as a signed 32-bit integer.
  const sizeBytes = uncompressedSize >>> 0;

  async function readBytes(monitor: TaskMonitor): Promise<Uint8Array> {
    const content = new Uint8Array(sizeBytes);
    let offset = 0;
    let crc = 0;
    await consumeZipStream(
      file.internalStream('uint8array'),
      (chunk) => {
        // Throws past the declared size, which stops an entry that understates it.
        content.set(chunk, offset);
        offset += chunk.length;
        crc = updateCrc32(chunk, crc);
      },
      () => monitor.reachCheckpoint(),
    ).catch((cause: unknown) => {
      throw toAppError(cause, 'transfer.damagedArchive');
    });
    if (crc !== expectedCrc) throw new AppError('transfer.damagedArchive');
    return content;
  }

  return { path: file.name.replaceAll('\\', '/'), sizeBytes, readBytes };
}
