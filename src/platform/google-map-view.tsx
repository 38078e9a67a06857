import { getNetworkStateAsync } from 'expo-network';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera as GoogleCamera } from 'react-native-maps';

import { CAMERA_ANIMATION_MS } from '@/constants/map';
import { THEMES } from '@/constants/theme';
import { MAX_ZOOM, type Camera } from '@/domain/map-camera';
import type { MapMarker, TileMapViewProps } from '@/services/map-view';

import { FindMarkers, GuideLines, PositionOverlay, toLatLng, TraceLines } from './google-overlays';

function toGoogleCamera(camera: Camera): GoogleCamera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** Android crashes if this mounts in a build without a map key. */
export function GoogleMapView({
  viewport,
  route,
  guideRoute,
  markers,
  position,
  isInteractive,
  layer,
  colorScheme,
  onGestureStart,
  onCameraChange,
  onMarkerPress,
  onTilesLoad,
}: TileMapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const isGestureActiveRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { colors } = THEMES[colorScheme];
  const { lat, lon, zoom } = viewport.camera;
  // iOS centres the map on a tapped marker whatever `moveOnMarkerPress` says, so a tap also syncs.
  const [markerPressCount, setMarkerPressCount] = useState(0);

  useEffect(() => {
    // The native view ignores camera commands until it is ready.
    if (!isReady || isGestureActiveRef.current) return;
    const camera = toGoogleCamera({ lat, lon, zoom });
    if (isInteractive) mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
    else mapRef.current?.setCamera(camera);
  }, [lat, lon, zoom, isReady, isInteractive, markerPressCount]);

  function handleMoveStart(isGesture = false): void {
    if (!isGesture) return;
    isGestureActiveRef.current = true;
    onGestureStart();
  }

  async function handleMoveEnd(): Promise<void> {
    if (!isGestureActiveRef.current) return;
    isGestureActiveRef.current = false;
    // The event's region has no zoom, and its centre ignores the padding.
    const camera = await mapRef.current?.getCamera();
    if (!camera) return;
    const { latitude, longitude } = camera.center;
    onCameraChange({ lat: latitude, lon: longitude, zoom: camera.zoom ?? zoom });
  }

  async function handleMapLoad(): Promise<void> {
    // Android reports only tiles that have loaded. iOS also reports those that have failed.
    const mayBeBlank = Platform.OS === 'ios' && !(await getNetworkStateAsync()).isConnected;
    onTilesLoad({ mayBeBlank });
  }

  function handleMarkerPress(marker: MapMarker): void {
    setMarkerPressCount((count) => count + 1);
    onMarkerPress?.(marker);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={layer}
      userInterfaceStyle={colorScheme}
      initialCamera={toGoogleCamera(viewport.camera)}
      // The padding also moves Google's logo out from under the screen's overlays.
      mapPadding={viewport.padding}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => void handleMapLoad()}
      onRegionChangeStart={(_region, { isGesture }) => handleMoveStart(isGesture)}
      onRegionChangeComplete={() => void handleMoveEnd()}
    >
      <GuideLines route={guideRoute} colors={colors} camera={viewport.camera} />
      <TraceLines route={route} colors={colors} />
      <FindMarkers markers={markers} onMarkerPress={handleMarkerPress} />
      {position && <PositionOverlay position={position} colors={colors} camera={viewport.camera} />}
    </MapView>
  );
}
