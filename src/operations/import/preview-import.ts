import { FOREIGN_GROUPS, type ImportReport, type RecordGroup } from '@/domain/import-report';
import {
  createPhaseMonitor,
  createTaskMonitor,
  type TaskMonitor,
  type TaskOptions,
} from '@/domain/task-monitor';
import type { ZipEntry } from '@/formats/archive/zip-reader';
import { decodeXml } from '@/formats/kml-import/decode-xml';
import { openKmlFile, type GetAttachment } from '@/formats/kml-import/open-kml-file';
import { readKml } from '@/formats/kml-import/read-kml';
import {
  mergeRecordSets,
  type ImportEnvironment,
  type RecordSet,
} from '@/formats/kml-import/records';
import type { ExternalFile } from '@/services/files';

import { getLocalTimestamp, type AppContext } from '../context';
import { readExternalFile } from '../transfer/read-external-file';
import { planImport } from './plan-import';

const OPENED_FRACTION = 0.05;

export interface GroupPreview {
  group: RecordGroup;
  records: RecordSet;
  /** What importing this group would do now. */
  report: ImportReport;
}

/** A file that was read and validated. For a KMZ, it keeps the archive in memory. */
export interface ImportPreview {
  /** The groups that have a record or a problem. */
  groups: GroupPreview[];
  /** Polygons, models, overlays, network links and placemarks without a geometry. */
  skippedCount: number;
  getAttachment: GetAttachment;
}

/** Reads a KML or KMZ file and compares it with the database. It stores nothing. */
export async function previewImport(
  context: AppContext,
  file: ExternalFile,
  options?: TaskOptions,
): Promise<ImportPreview> {
  const monitor = createTaskMonitor(options);
  const { xml, layers, getAttachment } = await openKmlFile(
    await readExternalFile(context, file),
    monitor,
  );
  const readMonitor = createPhaseMonitor(monitor, OPENED_FRACTION, 1);
  const environment = createImportEnvironment(context);
  const content = await readKml(xml, environment, readMonitor);
  const layerRecordSets = await readOwnLayerRecords(layers, environment, readMonitor);
  const own = mergeRecordSets([content.groups.own, ...layerRecordSets]);
  const groups = await previewGroups(context, { ...content.groups, own }, getAttachment, monitor);
  return { groups, skippedCount: content.skippedCount, getAttachment };
}

/** Foreign placemarks behind a network link stay skipped. */
async function readOwnLayerRecords(
  layers: readonly ZipEntry[],
  environment: ImportEnvironment,
  monitor: TaskMonitor,
): Promise<RecordSet[]> {
  const recordSets: RecordSet[] = [];
  for (const [index, layer] of layers.entries()) {
    const layerMonitor = createPhaseMonitor(
      monitor,
      index / layers.length,
      (index + 1) / layers.length,
    );
    const xml = decodeXml(await layer.readBytes(layerMonitor));
    recordSets.push((await readKml(xml, environment, layerMonitor)).groups.own);
  }
  return recordSets;
}

async function previewGroups(
  { database }: AppContext,
  recordsByGroup: Record<RecordGroup, RecordSet>,
  getAttachment: GetAttachment,
  monitor: TaskMonitor,
): Promise<GroupPreview[]> {
  const previews: GroupPreview[] = [];
  for (const group of ['own', ...FOREIGN_GROUPS] as const) {
    const records = recordsByGroup[group];
    if (records.transects.length + records.finds.length + records.problems.length === 0) continue;
    const { report } = await database.read((connection) =>
      planImport(connection, records, getAttachment),
    );
    previews.push({ group, records, report });
    await monitor.reachCheckpoint();
  }
  return previews;
}

function createImportEnvironment(context: AppContext): ImportEnvironment {
  const { i18n, services } = context;
  return {
    importedAt: getLocalTimestamp(context),
    getUtcOffsetMinutes: (epochMs) => services.clock.getUtcOffsetMinutes(epochMs),
    labels: {
      missingTime: i18n.t('import.notes.missingTime'),
      unnamedTransect: i18n.t('import.notes.unnamedTransect'),
      fileTime: i18n.t('import.notes.fileTime'),
    },
  };
}
