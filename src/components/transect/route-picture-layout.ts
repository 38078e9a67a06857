import type { SpeciesPosition } from '@/database/transect-summaries';
import {
  fitCamera,
  projectToScreen,
  type EdgePadding,
  type Point,
  type Viewport,
} from '@/domain/map-camera';
import type { Coordinate } from '@/domain/geodesy';

export const PICTURE_HEIGHT = 148;
export const MARKER_SIZE = 26;

const MAX_MARKER_COUNT = 6;

/** The card's date and status take its top corners. A route fits below them, or between them. */
const FREE_AREA_PADDINGS: EdgePadding[] = [
  { top: 56, right: 28, bottom: 16, left: 28 },
  { top: 24, right: 128, bottom: 16, left: 128 },
];

/** Returns the viewport that draws `coordinates` largest. Both axes have the same scale. */
export function fitPictureViewport(coordinates: readonly Coordinate[], width: number): Viewport {
  return FREE_AREA_PADDINGS.map((padding): Viewport => {
    const frame = { width, height: PICTURE_HEIGHT, padding };
    return { ...frame, camera: fitCamera(coordinates, frame) };
  }).reduce((best, viewport) => (viewport.camera.zoom > best.camera.zoom ? viewport : best));
}

/** Returns markers for the first few of `positions`, without any that would cover an earlier one. */
export function placeMarkers(
  viewport: Viewport,
  positions: readonly SpeciesPosition[],
): (Point & { speciesId: string })[] {
  const markers: (Point & { speciesId: string })[] = [];
  for (const position of positions) {
    const { x, y } = projectToScreen(viewport, position);
    const isClear = markers.every((other) => Math.hypot(other.x - x, other.y - y) >= MARKER_SIZE);
    if (isClear) markers.push({ x, y, speciesId: position.speciesId });
  }
  return markers.slice(0, MAX_MARKER_COUNT);
}
