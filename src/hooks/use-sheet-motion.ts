import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OPACITIES, TRANSITION_DURATION_MS } from '@/constants/theme';

const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

/** Reanimated skips these transitions when the system asks for reduced motion. */
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in and out, and calls `onClose` when it is dragged far or fast enough. */
export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isVisible ? 1 : 0, TIMING));
  }, [isVisible, openFraction]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      dragDistance.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The sheet also returns after onClose, which a form with changes may refuse.
      dragDistance.set(withDelay(shouldClose ? TRANSITION_DURATION_MS : 0, withTiming(0, TIMING)));
    });

  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * height + dragDistance.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() * OPACITIES.scrim }));

  return { dragGesture, panelStyle, scrimStyle };
}
