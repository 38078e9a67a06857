import { createRoutePreview } from '@/database/transects';
import { AppError, toAppError } from '@/domain/app-error';
import { sumSizeBytes } from '@/domain/file-limits';
import type { ForeignGroup, ImportReport } from '@/domain/import-report';
import { splitIntoSegments, type Route } from '@/domain/route';
import {
  createPhaseMonitor,
  createTaskMonitor,
  type TaskMonitor,
  type TaskOptions,
} from '@/domain/task-monitor';
import { mergeRecordSets, type RecordSet } from '@/formats/kml-import/records';
import type { SqlConnection } from '@/services/database';

import { writeRecords, type AppContext } from '../context';
import { deleteOrphanPhotos } from '../photos/photo-files';
import { createTemporaryDirectory, discardTemporaryDirectory, requireFreeSpace } from '../storage';
import { planImport, type ImportPlan } from './plan-import';
import type { ImportPreview } from './preview-import';
import { stagePhotos } from './stage-photos';
import { writePlan, type PreparedRecords } from './write-plan';

/** Estimates of a row with its indexes, once in the database and once in its write-ahead log. */
const TRACK_POINT_BYTES = 300;
const FIND_BYTES = 2000;

const STAGED_FRACTION = 0.5;
const PREPARED_FRACTION = 0.6;

/** Stores the new records of `preview`: the app's own and those of `confirmedGroups`, or none. */
export async function applyImport(
  context: AppContext,
  preview: ImportPreview,
  confirmedGroups: readonly ForeignGroup[],
  options: TaskOptions = {},
): Promise<ImportReport> {
  const records = selectRecords(preview, confirmedGroups);
  const createPlan = (connection: SqlConnection): Promise<ImportPlan> =>
    planImport(connection, records, preview.getAttachment);
  const initialPlan = await context.database.read(createPlan);
  await requireFreeSpace(context, estimateBytes(initialPlan));

  const directoryUri = await createTemporaryDirectory(context);
  try {
    const monitor = createTaskMonitor(options);
    const prepared = await prepareRecords(context, initialPlan, directoryUri, monitor);
    const writeMonitor = createPhaseMonitor(createWriteMonitor(options), PREPARED_FRACTION, 1);
    // Planned again, since the user may have changed records while the photos were staged.
    return await context.stores.find.enqueueTask(() =>
      writeRecords(context, async (connection) =>
        writePlan(context, connection, await createPlan(connection), prepared, writeMonitor),
      ),
    );
  } catch (error) {
    // Removes the files that were moved for rows that were rolled back. The next launch does too.
    if (initialPlan.photos.length > 0) await deleteOrphanPhotos(context);
    throw toAppError(error);
  } finally {
    await discardTemporaryDirectory(context, directoryUri);
  }
}

function selectRecords(
  preview: ImportPreview,
  confirmedGroups: readonly ForeignGroup[],
): RecordSet {
  const recordSets = preview.groups
    .filter(({ group }) => group === 'own' || confirmedGroups.includes(group))
    .map(({ records }) => records);
  return mergeRecordSets(recordSets);
}

function estimateBytes({ transects, finds, photos }: ImportPlan): number {
  const pointCount = transects.reduce((sum, { points }) => sum + points.length, 0);
  const photoBytes = sumSizeBytes(photos.map(({ entry }) => entry));
  return pointCount * TRACK_POINT_BYTES + finds.length * FIND_BYTES + photoBytes;
}

async function prepareRecords(
  context: AppContext,
  { photos, transects }: ImportPlan,
  directoryUri: string,
  monitor: TaskMonitor,
): Promise<PreparedRecords> {
  const photoMonitor = createPhaseMonitor(monitor, 0, STAGED_FRACTION);
  const photosById = await stagePhotos(context, photos, directoryUri, photoMonitor);
  const routeMonitor = createPhaseMonitor(monitor, STAGED_FRACTION, PREPARED_FRACTION);
  const routePreviewsById = new Map<string, Route>();
  for (const { transect, points } of transects) {
    await routeMonitor.reachCheckpoint(routePreviewsById.size / transects.length);
    routePreviewsById.set(transect.id, createRoutePreview(splitIntoSegments(points)));
  }
  return { photosById, routePreviewsById };
}

/**
 * Reports and cancels without waiting for a timer. Android suspends timers in the background,
 * which would keep the transaction open. Each SQLite call yields to the event loop anyway.
 */
function createWriteMonitor({ signal, onProgress }: TaskOptions): TaskMonitor {
  return {
    async reachCheckpoint(fraction) {
      if (signal?.aborted) throw new AppError('common.cancelled');
      if (fraction !== undefined) onProgress?.(fraction);
    },
  };
}
