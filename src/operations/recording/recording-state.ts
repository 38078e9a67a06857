import { batch, ObservableHint } from '@legendapp/state';

import { getInterruption } from '@/database/interruptions';
import { listRoutePoints } from '@/database/track-points';
import { getOpenTransect } from '@/database/transects';
import { EMPTY_LIVE_ROUTE, extendLiveRoute } from '@/domain/live-route';

import type { AppContext } from '../context';

/**
 * Copies the open transect from the database to the store. It reads only the points that the live
 * route lacks, unless `reloadRoute` is set. Call it from a task of the recorder's queue.
 */
export async function loadRecordingState(
  { database, stores }: AppContext,
  { reloadRoute = false } = {},
): Promise<void> {
  const { openTransect$, liveRoute$, interruptionMs$ } = stores.recording;
  const state = await database.read(async (connection) => {
    const transect = await getOpenTransect(connection);
    if (!transect) return { transect, liveRoute: EMPTY_LIVE_ROUTE, interruptionMs: 0 };
    const isRouteLoaded = !reloadRoute && transect.id === openTransect$.peek()?.id;
    const loadedRoute = isRouteLoaded ? liveRoute$.peek() : EMPTY_LIVE_ROUTE;
    const points = await listRoutePoints(connection, transect.id, loadedRoute.lastPoint?.id);
    return {
      transect,
      liveRoute: extendLiveRoute(loadedRoute, points),
      interruptionMs: (await getInterruption(connection, transect.id)).durationMs,
    };
  });
  batch(() => {
    openTransect$.set(state.transect);
    liveRoute$.set(ObservableHint.opaque({ ...state.liveRoute }));
    interruptionMs$.set(state.interruptionMs);
  });
}
