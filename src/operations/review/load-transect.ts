import { listTransectFindSummaries, type FindSummary } from '@/database/find-summaries';
import { listRoutePoints } from '@/database/track-points';
import { getTransect } from '@/database/transects';
import { splitIntoSegments, type Route } from '@/domain/route';
import type { Transect } from '@/domain/transect';

import type { AppContext } from '../context';

export interface TransectMap {
  name: string;
  route: Route;
  finds: FindSummary[];
}

export function loadTransect(
  { database }: AppContext,
  transectId: string,
): Promise<Transect | null> {
  return database.read((connection) => getTransect(connection, transectId));
}

/** Reads every track point, unlike the other review screens. Returns null for a missing transect. */
export function loadTransectMap(
  { database }: AppContext,
  transectId: string,
): Promise<TransectMap | null> {
  return database.read(async (connection) => {
    const transect = await getTransect(connection, transectId);
    if (!transect) return null;
    return {
      name: transect.name,
      route: splitIntoSegments(await listRoutePoints(connection, transectId)),
      finds: await listTransectFindSummaries(connection, transectId),
    };
  });
}
