import simplify from 'simplify-js';

import { EARTH_RADIUS_M, measureDistanceM, toRadians, type Coordinate } from './geodesy';

/** One array of coordinates per segment. The gap between two segments was not surveyed. */
export type Route = Coordinate[][];

/** The part of a stored track point that drawing needs. */
export type RoutePoint = Coordinate & { id: number; segment: number };

const INITIAL_TOLERANCE_M = 0.5;
/** Bounds the time of a simplification: a longer route is sampled first. */
const MAX_SAMPLED_VERTEX_COUNT = 6000;
const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** Groups consecutive `points` that have the same segment number. */
export function splitIntoSegments<Point extends { segment: number }>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  let currentSegment: Point[] = [];
  for (const point of points) {
    if (currentSegment[0]?.segment !== point.segment) {
      currentSegment = [];
      segments.push(currentSegment);
    }
    currentSegment.push(point);
  }
  return segments;
}

/** Sums the haversine distances within each segment. Gaps between segments are not counted. */
export function measureRouteLengthM(route: Route): number {
  let lengthM = 0;
  for (const segment of route) {
    let previous: Coordinate | undefined;
    for (const coordinate of segment) {
      if (previous) lengthM += measureDistanceM(previous, coordinate);
      previous = coordinate;
    }
  }
  return lengthM;
}

export function countVertices(route: readonly (readonly unknown[])[]): number {
  return route.reduce((vertexCount, segment) => vertexCount + segment.length, 0);
}

/** Returns `route` without its vertices' other fields. */
export function selectCoordinates(route: Route): Route {
  return route.map((segment) => segment.map(({ lat, lon }) => ({ lat, lon })));
}

/** Reduces `route` to at most `maxVertexCount` vertices, for display only. */
export function simplifyRoute(route: Route, maxVertexCount: number): Route {
  const vertexCount = countVertices(route);
  if (vertexCount <= maxVertexCount) return route;
  const stride = Math.ceil(vertexCount / MAX_SAMPLED_VERTEX_COUNT);
  const longitudeScale = Math.cos(toRadians(route[0]?.[0]?.lat ?? 0));
  // A segment never simplifies below two vertices, which bounds the number of segments.
  let segments = selectLargestSegments(route, Math.floor(maxVertexCount / 2)).map((segment) =>
    sampleSegment(segment, stride).map(({ lat, lon }) => ({
      x: lon * longitudeScale * METRES_PER_DEGREE,
      y: lat * METRES_PER_DEGREE,
      lat,
      lon,
    })),
  );
  for (
    let toleranceM = INITIAL_TOLERANCE_M;
    countVertices(segments) > maxVertexCount;
    toleranceM *= 2
  ) {
    // simplify-js returns a subset of its input points, which its types do not say.
    segments = segments.map((segment) => simplify(segment, toleranceM) as typeof segment);
  }
  return selectCoordinates(segments);
}

/** Returns every `stride`-th vertex, and the last. */
function sampleSegment(segment: readonly Coordinate[], stride: number): Coordinate[] {
  return segment.filter((_, index) => index % stride === 0 || index === segment.length - 1);
}

function selectLargestSegments(route: Route, maxSegmentCount: number): Route {
  const largest = new Set([...route].sort((a, b) => b.length - a.length).slice(0, maxSegmentCount));
  return route.filter((segment) => largest.has(segment));
}
