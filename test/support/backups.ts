import JSZip from 'jszip';

import { applyRestore } from '@/operations/backup/apply-restore';
import { createBackup } from '@/operations/backup/create-backup';
import { prepareRestore } from '@/operations/backup/prepare-restore';

import type { TestRuntime } from './runtime';

/** Returns the bytes of each volume of a new backup. */
export async function createVolumes(runtime: TestRuntime, options = {}) {
  const { files } = await createBackup(runtime, options);
  return Promise.all(files.map(({ uri }) => runtime.services.files.readFile(uri)));
}

export async function prepareVolumes(runtime: TestRuntime, volumes: Uint8Array[]) {
  const { documents } = runtime.services;
  const files = await Promise.all(
    volumes.map((bytes) => documents.createExternalFile('backup.zip', bytes)),
  );
  return prepareRestore(runtime, files);
}

export async function restoreVolumes(runtime: TestRuntime, volumes: Uint8Array[]) {
  return applyRestore(runtime, await prepareVolumes(runtime, volumes));
}

/** Returns `volume` with `edit` applied to the JSON of the first entry that matches `pathPattern`. */
export async function editJsonEntry(
  volume: Uint8Array,
  pathPattern: RegExp,
  edit: (json) => unknown,
) {
  const zip = await JSZip.loadAsync(volume);
  const [entry] = zip.file(pathPattern);
  const json = JSON.parse(await entry.async('string'));
  edit(json);
  return zip.file(entry.name, JSON.stringify(json)).generateAsync({ type: 'uint8array' });
}

/** Returns `volume` with one bit changed at the first occurrence of `text`. */
export function damageVolume(volume: Uint8Array, text: string) {
  const bytes = Buffer.from(volume);
  bytes[bytes.indexOf(text)] ^= 1;
  return bytes;
}
