import { EMPTY_LIVE_ROUTE, extendLiveRoute } from '../live-route';
import { MAX_ROUTE_VERTEX_COUNT } from '../map-markers';
import { countVertices } from '../route';

const buildPoint = (id: number, segment = 0) => ({
  id,
  segment,
  lat: 43 + id * 1e-4,
  lon: 19 + Math.sin(id) * 1e-4,
});

it('continues the last segment and starts the next', () => {
  const liveRoute = extendLiveRoute(EMPTY_LIVE_ROUTE, [buildPoint(1)]);
  const { route } = extendLiveRoute(liveRoute, [buildPoint(2), buildPoint(3, 1)]);
  expect(route.map((segment) => segment.length)).toEqual([2, 1]);
});

it('keeps the same route while the surveyor stands still', () => {
  const liveRoute = extendLiveRoute(EMPTY_LIVE_ROUTE, [buildPoint(1)]);
  expect(extendLiveRoute(liveRoute, [{ ...buildPoint(1), id: 2 }]).route).toBe(liveRoute.route);
});

it('stays within the vertex limit of the map and ends at the newest point', () => {
  let liveRoute = EMPTY_LIVE_ROUTE;
  let maxVertexCount = 0;
  for (let id = 1; id <= 5000; id += 1) {
    liveRoute = extendLiveRoute(liveRoute, [buildPoint(id)]);
    maxVertexCount = Math.max(maxVertexCount, countVertices(liveRoute.route));
  }
  expect(maxVertexCount).toBeLessThanOrEqual(MAX_ROUTE_VERTEX_COUNT);
  expect(liveRoute.route[0]?.at(-1)?.lat).toBe(buildPoint(5000).lat);
});
