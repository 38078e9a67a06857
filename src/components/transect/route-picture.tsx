import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getRoutePathData } from '@/components/map/route-path';
import { SpeciesGlyph } from '@/components/species/species-icon';
import type { SpeciesPosition } from '@/database/transect-summaries';
import { projectToScreen } from '@/domain/map-camera';
import type { Route } from '@/domain/route';
import { useTheme } from '@/hooks/use-theme';

import {
  fitPictureViewport,
  MARKER_SIZE,
  PICTURE_HEIGHT,
  placeMarkers,
} from './route-picture-layout';

interface RoutePictureProps {
  route: Route;
  speciesPositions: readonly SpeciesPosition[];
}

/** A route with north up, its start, and a marker for each of its most frequent species. */
export function RoutePicture(props: RoutePictureProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.picture}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <RouteDrawing width={width} {...props} />}
    </View>
  );
}

function RouteDrawing({
  route,
  speciesPositions,
  width,
}: RoutePictureProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  const vertices = route.flat();
  const viewport = fitPictureViewport([...vertices, ...speciesPositions], width);
  const start = vertices[0] && projectToScreen(viewport, vertices[0]);
  const pathProps = {
    d: getRoutePathData(viewport, route),
    fill: 'none',
    stroke: colors.pictureTrace,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg width={width} height={PICTURE_HEIGHT}>
      <Path {...pathProps} strokeWidth={12} strokeOpacity={0.12} />
      <Path {...pathProps} strokeWidth={3.5} />
      {start && (
        <Circle
          cx={start.x}
          cy={start.y}
          r={5}
          fill={colors.onPicture}
          stroke={colors.pictureTrace}
          strokeWidth={2.5}
        />
      )}
      {placeMarkers(viewport, speciesPositions).map((marker) => (
        <SpeciesGlyph key={marker.speciesId} {...marker} size={MARKER_SIZE} outlineWidth={1.5} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ picture: { height: PICTURE_HEIGHT } });
