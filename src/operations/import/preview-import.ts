import { FOREIGN_GROUPS, type ImportReport, type RecordGroup } from '@/domain/import-report';
import {
  createPhaseMonitor,
  createTaskMonitor,
  type TaskMonitor,
  type TaskOptions,
} from '@/domain/task-monitor';
import { openKmlFile, type GetAttachment } from '@/formats/kml-import/open-kml-file';
import { readKml } from '@/formats/kml-import/read-kml';
import type { ImportEnvironment, RecordSet } from '@/formats/kml-import/records';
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
  const { xml, getAttachment } = await openKmlFile(await readExternalFile(context, file), monitor);
  const readMonitor = createPhaseMonitor(monitor, OPENED_FRACTION, 1);
  const content = await readKml(xml, createImportEnvironment(context), readMonitor);
  const groups = await previewGroups(context, content.groups, getAttachment, monitor);
  return { groups, skippedCount: content.skippedCount, getAttachment };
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
