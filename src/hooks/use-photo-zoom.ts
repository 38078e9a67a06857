import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize } from '@/services/photos';

const STEP_SCALE = 2.5;
const MAX_SCALE = 6;
/** Keeps two quick swipes from counting as a double tap. */
const MAX_TAP_DISTANCE = 32;

export interface PhotoZoomOptions {
  photo: ImageSize;
  frame: ImageSize;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch, double tap and pan for a photo that is fitted into `frame`. */
export function usePhotoZoom({ photo, frame, isZoomed, onZoomChange }: PhotoZoomOptions): {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
} {
  const scale = useSharedValue(1);
  // The photo's offset at scale 1, so that zooming keeps the same point in the centre.
  const offset = useSharedValue({ x: 0, y: 0 });
  const fitScale = Math.min(frame.width / photo.width, frame.height / photo.height);

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const maxX = Math.max(0, photo.width * fitScale - frame.width / scale.get()) / 2;
    const maxY = Math.max(0, photo.height * fitScale - frame.height / scale.get()) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function aimAt(x: number, y: number): void {
    'worklet';
    if (scale.get() === 1) offset.set({ x: frame.width / 2 - x, y: frame.height / 2 - y });
  }

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
    else if (scale.get() === 1) scale.set(withTiming(STEP_SCALE));
  }, [isZoomed, scale]);

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => aimAt(focalX, focalY))
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onStart(() => offset.set(clampOffset(offset.get().x, offset.get().y)))
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(clampOffset(x + changeX / scale.get(), y + changeY / scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      aimAt(x, y);
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
