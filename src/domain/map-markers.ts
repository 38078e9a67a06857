import Supercluster from 'supercluster';

import type { Find } from './find';
import type { Coordinate } from './geodesy';
import {
  getFrameCenter,
  MAX_ZOOM,
  projectToWorld,
  TILE_SIZE,
  unprojectFromWorld,
  type Viewport,
} from './map-camera';
import { toEpochMs } from './timestamp';

/** Together, a map draws at most 2,000 vertices. */
export const MAX_ROUTE_VERTEX_COUNT = 1500;
export const MAX_GUIDE_VERTEX_COUNT = 500;
const MAX_MARKER_COUNT = 150;

/** Finds closer than this, in dp at the nearest integer zoom, share a marker. */
const CLUSTER_RADIUS = 48;
/** Markers this far outside the frame, in dp, are ready when a pan reveals them. */
const OVERSCAN = 96;

export type MapFind = Pick<
  Find,
  | 'id'
  | 'lat'
  | 'lon'
  | 'speciesId'
  | 'identification'
  | 'stage'
  | 'dataType'
  | 'abundance'
  | 'observedAt'
>;

/** One find, or several that would overlap. */
interface FindCluster extends Coordinate {
  /** The earliest find, which gives the marker an identity that later finds do not change. */
  firstFind: MapFind;
  findCount: number;
  /** Null for a single find. */
  clusterId: number | null;
}

/** Whole tiles at an integer zoom. A small camera move leaves the range unchanged. */
export interface TileRange {
  zoom: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface FindIndex {
  /** Returns at most 150 clusters, using coarser ones where the finds are too dense. */
  getClusters(range: TileRange): FindCluster[];
  getClusterFinds(clusterId: number): MapFind[];
  /** Returns the zoom at which the cluster separates. It exceeds `MAX_ZOOM` if it never does. */
  getExpansionZoom(clusterId: number): number;
}

type FindProperties = { firstFind: MapFind };

export function getTileRange(viewport: Viewport): TileRange {
  const zoom = Math.round(viewport.camera.zoom);
  const origin = projectToWorld(viewport.camera, zoom);
  const center = getFrameCenter(viewport);
  const scale = 2 ** (zoom - viewport.camera.zoom);
  const toTileX = (x: number): number => (origin.x + (x - center.x) * scale) / TILE_SIZE;
  const toTileY = (y: number): number => (origin.y + (y - center.y) * scale) / TILE_SIZE;
  return {
    zoom,
    minX: Math.floor(toTileX(-OVERSCAN)),
    minY: Math.floor(toTileY(-OVERSCAN)),
    maxX: Math.ceil(toTileX(viewport.width + OVERSCAN)),
    maxY: Math.ceil(toTileY(viewport.height + OVERSCAN)),
  };
}

function getBoundingBox(range: TileRange): [number, number, number, number] {
  const { zoom, minX, minY, maxX, maxY } = range;
  const southWest = unprojectFromWorld({ x: minX * TILE_SIZE, y: maxY * TILE_SIZE }, zoom);
  const northEast = unprojectFromWorld({ x: maxX * TILE_SIZE, y: minY * TILE_SIZE }, zoom);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

function compareByTime(a: MapFind, b: MapFind): number {
  return toEpochMs(a.observedAt) - toEpochMs(b.observedAt);
}

export function createFindIndex(finds: readonly MapFind[]): FindIndex {
  const index = new Supercluster<FindProperties, FindProperties>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    map: ({ firstFind }) => ({ firstFind }),
    reduce: (cluster, { firstFind }) => {
      if (compareByTime(firstFind, cluster.firstFind) < 0) cluster.firstFind = firstFind;
    },
  }).load(
    finds.map((find) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [find.lon, find.lat] },
      properties: { firstFind: find },
    })),
  );

  return {
    getClusters(range) {
      const boundingBox = getBoundingBox(range);
      let features = index.getClusters(boundingBox, range.zoom);
      for (let zoom = range.zoom - 1; features.length > MAX_MARKER_COUNT && zoom >= 0; zoom--) {
        features = index.getClusters(boundingBox, zoom);
      }
      return features.map(({ geometry: { coordinates }, properties }) => ({
        lat: coordinates[1] ?? 0,
        lon: coordinates[0] ?? 0,
        firstFind: properties.firstFind,
        findCount: 'cluster' in properties ? properties.point_count : 1,
        clusterId: 'cluster' in properties ? properties.cluster_id : null,
      }));
    },
    getClusterFinds: (clusterId) =>
      index
        .getLeaves(clusterId, Infinity)
        .map(({ properties }) => properties.firstFind)
        .sort(compareByTime),
    getExpansionZoom: (clusterId) => index.getClusterExpansionZoom(clusterId),
  };
}
