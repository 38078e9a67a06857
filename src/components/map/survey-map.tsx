import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, StyleSheet, View } from 'react-native';

import { MAX_ZOOM, type EdgePadding } from '@/domain/map-camera';
import {
  createFindIndex,
  getTileRange,
  MAX_GUIDE_VERTEX_COUNT,
  MAX_ROUTE_VERTEX_COUNT,
  type MapFind,
} from '@/domain/map-markers';
import { simplifyRoute, type Route } from '@/domain/route';
import { useBaseMap } from '@/hooks/use-base-map';
import { useMapCamera } from '@/hooks/use-map-camera';
import { useMapMarkers } from '@/hooks/use-map-markers';
import type { MapMarker, MapPosition } from '@/services/map-view';

import { ClusterSheet } from './cluster-sheet';
import { MapControls } from './map-controls';
import { MapLayers } from './map-layers';

const EMPTY_ROUTE: Route = [];
const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

interface SurveyMapProps {
  route?: Route;
  finds: readonly MapFind[];
  guideRoute?: Route;
  position?: MapPosition | null;
  /** A static map fits its content. An interactive one has gestures and controls. */
  isInteractive?: boolean;
  /** The edges that the screen's own overlays cover. */
  padding?: Partial<EdgePadding>;
  onFindPress?: (findId: string) => void;
}

/** Fills its parent with the route and the finds, on tiles or on the offline grid. */
export function SurveyMap({
  route = EMPTY_ROUTE,
  finds,
  guideRoute = EMPTY_ROUTE,
  position = null,
  isInteractive = false,
  padding,
  onFindPress,
}: SurveyMapProps): ReactNode {
  const { t } = useTranslation();
  const baseMap = useBaseMap();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(() =>
    Dimensions.get('window'),
  );
  const [clusterList, setClusterList] = useState({ isVisible: false, finds: [] as MapFind[] });

  const drawnRoute = simplifyRoute(route, MAX_ROUTE_VERTEX_COUNT);
  const drawnGuideRoute = simplifyRoute(guideRoute, MAX_GUIDE_VERTEX_COUNT);
  const findIndex = createFindIndex(finds);
  // A gesture on an empty map would stop it from following the first fix.
  const isEmpty = !position && route.length + guideRoute.length + finds.length === 0;
  const hasControls = isInteractive && !isEmpty;
  const frame = { width, height, padding: { ...NO_PADDING, ...padding } };
  const mapCamera = useMapCamera({
    frame,
    routes: [drawnRoute, drawnGuideRoute],
    finds,
    position,
    isInteractive,
  });
  const { camera, moveCamera } = mapCamera;
  const { zoom } = camera;
  const viewport = { ...frame, camera };
  const markers = useMapMarkers(findIndex, getTileRange(viewport));

  function handleMarkerPress({ id, clusterId, lat, lon }: MapMarker): void {
    if (clusterId === null) return onFindPress?.(id);
    const expansionZoom = findIndex.getExpansionZoom(clusterId);
    if (isInteractive && expansionZoom > zoom && expansionZoom <= MAX_ZOOM) {
      moveCamera({ lat, lon, zoom: expansionZoom });
    } else {
      setClusterList({ isVisible: true, finds: findIndex.getClusterFinds(clusterId) });
    }
  }

  return (
    <View
      role="group"
      aria-label={t('map.label')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.map}
    >
      <MapLayers
        baseMap={baseMap}
        viewport={viewport}
        route={drawnRoute}
        guideRoute={drawnGuideRoute}
        markers={markers}
        position={position}
        isInteractive={hasControls}
        onGestureStart={() => moveCamera(camera)}
        onCameraChange={moveCamera}
        onMarkerPress={onFindPress && handleMarkerPress}
      />
      {hasControls && (
        <MapControls
          padding={frame.padding}
          mapCamera={mapCamera}
          baseMap={baseMap}
          hasPosition={position !== null}
        />
      )}
      {onFindPress && (
        <ClusterSheet
          {...clusterList}
          onFindPress={onFindPress}
          onClose={() => setClusterList({ ...clusterList, isVisible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
