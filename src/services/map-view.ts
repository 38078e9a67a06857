import type { Coordinate } from '@/domain/geodesy';
import type { Route } from '@/domain/route';

export interface MapMarker extends Coordinate {
  id: string;
}

/** What both map views draw. */
export interface MapViewProps {
  route: Route;
  markers: readonly MapMarker[];
}

export type TileMapViewProps = MapViewProps;
