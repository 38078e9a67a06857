import { FOREIGN_GROUPS, type ForeignGroup } from '@/domain/import-report';
import { createTaskMonitor } from '@/domain/task-monitor';
import { readKml } from '@/formats/kml-import/read-kml';
import { exportRecords } from '@/operations/export/export-records';
import { applyImport } from '@/operations/import/apply-import';
import { previewImport } from '@/operations/import/preview-import';

import { IMPORT_TIME } from './kml';
import type { TestRuntime } from './runtime';

/** Reads `xml` on a device at UTC+2, without a database. */
export function readKmlText(xml: string) {
  const environment = {
    importedAt: IMPORT_TIME,
    getUtcOffsetMinutes: () => 120,
    labels: { missingTime: 'No time.', fileTime: 'File time', unnamedTransect: 'Unnamed' },
  };
  return readKml(xml, environment, createTaskMonitor());
}

export async function previewContent(runtime: TestRuntime, content: Uint8Array | string) {
  const file = await runtime.services.documents.createExternalFile('survey.kmz', content);
  return previewImport(runtime, file);
}

export async function importContent(
  runtime: TestRuntime,
  content: Uint8Array | string,
  confirmedGroups: readonly ForeignGroup[] = FOREIGN_GROUPS,
) {
  return applyImport(runtime, await previewContent(runtime, content), confirmedGroups);
}

/** Returns the content of each volume of an export of all records. */
export async function exportVolumes(
  runtime: TestRuntime,
  format: 'kml' | 'kmz',
  maxVolumeBytes?: number,
) {
  const { files } = await exportRecords(
    runtime,
    { scope: { kind: 'all' }, format },
    { maxVolumeBytes },
  );
  return Promise.all(files.map(({ uri }) => runtime.services.files.readFile(uri)));
}

export async function exportKmlText(runtime: TestRuntime) {
  const [bytes] = await exportVolumes(runtime, 'kml');
  return new TextDecoder().decode(bytes);
}
