import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getFrameCenter } from '@/domain/map-camera';
import { useGridCamera } from '@/hooks/use-grid-camera';
import { useTheme } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/map-view';

import { GridCanvas } from './grid-canvas';
import { AccuracyCircle, PositionDot, StartDot } from './grid-dots';
import { GridMarkers } from './grid-markers';

/** The map that needs no key and no network. */
export function GridMapView(props: MapViewProps): ReactNode {
  const { viewport, route, guideRoute, markers, position, isInteractive, onMarkerPress } = props;
  const { colors } = useTheme();
  const { liveCamera, gesture } = useGridCamera(props);
  const { lat, lon, zoom } = viewport.camera;
  const center = getFrameCenter(viewport);
  const projection = { liveCamera, centerX: center.x, centerY: center.y };
  const start = route[0]?.[0];

  const map = (
    <View
      testID="grid-map"
      collapsable={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapBackground }]}
    >
      {/* A new canvas mounts with its own transform. An updated one would get it a frame late. */}
      <GridCanvas
        key={`${lat} ${lon} ${zoom}`}
        viewport={viewport}
        route={route}
        guideRoute={guideRoute}
        isInteractive={isInteractive}
        liveCamera={liveCamera}
      />
      {position && <AccuracyCircle projection={projection} position={position} />}
      {start && <StartDot projection={projection} position={start} />}
      {position && <PositionDot projection={projection} position={position} />}
      <GridMarkers projection={projection} markers={markers} onMarkerPress={onMarkerPress} />
    </View>
  );
  return isInteractive ? <GestureDetector gesture={gesture}>{map}</GestureDetector> : map;
}
