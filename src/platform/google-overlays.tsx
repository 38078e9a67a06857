import { Fragment, type ReactNode } from 'react';
import { PixelRatio, Platform, type ImageRequireSource } from 'react-native';
import { Circle, Marker, Polyline, type LatLng, type MapMarkerProps } from 'react-native-maps';

import { ACCURACY_CIRCLE_OPACITY, MAP_SIZES } from '@/constants/map';
import type { Colors } from '@/constants/theme';
import type { Coordinate } from '@/domain/geodesy';
import { getMetresPerDp, type Camera } from '@/domain/map-camera';
import type { Route } from '@/domain/route';
import type { MapMarker, MapPosition } from '@/services/map-view';

import { getMarkerImage, POSITION_IMAGE, START_IMAGE } from './marker-images';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { accuracy: 1, guide: 2, casing: 3, trace: 4, start: 5, position: 6, find: 7 };
const ACCURACY_CIRCLE_ALPHA_HEX = Math.round(ACCURACY_CIRCLE_OPACITY * 255).toString(16);

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function toPolylines(route: Route): LatLng[][] {
  return route.filter((segment) => segment.length > 1).map((segment) => segment.map(toLatLng));
}

interface ImageMarkerProps extends Pick<MapMarkerProps, 'title' | 'zIndex' | 'onPress'> {
  coordinate: Coordinate;
  source: ImageRequireSource;
}

/**
 * A marker that tracks view changes redraws every 40 ms. Without tracking, iOS may snapshot `image`
 * before it loads, so it gets `icon`, which Android's marker does not implement.
 */
function ImageMarker({ coordinate, source, ...props }: ImageMarkerProps): ReactNode {
  return (
    <Marker
      {...props}
      {...(Platform.OS === 'ios' ? { icon: source } : { image: source })}
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
    />
  );
}

interface LinesProps {
  route: Route;
  colors: Colors;
}

export function TraceLines({ route, colors }: LinesProps): ReactNode {
  const start = route[0]?.[0];
  return (
    <>
      {toPolylines(route).map((coordinates, index) => (
        <Fragment key={index}>
          <Polyline
            coordinates={coordinates}
            strokeColor={colors.traceCasing}
            strokeWidth={MAP_SIZES.traceCasingWidth}
            zIndex={Z_INDEXES.casing}
          />
          <Polyline
            coordinates={coordinates}
            strokeColor={colors.trace}
            strokeWidth={MAP_SIZES.traceWidth}
            zIndex={Z_INDEXES.trace}
          />
        </Fragment>
      ))}
      {start && <ImageMarker coordinate={start} source={START_IMAGE} zIndex={Z_INDEXES.start} />}
    </>
  );
}

export function GuideLines({ route, colors, camera }: LinesProps & { camera: Camera }): ReactNode {
  // A dash length is in metres on iOS and in pixels on Android.
  const unitsPerDp = Platform.OS === 'ios' ? getMetresPerDp(camera) : PixelRatio.get();
  const dashLength = MAP_SIZES.guideDash * unitsPerDp;
  return toPolylines(route).map((coordinates, index) => (
    <Polyline
      key={index}
      coordinates={coordinates}
      // Blue is the one line colour that shows on both imagery and terrain.
      strokeColor={colors.position}
      strokeWidth={MAP_SIZES.guideWidth}
      lineCap="butt"
      lineDashPattern={[dashLength, dashLength]}
      zIndex={Z_INDEXES.guide}
    />
  ));
}

interface FindMarkersProps {
  markers: readonly MapMarker[];
  onMarkerPress: (marker: MapMarker) => void;
}

export function FindMarkers({ markers, onMarkerPress }: FindMarkersProps): ReactNode {
  return markers.map((marker) => (
    <ImageMarker
      key={marker.id}
      coordinate={marker}
      source={getMarkerImage(marker)}
      // The title is all that a screen reader gets from a Google marker.
      title={marker.label}
      zIndex={Z_INDEXES.find}
      onPress={() => onMarkerPress(marker)}
    />
  ));
}

interface PositionOverlayProps {
  position: MapPosition;
  colors: Colors;
  camera: Camera;
}

/** Draws the app's own fix. `showsUserLocation` would start a second, unfiltered receiver. */
export function PositionOverlay({ position, colors, camera }: PositionOverlayProps): ReactNode {
  const haloRadiusM = (MAP_SIZES.positionHalo / 2) * getMetresPerDp(camera);
  return (
    <>
      <Circle
        center={toLatLng(position)}
        radius={Math.max(position.accuracyM, haloRadiusM)}
        fillColor={colors.position + ACCURACY_CIRCLE_ALPHA_HEX}
        strokeColor="transparent"
        zIndex={Z_INDEXES.accuracy}
      />
      <ImageMarker coordinate={position} source={POSITION_IMAGE} zIndex={Z_INDEXES.position} />
    </>
  );
}
