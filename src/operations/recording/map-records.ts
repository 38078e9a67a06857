import { listTransectFinds } from '@/database/finds';
import { listRoutePoints } from '@/database/track-points';
import { getPreviousVisitId, getTransect } from '@/database/transects';
import type { Find } from '@/domain/find';
import { MAX_GUIDE_VERTEX_COUNT } from '@/domain/map-markers';
import { simplifyRoute, splitIntoSegments, type Route } from '@/domain/route';
import type { Transect } from '@/domain/transect';

import type { AppContext } from '../context';

export function loadTransectFinds({ database }: AppContext, transectId: string): Promise<Find[]> {
  return database.read((connection) => listTransectFinds(connection, transectId));
}

/** Returns the route of the transect's previous visit, or undefined on a first visit. */
export async function loadGuideRoute(
  { database }: AppContext,
  transectId: string,
): Promise<Route | undefined> {
  const points = await database.read(async (connection) => {
    const visitId = await getPreviousVisitId(connection, transectId);
    return visitId === null ? undefined : listRoutePoints(connection, visitId);
  });
  return points && simplifyRoute(splitIntoSegments(points), MAX_GUIDE_VERTEX_COUNT);
}

/** Returns the transect that a new one repeats, or null if there is none. */
export async function loadRepeatedTransect(
  { database }: AppContext,
  transectId: string | undefined,
): Promise<Transect | null> {
  if (transectId === undefined) return null;
  return database.read((connection) => getTransect(connection, transectId));
}
