import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SIZES } from '@/constants/theme';
import type { Coordinate } from '@/domain/geodesy';
import { getScreenOffset, type Camera } from '@/domain/map-camera';

/** What positions a view on the grid without a render. */
export interface GridProjection {
  liveCamera: SharedValue<Camera>;
  centerX: number;
  centerY: number;
}

interface GridAnchorProps {
  projection: GridProjection;
  coordinate: Coordinate;
  isPressable?: boolean;
  children: ReactNode;
}

/** Centres `children` on a coordinate. They keep their size at every zoom. */
export function GridAnchor({
  projection: { liveCamera, centerX, centerY },
  coordinate: { lat, lon },
  isPressable = false,
  children,
}: GridAnchorProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenOffset(liveCamera.get(), { lat, lon });
    return { transform: [{ translateX: centerX + x }, { translateY: centerY + y }] };
  });
  return (
    <Animated.View style={[styles.anchor, !isPressable && styles.inert, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: -SIZES.touchTarget / 2,
    left: -SIZES.touchTarget / 2,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
});
