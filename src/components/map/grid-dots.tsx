import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ACCURACY_CIRCLE_OPACITY, MAP_SIZES, MARKER_SHADOW } from '@/constants/map';
import { RADII } from '@/constants/theme';
import type { Coordinate } from '@/domain/geodesy';
import { getMetresPerDp } from '@/domain/map-camera';
import { createStylesHook } from '@/hooks/use-theme';
import type { MapPosition } from '@/services/map-view';

import { GridAnchor, type GridProjection } from './grid-anchor';

/** The circle is scaled from this radius, since a change of size would need a layout pass. */
const UNSCALED_RADIUS = 100;

interface DotProps<Position> {
  projection: GridProjection;
  position: Position;
}

export function StartDot({ projection, position }: DotProps<Coordinate>): ReactNode {
  const styles = useStyles();
  return (
    <GridAnchor projection={projection} coordinate={position}>
      <View style={styles.startDot} />
    </GridAnchor>
  );
}

export function PositionDot({ projection, position }: DotProps<Coordinate>): ReactNode {
  const styles = useStyles();
  return (
    <GridAnchor projection={projection} coordinate={position}>
      <View testID="map-position" style={styles.positionDot} />
    </GridAnchor>
  );
}

export function AccuracyCircle({ projection, position }: DotProps<MapPosition>): ReactNode {
  const styles = useStyles();
  const { liveCamera } = projection;
  const { accuracyM } = position;
  const animatedStyle = useAnimatedStyle(() => {
    const radius = Math.max(
      accuracyM / getMetresPerDp(liveCamera.get()),
      MAP_SIZES.positionHalo / 2,
    );
    return { transform: [{ scale: radius / UNSCALED_RADIUS }] };
  });
  return (
    <GridAnchor projection={projection} coordinate={position}>
      <Animated.View style={[styles.accuracyCircle, animatedStyle]} />
    </GridAnchor>
  );
}

const useStyles = createStylesHook((colors) => ({
  startDot: {
    width: MAP_SIZES.startDot + 2 * MAP_SIZES.dotOutline,
    height: MAP_SIZES.startDot + 2 * MAP_SIZES.dotOutline,
    borderWidth: MAP_SIZES.dotOutline,
    borderColor: colors.trace,
    borderRadius: RADII.pill,
    backgroundColor: colors.markerOutline,
  },
  positionDot: {
    width: MAP_SIZES.positionDot + 2 * MAP_SIZES.dotOutline,
    height: MAP_SIZES.positionDot + 2 * MAP_SIZES.dotOutline,
    borderWidth: MAP_SIZES.dotOutline,
    borderColor: colors.markerOutline,
    borderRadius: RADII.pill,
    backgroundColor: colors.position,
    boxShadow: MARKER_SHADOW,
  },
  accuracyCircle: {
    width: 2 * UNSCALED_RADIUS,
    height: 2 * UNSCALED_RADIUS,
    borderRadius: UNSCALED_RADIUS,
    backgroundColor: colors.position,
    opacity: ACCURACY_CIRCLE_OPACITY,
  },
}));
