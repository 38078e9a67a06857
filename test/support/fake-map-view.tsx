import { useEffect } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { Coordinate } from '@/domain/geodesy';
import type { TileLoad, TileMapViewProps } from '@/services/map-view';

function formatCoordinate({ lat, lon }: Coordinate) {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** A map whose tiles never load, as in airplane mode. It lists what it would draw as coordinates. */
export function OfflineMapView({
  route,
  guideRoute,
  markers,
  position,
  onMarkerPress,
}: TileMapViewProps) {
  return (
    <View testID="fake-map">
      {route.map((segment, index) => (
        <Text key={index} testID="fake-map-segment">
          {segment.map(formatCoordinate).join(' ')}
        </Text>
      ))}
      {guideRoute.map((segment, index) => (
        <Text key={index} testID="fake-map-guide-segment">
          {segment.map(formatCoordinate).join(' ')}
        </Text>
      ))}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="fake-map-marker"
          role="button"
          aria-label={marker.label}
          onPress={() => onMarkerPress?.(marker)}
        >
          <Text>{formatCoordinate(marker)}</Text>
        </Pressable>
      ))}
      {position && <Text testID="fake-map-position">{formatCoordinate(position)}</Text>}
    </View>
  );
}

/** The same map, whose tiles load at once. */
export function FakeMapView({
  mayBeBlank = false,
  ...props
}: TileMapViewProps & Partial<TileLoad>) {
  const { onTilesLoad } = props;
  useEffect(() => onTilesLoad({ mayBeBlank }), [onTilesLoad, mayBeBlank]);
  return <OfflineMapView {...props} />;
}
