import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CAMERA_ANIMATION_MS } from '@/constants/map';
import {
  getFrameCenter,
  getScreenDistance,
  panCamera,
  zoomCamera,
  type Camera,
} from '@/domain/map-camera';
import type { MapViewProps } from '@/services/map-view';

/** A gesture reports its camera after this much movement, before it reveals the canvas's edge. */
const REDRAW_DISTANCE = 80;
const REDRAW_ZOOM_CHANGE = 0.3;
/** A fling travels as far as the finger would in this time. */
const FLING_DURATION_S = 0.12;
/** A longer move would only flash past, so it is not animated. */
const MAX_ANIMATED_DISTANCE = 1500;
const MAX_ANIMATED_ZOOM_CHANGE = 3;
const TIMING = { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

function isWithin(from: Camera, to: Camera, distance: number, zoomChange: number): boolean {
  'worklet';
  return getScreenDistance(from, to) <= distance && Math.abs(to.zoom - from.zoom) <= zoomChange;
}

function animateCamera(liveCamera: SharedValue<Camera>, target: Camera): void {
  'worklet';
  const isNear = isWithin(
    liveCamera.get(),
    target,
    MAX_ANIMATED_DISTANCE,
    MAX_ANIMATED_ZOOM_CHANGE,
  );
  liveCamera.set(isNear ? withTiming({ ...target }, TIMING) : target);
}

interface GridCamera {
  /** Follows the fingers on the UI thread. At rest it equals `viewport.camera`. */
  liveCamera: SharedValue<Camera>;
  gesture: ComposedGesture;
}

export function useGridCamera({
  viewport,
  isInteractive,
  onGestureStart,
  onCameraChange,
}: MapViewProps): GridCamera {
  const { lat, lon, zoom } = viewport.camera;
  const center = getFrameCenter(viewport);
  const liveCamera = useSharedValue<Camera>({ lat, lon, zoom });
  const reportedCamera = useSharedValue<Camera>({ lat, lon, zoom });
  const activeGestureCount = useSharedValue(0);

  useEffect(() => {
    if (!isInteractive) liveCamera.set({ lat, lon, zoom });
    else if (activeGestureCount.get() === 0) animateCamera(liveCamera, { lat, lon, zoom });
  }, [lat, lon, zoom, isInteractive, liveCamera, activeGestureCount]);

  const startGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    scheduleOnRN(onGestureStart);
  };

  const updateGesture = (camera: Camera): void => {
    'worklet';
    liveCamera.set(camera);
    if (isWithin(reportedCamera.get(), camera, REDRAW_DISTANCE, REDRAW_ZOOM_CHANGE)) return;
    reportedCamera.set(camera);
    scheduleOnRN(onCameraChange, camera);
  };

  const endGesture = (camera: Camera): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;
    animateCamera(liveCamera, camera);
    scheduleOnRN(onCameraChange, camera);
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      updateGesture(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const fling = { x: velocityX * FLING_DURATION_S, y: velocityY * FLING_DURATION_S };
      endGesture(panCamera(liveCamera.get(), fling));
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const pivot = { x: focalX - center.x, y: focalY - center.y };
      updateGesture(zoomCamera(liveCamera.get(), Math.log2(scaleChange), pivot));
    })
    .onEnd(() => {
      'worklet';
      endGesture(zoomCamera(liveCamera.get(), 0));
    });

  return { liveCamera, gesture: Gesture.Simultaneous(pan, pinch) };
}
