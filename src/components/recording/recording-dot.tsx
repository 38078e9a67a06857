import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { createStylesHook } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 900;
const HALO_OPACITY = 0.25;

/** A dot whose halo pulses while it is visible. Reanimated skips the pulse for reduced motion. */
export function RecordingDot(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const scale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    scale.set(withRepeat(withTiming(0.7, { duration: PULSE_DURATION_MS }), -1, true));
    return () => {
      cancelAnimation(scale);
      scale.set(1);
    };
  }, [scale, isFocused, isForeground]);

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.halo, haloStyle]} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { width: SIZES.icon, height: SIZES.icon, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.success,
    opacity: HALO_OPACITY,
  },
  dot: {
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.success,
  },
}));
