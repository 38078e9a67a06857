import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { insertTrackPoints } from '@/database/track-points';
import { insertTransects, updateRoutePreview } from '@/database/transects';
import type { ImportProblem, ImportReport } from '@/domain/import-report';
import { getPhotoPath, type Photo } from '@/domain/photo';
import type { Route } from '@/domain/route';
import type { TaskMonitor } from '@/domain/task-monitor';
import { abbreviateText } from '@/formats/kml-import/records';
import type { SqlConnection } from '@/services/database';

import type { AppContext } from '../context';
import { movePhotoFile } from '../photos/photo-files';
import type { ImportPlan } from './plan-import';
import type { StagedPhoto } from './stage-photos';

const FINDS_PER_BATCH = 250;

/** The results of the slow work that precedes the transaction, since fixes wait behind it. */
export interface PreparedRecords {
  photosById: Map<string, StagedPhoto>;
  routePreviewsById: Map<string, Route>;
}

/** Runs in a transaction. Photo files move last, so that every committed row has its file. */
export async function writePlan(
  context: AppContext,
  connection: SqlConnection,
  plan: ImportPlan,
  { photosById, routePreviewsById }: PreparedRecords,
  monitor: TaskMonitor,
): Promise<ImportReport> {
  await insertRecords(connection, plan, routePreviewsById, monitor);

  const photos: Photo[] = [];
  const problems: ImportProblem[] = [...plan.report.problems];
  for (const { id, findId, takenAt, reference, placemark } of plan.photos) {
    const staged = photosById.get(id);
    if (!staged) {
      problems.push({ kind: 'unreadablePhoto', placemark, value: abbreviateText(reference) });
      continue;
    }
    await movePhotoFile(context, staged.uri, id);
    const { width, height } = staged;
    const fileUri = getPhotoPath(id);
    photos.push({ id, findId, fileUri, galleryAssetId: null, width, height, takenAt });
  }
  await insertPhotos(connection, photos);
  await monitor.reachCheckpoint(1);
  return { ...plan.report, photoCount: photos.length, problems };
}

async function insertRecords(
  connection: SqlConnection,
  { transects, finds, report }: ImportPlan,
  routePreviewsById: ReadonlyMap<string, Route>,
  monitor: TaskMonitor,
): Promise<void> {
  const stepCount = transects.length + finds.length / FINDS_PER_BATCH;
  await insertTransects(connection, report.newTransects);
  for (const [index, { transect, points }] of transects.entries()) {
    await monitor.reachCheckpoint(index / stepCount);
    await insertTrackPoints(connection, transect.id, points);
    await updateRoutePreview(connection, transect.id, routePreviewsById.get(transect.id) ?? []);
  }
  for (let start = 0; start < finds.length; start += FINDS_PER_BATCH) {
    await monitor.reachCheckpoint((transects.length + start / FINDS_PER_BATCH) / stepCount);
    await insertFinds(connection, finds.slice(start, start + FINDS_PER_BATCH));
  }
}
