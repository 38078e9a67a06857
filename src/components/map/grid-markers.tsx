import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SpeciesIcon } from '@/components/species/species-icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAP_SIZES, MARKER_SHADOW } from '@/constants/map';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import type { MapMarker, MapViewProps } from '@/services/map-view';

import { GridAnchor, type GridProjection } from './grid-anchor';

const ENTRANCE_SCALE = 0.4;
/** Reanimated skips it when the system asks for reduced motion. */
const ENTRANCE_SPRING = { duration: 300, dampingRatio: 0.6 };
const BADGE_SIZE = 22;

interface GridMarkersProps extends Pick<MapViewProps, 'markers' | 'onMarkerPress'> {
  projection: GridProjection;
}

export function GridMarkers({ markers, projection, onMarkerPress }: GridMarkersProps): ReactNode {
  const styles = useStyles();
  // North-east first, so that a neighbour never covers the count at a marker's top right.
  const sortedMarkers = [...markers].sort((a, b) => b.lat + b.lon - (a.lat + a.lon));
  return sortedMarkers.map((marker) => (
    <GridAnchor key={marker.id} projection={projection} coordinate={marker} isPressable>
      {onMarkerPress ? (
        <Touchable
          aria-label={marker.label}
          onPress={() => onMarkerPress(marker)}
          style={styles.target}
        >
          <MarkerIcon marker={marker} />
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={marker.label}>
          <MarkerIcon marker={marker} />
        </View>
      )}
    </GridAnchor>
  ));
}

function MarkerIcon({ marker: { speciesId, findCount } }: { marker: MapMarker }): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(ENTRANCE_SCALE);
  useEffect(() => scale.set(withSpring(1, ENTRANCE_SPRING)), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View aria-hidden style={[styles.icon, animatedStyle]}>
      <SpeciesIcon speciesId={speciesId} size={MAP_SIZES.marker} />
      {findCount > 1 && (
        <View style={styles.badgeSlot}>
          <View style={styles.badge}>
            <Text variant="figureSmall" color="onTabIndicator" allowFontScaling={false}>
              {findCount}
            </Text>
          </View>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: {
    padding: MAP_SIZES.markerOutline,
    borderRadius: RADII.pill,
    backgroundColor: colors.markerOutline,
    boxShadow: MARKER_SHADOW,
  },
  // Wider than the icon, so that a count of four digits stays on one line.
  badgeSlot: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    left: -SPACING.lg,
    alignItems: 'flex-end',
  },
  badge: {
    minWidth: BADGE_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabIndicator,
  },
}));
