import { useState } from 'react';

import { SIZES } from '@/constants/theme';
import type { Coordinate } from '@/domain/geodesy';
import {
  fitCamera,
  getScreenDistance,
  panCamera,
  SURVEY_ZOOM,
  type Camera,
  type MapFrame,
} from '@/domain/map-camera';
import type { Route } from '@/domain/route';

/** The position moves this far, in dp, before the map follows. Most fixes then redraw only the dot. */
const FOLLOW_THRESHOLD = 48;
/** Keeps a marker at the edge of the content whole. */
const FIT_MARGIN = 34;

interface CameraState {
  isFollowing: boolean;
  /** Null while the camera fits the content. */
  camera: Camera | null;
}

interface MapCameraOptions {
  frame: MapFrame;
  routes: readonly Route[];
  finds: readonly Coordinate[];
  position: Coordinate | null;
  isInteractive: boolean;
}

export interface MapCamera {
  camera: Camera;
  isFollowing: boolean;
  followPosition: () => void;
  showOverview: () => void;
  /** Stops following, and moves to `camera`. */
  moveCamera: (camera: Camera) => void;
  /** Keeps following, if it was. */
  setZoom: (zoom: number) => void;
}

function centerOn({ lat, lon }: Coordinate, zoom: number): Camera {
  return { lat, lon, zoom };
}

function fitContent({ frame, routes, finds, position, isInteractive }: MapCameraOptions): Camera {
  const coordinates = [...routes.flat(2), ...finds, ...(position ? [position] : [])];
  // The content stays clear of the buttons along the right edge.
  const controlsWidth = isInteractive ? SIZES.touchTarget : 0;
  const camera = fitCamera(
    coordinates,
    { ...frame, width: frame.width - controlsWidth },
    FIT_MARGIN,
  );
  return panCamera(camera, { x: -controlsWidth / 2, y: 0 });
}

/** The camera follows the position, fits the content, or stays where the user put it. */
export function useMapCamera(options: MapCameraOptions): MapCamera {
  const { position, isInteractive } = options;
  const [state, setState] = useState<CameraState>({ isFollowing: true, camera: null });
  const followed = isInteractive && state.isFollowing ? position : null;

  if (followed && (!state.camera || getScreenDistance(state.camera, followed) > FOLLOW_THRESHOLD)) {
    setState({ isFollowing: true, camera: centerOn(followed, state.camera?.zoom ?? SURVEY_ZOOM) });
  }

  const camera = state.camera ?? fitContent(options);
  return {
    camera,
    isFollowing: followed !== null,
    followPosition: () =>
      setState({
        isFollowing: true,
        camera: position && centerOn(position, Math.max(camera.zoom, SURVEY_ZOOM)),
      }),
    showOverview: () => setState({ isFollowing: false, camera: null }),
    moveCamera: (target) => setState({ isFollowing: false, camera: target }),
    setZoom: (zoom) =>
      setState({ isFollowing: followed !== null, camera: centerOn(followed ?? camera, zoom) }),
  };
}
