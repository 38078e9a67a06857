/**
 * Web Mercator, with the zoom levels of Google Maps. Lengths without a unit are in dp. Functions
 * marked 'worklet' also run on the UI thread, and must be declared before their callers.
 */
import { EARTH_RADIUS_M, type Coordinate } from './geodesy';

export interface Point {
  x: number;
  y: number;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The size of a map, and the edges that other content covers. */
export interface MapFrame {
  width: number;
  height: number;
  padding: EdgePadding;
}

/** The coordinate at the centre of the frame's uncovered area. */
export interface Camera extends Coordinate {
  zoom: number;
}

export interface Viewport extends MapFrame {
  camera: Camera;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;
/** About 300 m across a phone. */
export const SURVEY_ZOOM = 17;

const MAX_FIT_ZOOM = 18;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;
const SERBIA_CAMERA: Camera = { lat: 44.2, lon: 20.9, zoom: 6 };

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the position of `coordinate` on the world map at `zoom`, from its north-west corner. */
export function projectToWorld({ lat, lon }: Coordinate, zoom: number): Point {
  'worklet';
  const worldSize = TILE_SIZE * 2 ** zoom;
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return {
    x: (0.5 + lon / 360) * worldSize,
    y: (0.5 - Math.atanh(sine) / (2 * Math.PI)) * worldSize,
  };
}

/** The inverse of `projectToWorld`. A point outside the world maps to its nearest edge. */
export function unprojectFromWorld({ x, y }: Point, zoom: number): Coordinate {
  'worklet';
  const worldSize = TILE_SIZE * 2 ** zoom;
  const lat = Math.asin(Math.tanh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return {
    lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lon: clamp((x / worldSize - 0.5) * 360, -180, 180),
  };
}

/** Returns the position of `coordinate` relative to the camera's own position on the screen. */
export function getScreenOffset(camera: Camera, coordinate: Coordinate): Point {
  'worklet';
  const origin = projectToWorld(camera, camera.zoom);
  const point = projectToWorld(coordinate, camera.zoom);
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function getScreenDistance(camera: Camera, coordinate: Coordinate): number {
  'worklet';
  const { x, y } = getScreenOffset(camera, coordinate);
  return Math.hypot(x, y);
}

/** Returns the camera after the map is dragged by `offset`. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const { x, y } = projectToWorld(camera, camera.zoom);
  const { lat, lon } = unprojectFromWorld({ x: x - offset.x, y: y - offset.y }, camera.zoom);
  return { lat, lon, zoom: camera.zoom };
}

/** Zooms so that the coordinate at screen offset `pivot` does not move. */
export function zoomCamera(camera: Camera, zoomChange: number, pivot?: Point): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const zoomedCamera = { lat: camera.lat, lon: camera.lon, zoom };
  if (!pivot) return zoomedCamera;
  const shrinkage = 1 - 2 ** (zoom - camera.zoom);
  return panCamera(zoomedCamera, { x: pivot.x * shrinkage, y: pivot.y * shrinkage });
}

/** Returns where the camera's coordinate is drawn. */
export function getFrameCenter({ width, height, padding }: MapFrame): Point {
  return {
    x: (width + padding.left - padding.right) / 2,
    y: (height + padding.top - padding.bottom) / 2,
  };
}

export function projectToScreen(viewport: Viewport, coordinate: Coordinate): Point {
  const center = getFrameCenter(viewport);
  const offset = getScreenOffset(viewport.camera, coordinate);
  return { x: center.x + offset.x, y: center.y + offset.y };
}

export function getMetresPerDp({ lat, zoom }: Camera): number {
  'worklet';
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (TILE_SIZE * 2 ** zoom);
}

/** Returns the closest camera that shows `coordinates` at least `margin` inside the padding. */
export function fitCamera(
  coordinates: readonly Coordinate[],
  { width, height, padding }: MapFrame,
  margin = 0,
): Camera {
  if (coordinates.length === 0) return SERBIA_CAMERA;
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of coordinates) {
    south = Math.min(south, lat);
    west = Math.min(west, lon);
    north = Math.max(north, lat);
    east = Math.max(east, lon);
  }
  const min = projectToWorld({ lat: north, lon: west }, 0);
  const max = projectToWorld({ lat: south, lon: east }, 0);
  const availableWidth = Math.max(1, width - padding.left - padding.right - 2 * margin);
  const availableHeight = Math.max(1, height - padding.top - padding.bottom - 2 * margin);
  const scale = Math.min(availableWidth / (max.x - min.x), availableHeight / (max.y - min.y));
  return {
    ...unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0),
    zoom: scale === Infinity ? SURVEY_ZOOM : clamp(Math.log2(scale), 0, MAX_FIT_ZOOM),
  };
}
