import {
  listFindsAfter,
  listScopeTransects,
  listTrackPointsAfter,
  type NumberedTrackPoint,
} from '@/database/export-queries';
import { listFindPhotos } from '@/database/photos';
import { isOptionEnabled, type ExportRequest, type ExportScope } from '@/domain/export-options';
import type { Find } from '@/domain/find';
import type { Photo } from '@/domain/photo';
import type { TaskMonitor } from '@/domain/task-monitor';
import type { Transect } from '@/domain/transect';
import type { ExportSource } from '@/formats/export-source';

import type { AppContext } from '../context';
import { excludeInterruption } from '../recording/interruptions';
import type { ScopeSummary } from './export-estimate';

const TRACK_PAGE_SIZE = 1000;
const FIND_PAGE_SIZE = 100;
/** A find takes about as long to export as this many track points. */
const FIND_WORK_UNITS = TRACK_PAGE_SIZE / FIND_PAGE_SIZE;

function groupPhotosByFind(photos: readonly Photo[]): Map<string, Photo[]> {
  const photosByFindId = new Map<string, Photo[]>();
  for (const photo of photos) {
    photosByFindId.set(photo.findId, [...(photosByFindId.get(photo.findId) ?? []), photo]);
  }
  return photosByFindId;
}

function loadTransects(context: AppContext, scope: ExportScope): Promise<Transect[]> {
  return context.database.read(async (connection) => {
    const transects = await listScopeTransects(connection, scope);
    const openTransect = transects.find(({ status }) => status !== 'finished');
    if (!openTransect) return transects;
    const exportedTransect = await excludeInterruption(context, connection, openTransect);
    return transects.map((transect) => (transect === openTransect ? exportedTransect : transect));
  });
}

/**
 * Reads each page in its own database task, so that a recording's fixes are stored between pages.
 * Reading reports the progress to `monitor`, and is where an export is cancelled.
 */
export async function openExportSource(
  context: AppContext,
  request: ExportRequest,
  counts: ScopeSummary,
  monitor: TaskMonitor,
): Promise<ExportSource> {
  const { database } = context;
  const { scope, format } = request;
  const needsPhotos =
    counts.photoCount > 0 && (format === 'csv' || isOptionEnabled(request, 'includePhotos'));
  const totalWorkUnits =
    counts.findCount * FIND_WORK_UNITS + (format === 'csv' ? 0 : counts.trackPointCount);
  let completedWorkUnits = 0;

  async function* readPages<Row>(
    pageSize: number,
    listRowsAfter: (after: Row | undefined) => Promise<Row[]>,
  ): AsyncIterable<Row[]> {
    let rows: Row[] = [];
    do {
      await monitor.reachCheckpoint(Math.min(1, completedWorkUnits / (totalWorkUnits || 1)));
      rows = await listRowsAfter(rows.at(-1));
      completedWorkUnits += (rows.length / pageSize) * TRACK_PAGE_SIZE;
      if (rows.length > 0) yield rows;
    } while (rows.length === pageSize);
  }

  return {
    transects: await loadTransects(context, scope),
    hasIncidentalFinds: counts.incidentalFindCount > 0,
    isGeneralized: false,
    readTrackPages: ({ id }) =>
      readPages<NumberedTrackPoint>(TRACK_PAGE_SIZE, (after) =>
        database.read((connection) => listTrackPointsAfter(connection, id, after, TRACK_PAGE_SIZE)),
      ),
    async *readFindPages(transect) {
      const pages = readPages<Find>(FIND_PAGE_SIZE, (after) =>
        database.read((connection) =>
          listFindsAfter(connection, transect?.id ?? null, after, FIND_PAGE_SIZE),
        ),
      );
      for await (const finds of pages) {
        const findIds = finds.map((find) => find.id);
        const photos = needsPhotos
          ? await database.read((connection) => listFindPhotos(connection, findIds))
          : [];
        yield { finds, photosByFindId: groupPhotosByFind(photos) };
      }
    },
  };
}
