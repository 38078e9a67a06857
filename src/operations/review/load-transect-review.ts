import { listTransectFindSummaries, type FindSummary } from '@/database/find-summaries';
import {
  getRoutePreview,
  getTransectCounts,
  listRouteVisits,
  sumTransectFinds,
  type TransectCounts,
} from '@/database/transect-summaries';
import { getTransect } from '@/database/transects';
import type { Route } from '@/domain/route';
import { summarizeFinds } from '@/domain/statistics';
import type { Transect } from '@/domain/transect';
import type { Visit } from '@/domain/visit-comparison';
import type { SqlConnection } from '@/services/database';

import type { AppContext } from '../context';

const MAX_COMPARED_VISIT_COUNT = 12;

/** Everything that Transect detail shows. */
export interface TransectReview extends Visit, TransectCounts {
  routePreview: Route;
  finds: FindSummary[];
  /** The finished visits nearest in time, oldest first. Empty if there is none but this one. */
  visits: Visit[];
}

/** Returns null if no transect has `transectId`. */
export function loadTransectReview(
  { database }: AppContext,
  transectId: string,
): Promise<TransectReview | null> {
  return database.read(async (connection) => {
    const transect = await getTransect(connection, transectId);
    if (!transect) return null;
    const finds = await listTransectFindSummaries(connection, transectId);
    return {
      transect,
      finds,
      ...(await getTransectCounts(connection, transect)),
      results: summarizeFinds(finds),
      routePreview: await getRoutePreview(connection, transectId),
      visits: await loadVisits(connection, transect),
    };
  });
}

async function loadVisits(connection: SqlConnection, transect: Transect): Promise<Visit[]> {
  const transects = await listRouteVisits(connection, transect, MAX_COMPARED_VISIT_COUNT);
  if (transects.every(({ id }) => id === transect.id)) return [];
  const sums = await sumTransectFinds(
    connection,
    transects.map(({ id }) => id),
  );
  return transects.map((visited) => ({
    transect: visited,
    results: summarizeFinds(sums.filter((sum) => sum.transectId === visited.id)),
  }));
}
