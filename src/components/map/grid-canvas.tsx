import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { MAP_SIZES } from '@/constants/map';
import {
  getFrameCenter,
  getMetresPerDp,
  getScreenOffset,
  projectToScreen,
  type Camera,
  type Viewport,
} from '@/domain/map-camera';
import { getMapScale } from '@/domain/map-scale';
import { useTheme } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/map-view';

import { getRoutePathData } from './route-path';

/** The canvas extends this far past each edge, so that a pan reveals drawn content. */
const OVERSCAN = 128;
const CELLS_PER_SCALE_BAR = 2;

function getLineOffsets(origin: number, spacing: number, length: number): string[] {
  const first = origin - Math.floor(origin / spacing) * spacing;
  const lineCount = Math.ceil((length - first) / spacing);
  return Array.from({ length: lineCount }, (_, index) => (first + index * spacing).toFixed(1));
}

function getGridPathData(viewport: Viewport): string {
  const { camera, width, height } = viewport;
  // Measured from a whole degree, so that the lines stay on the ground during a pan.
  const anchor = { lat: Math.round(camera.lat), lon: Math.round(camera.lon), zoom: camera.zoom };
  const spacing = getMapScale(camera).distanceM / CELLS_PER_SCALE_BAR / getMetresPerDp(anchor);
  const origin = projectToScreen(viewport, anchor);
  return [
    ...getLineOffsets(origin.x, spacing, width).map((x) => `M${x} 0V${height}`),
    ...getLineOffsets(origin.y, spacing, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

interface GridCanvasProps extends Pick<
  MapViewProps,
  'viewport' | 'route' | 'guideRoute' | 'isInteractive'
> {
  liveCamera: SharedValue<Camera>;
}

/** The grid and the routes, drawn for `viewport.camera` and transformed to `liveCamera`. */
export function GridCanvas({
  viewport,
  route,
  guideRoute,
  isInteractive,
  liveCamera,
}: GridCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { camera } = viewport;
  const overscan = isInteractive ? OVERSCAN : 0;
  const width = viewport.width + 2 * overscan;
  const height = viewport.height + 2 * overscan;
  const canvas = { ...viewport, width, height };
  const center = getFrameCenter(canvas);
  const tracePathData = getRoutePathData(canvas, route);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenOffset(liveCamera.get(), camera);
    const scale = 2 ** (liveCamera.get().zoom - camera.zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.canvas,
        { top: -overscan, left: -overscan, transformOrigin: [center.x, center.y, 0] },
        animatedStyle,
      ]}
    >
      <Svg width={width} height={height}>
        <Path d={getGridPathData(canvas)} stroke={colors.mapGridLine} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            testID="map-guide"
            d={getRoutePathData(canvas, guideRoute)}
            stroke={colors.onSurfaceVariant}
            strokeWidth={MAP_SIZES.guideWidth}
            strokeDasharray={[MAP_SIZES.guideDash, MAP_SIZES.guideDash]}
          />
          <Path
            d={tracePathData}
            stroke={colors.traceCasing}
            strokeWidth={MAP_SIZES.traceCasingWidth}
          />
          <Path
            testID="map-trace"
            d={tracePathData}
            stroke={colors.trace}
            strokeWidth={MAP_SIZES.traceWidth}
          />
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
