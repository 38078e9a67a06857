import { MAX_ROUTE_VERTEX_COUNT } from './map-markers';
import {
  countVertices,
  simplifyRoute,
  splitIntoSegments,
  type Route,
  type RoutePoint,
} from './route';

/** The margin below the map's limit spreads one simplification over hundreds of points. */
const SIMPLIFIED_VERTEX_COUNT = 1000;

/** The open transect's route, for display. Its size is bounded however long the recording is. */
export interface LiveRoute {
  route: Route;
  lastPoint: RoutePoint | null;
}

export const EMPTY_LIVE_ROUTE: LiveRoute = { route: [], lastPoint: null };

/** Appends `points`, which follow `liveRoute.lastPoint`. Unchanged segments keep their identity. */
export function extendLiveRoute(liveRoute: LiveRoute, points: readonly RoutePoint[]): LiveRoute {
  const movedPoints = points.filter((point, index) =>
    hasMoved(points[index - 1] ?? liveRoute.lastPoint, point),
  );
  const lastPoint = points.at(-1) ?? liveRoute.lastPoint;
  if (movedPoints.length === 0) return { route: liveRoute.route, lastPoint };

  const route = [...liveRoute.route];
  for (const segment of splitIntoSegments(movedPoints)) {
    const continuesLastSegment = segment[0]?.segment === liveRoute.lastPoint?.segment;
    const earlierVertices = continuesLastSegment ? (route.pop() ?? []) : [];
    route.push(earlierVertices.concat(segment.map(({ lat, lon }) => ({ lat, lon }))));
  }
  const isOverLimit = countVertices(route) > MAX_ROUTE_VERTEX_COUNT;
  return { route: isOverLimit ? simplifyRoute(route, SIMPLIFIED_VERTEX_COUNT) : route, lastPoint };
}

function hasMoved(from: RoutePoint | null, to: RoutePoint): boolean {
  return from?.segment !== to.segment || from.lat !== to.lat || from.lon !== to.lon;
}
