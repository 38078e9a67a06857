import { TRACK_POINT_FIELD_NAMES, type TrackPoint } from '@/domain/track-point';
import type { SqlConnection } from '@/services/database';

import { insertRows, listColumns } from './rows';

export const TRACK_POINT_COLUMNS = listColumns('trackPoints', TRACK_POINT_FIELD_NAMES);

export function insertTrackPoints(
  connection: SqlConnection,
  transectId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  const rows = points.map((point) => ({ ...point, transectId }));
  return insertRows(connection, 'trackPoints', ['transectId', ...TRACK_POINT_FIELD_NAMES], rows);
}

/** Returns a transect's points in recording order. */
export function listTrackPoints(
  connection: SqlConnection,
  transectId: string,
): Promise<TrackPoint[]> {
  return connection.query(
    `SELECT ${TRACK_POINT_COLUMNS} FROM trackPoints WHERE transectId = ? ORDER BY id`,
    [transectId],
  );
}
