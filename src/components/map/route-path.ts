import { projectToScreen, type Point, type Viewport } from '@/domain/map-camera';
import type { Route } from '@/domain/route';

/** Wider than any stroke, so that a skipped edge never leaves a visible gap. */
const CULLING_MARGIN = 16;

function isEdgeOutside({ width, height }: Viewport, from: Point, to: Point): boolean {
  return (
    Math.max(from.x, to.x) < -CULLING_MARGIN ||
    Math.max(from.y, to.y) < -CULLING_MARGIN ||
    Math.min(from.x, to.x) > width + CULLING_MARGIN ||
    Math.min(from.y, to.y) > height + CULLING_MARGIN
  );
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data for the part of `route` in `viewport`. Segments are never joined. */
export function getRoutePathData(viewport: Viewport, route: Route): string {
  let pathData = '';
  for (const segment of route) {
    let previous: Point | undefined;
    let isSubpathOpen = false;
    for (const coordinate of segment) {
      const point = projectToScreen(viewport, coordinate);
      if (previous && !isEdgeOutside(viewport, previous, point)) {
        if (!isSubpathOpen) pathData += `M${formatPoint(previous)}`;
        pathData += `L${formatPoint(point)}`;
        isSubpathOpen = true;
      } else {
        isSubpathOpen = false;
      }
      previous = point;
    }
  }
  return pathData;
}
