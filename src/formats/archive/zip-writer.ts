import JSZip from 'jszip';

import type { TaskMonitor } from '@/domain/task-monitor';
import type { FileWriter } from '@/services/files';

import { consumeZipStream } from './zip-stream';

export interface ZipInput {
  path: string;
  readBytes: () => Promise<Uint8Array>;
  /** Without a JIT, deflating is several times slower than storing, and gains nothing on a JPEG. */
  compression: 'STORE' | 'DEFLATE';
}

/** Writes one archive. All of `inputs` are in memory meanwhile, so callers split into volumes. */
export async function writeZip(
  inputs: readonly ZipInput[],
  writer: FileWriter,
  monitor: TaskMonitor,
): Promise<void> {
  const zip = new JSZip();
  for (const { path, readBytes, compression } of inputs) {
    const compressionOptions = { level: 1 };
    zip.file(path, await readBytes(), { compression, compressionOptions, createFolders: false });
    await monitor.reachCheckpoint();
  }
  let completedFraction = 0;
  // Streaming reports progress within an entry, but it adds data descriptors, which Java's
  // ZipInputStream rejects on a stored entry.
  const streamFiles = inputs.every(({ compression }) => compression === 'DEFLATE');
  await consumeZipStream(
    zip.generateInternalStream({ type: 'uint8array', streamFiles }),
    (chunk, fraction) => {
      writer.write(chunk);
      completedFraction = Math.max(completedFraction, fraction);
    },
    () => monitor.reachCheckpoint(completedFraction),
  );
}
