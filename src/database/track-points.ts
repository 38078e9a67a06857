import type { RoutePoint } from '@/domain/route';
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

/** Returns the positions of a transect's points with an id above `afterId`, in recording order. */
export function listRoutePoints(
  connection: SqlConnection,
  transectId: string,
  afterId = 0,
): Promise<RoutePoint[]> {
  return connection.query(
    'SELECT id, lat, lon, segment FROM trackPoints WHERE transectId = ? AND id > ? ORDER BY id',
    [transectId, afterId],
  );
}

export async function getLastTrackPoint(
  connection: SqlConnection,
  transectId: string,
): Promise<TrackPoint | null> {
  const [point] = await connection.query<TrackPoint>(
    `SELECT ${TRACK_POINT_COLUMNS} FROM trackPoints WHERE transectId = ? ORDER BY id DESC LIMIT 1`,
    [transectId],
  );
  return point ?? null;
}

/** Deletes a segment if all its points have one position, so that it has no length. */
export async function deleteZeroLengthSegment(
  connection: SqlConnection,
  transectId: string,
  segment: number,
): Promise<void> {
  await connection.run(
    `DELETE FROM trackPoints WHERE transectId = ?1 AND segment = ?2 AND (
      SELECT min(lat) = max(lat) AND min(lon) = max(lon)
      FROM trackPoints WHERE transectId = ?1 AND segment = ?2)`,
    [transectId, segment],
  );
}
