import {
  countRecords,
  countTrackPoints,
  getLastTrackPointId,
  readRowPage,
  type RowSelection,
} from '@/database/backup-queries';
import { FIND_COLUMNS } from '@/database/finds';
import { PHOTO_COLUMNS } from '@/database/photos';
import { TRACK_POINT_COLUMNS } from '@/database/track-points';
import {
  getOpenTransect,
  toTransect,
  TRANSECT_COLUMNS,
  type TransectRow,
} from '@/database/transects';
import { AppError } from '@/domain/app-error';
import type { Find } from '@/domain/find';
import type { Photo } from '@/domain/photo';
import type { Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import type { Transect } from '@/domain/transect';
import type { DumpPage } from '@/formats/backup/dump';
import type { DumpCounts } from '@/formats/backup/manifest';

import { getLocalTimestamp, type AppContext } from '../context';
import { excludeInterruption } from '../recording/interruptions';

const RECORD_PAGE_SIZE = 400;
const TRACK_POINT_PAGE_SIZE = 1500;

/**
 * The database at one instant, readable page by page without holding up fixes. A fix only appends
 * track points and updates the open transect, so the snapshot pins those two. Any other write
 * changes `recordRevision` and fails the read.
 */
export interface Snapshot {
  createdAt: Timestamp;
  counts: DumpCounts;
  recordRevision: number;
  openTransect: Transect | null;
  lastTrackPointId: number;
}

export function takeSnapshot(context: AppContext): Promise<Snapshot> {
  return context.database.read(async (connection) => {
    const openTransect = await getOpenTransect(connection);
    return {
      createdAt: getLocalTimestamp(context),
      counts: {
        ...(await countRecords(connection)),
        trackPoints: await countTrackPoints(connection),
      },
      recordRevision: context.stores.recordRevision$.peek(),
      openTransect: openTransect && (await excludeInterruption(context, connection, openTransect)),
      lastTrackPointId: await getLastTrackPointId(connection),
    };
  });
}

export type VisitPage = (page: DumpPage) => Promise<void>;

/** Visits every table, each row after the row that it references. */
export async function visitSnapshotPages(
  context: AppContext,
  { openTransect, lastTrackPointId, recordRevision }: Snapshot,
  visitPage: VisitPage,
): Promise<void> {
  await visitPage({ table: 'settings', rows: [context.stores.settings$.peek()] });

  const transectIds: string[] = [];
  await visitRows<TransectRow>(
    context,
    { table: 'transects', columns: TRANSECT_COLUMNS },
    (rows) => {
      transectIds.push(...rows.map(({ id }) => id));
      const transects = rows.map((row) =>
        row.id === openTransect?.id ? openTransect : toTransect(row),
      );
      return visitPage({ table: 'transects', rows: transects });
    },
  );
  for (const transectId of transectIds) {
    const filter = {
      condition: 'transectId = ? AND id <= ?',
      parameters: [transectId, lastTrackPointId],
    };
    await visitRows<TrackPoint>(
      context,
      { table: 'trackPoints', columns: TRACK_POINT_COLUMNS, filter },
      (rows) => visitPage({ table: 'trackPoints', transectId, rows }),
    );
  }
  await visitRows<Find>(context, { table: 'finds', columns: FIND_COLUMNS }, (rows) =>
    visitPage({ table: 'finds', rows }),
  );
  await visitPhotoRows(context, (rows) => visitPage({ table: 'photos', rows }));

  if (context.stores.recordRevision$.peek() !== recordRevision) {
    throw new AppError('backup.recordsChanged');
  }
}

export function visitPhotoRows(
  context: AppContext,
  visit: (rows: Photo[]) => Promise<void>,
): Promise<void> {
  return visitRows(context, { table: 'photos', columns: PHOTO_COLUMNS }, visit);
}

async function visitRows<Row>(
  { database }: AppContext,
  selection: RowSelection,
  visit: (rows: Row[]) => Promise<void>,
): Promise<void> {
  const pageSize = selection.table === 'trackPoints' ? TRACK_POINT_PAGE_SIZE : RECORD_PAGE_SIZE;
  let afterRowId = 0;
  let isLastPage = false;
  while (!isLastPage) {
    const page = await database.read((connection) =>
      readRowPage<Row>(connection, selection, afterRowId, pageSize),
    );
    if (page.rows.length > 0) await visit(page.rows);
    afterRowId = page.lastRowId;
    isLastPage = page.rows.length < pageSize;
  }
}
