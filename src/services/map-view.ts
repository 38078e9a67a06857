import type { Coordinate } from '@/domain/geodesy';
import type { Camera, Viewport } from '@/domain/map-camera';
import type { Route } from '@/domain/route';

export type TileLayer = 'satellite' | 'terrain';

/** One find, or a cluster of finds that would overlap. */
export interface MapMarker extends Coordinate {
  /** The id of the find, or of the cluster's first find. */
  id: string;
  /** The species of that find. */
  speciesId: string;
  findCount: number;
  /** Null for a single find. */
  clusterId: number | null;
  /** For screen readers. */
  label: string;
}

export interface MapPosition extends Coordinate {
  accuracyM: number;
}

/** What both map views draw. `SurveyMap` has already simplified the routes and clustered the finds. */
export interface MapViewProps {
  /** The view animates to each new camera. */
  viewport: Viewport;
  route: Route;
  /** An earlier visit's route, drawn dashed under `route`. */
  guideRoute: Route;
  markers: readonly MapMarker[];
  position: MapPosition | null;
  /** Whether the user can pan and zoom. */
  isInteractive: boolean;
  onGestureStart: () => void;
  /** Reports where the user's gesture moved the camera. It is not called for `viewport` changes. */
  onCameraChange: (camera: Camera) => void;
  /** Without it, markers are not buttons. */
  onMarkerPress?: (marker: MapMarker) => void;
}

export interface TileLoad {
  /** The tiles may all have failed, and such a map may not draw the trace either. */
  mayBeBlank: boolean;
}

export interface TileMapViewProps extends MapViewProps {
  layer: TileLayer;
  colorScheme: 'light' | 'dark';
  /** Called once the base map is drawn. It may never be called, since tile errors have no event. */
  onTilesLoad: (load: TileLoad) => void;
}
