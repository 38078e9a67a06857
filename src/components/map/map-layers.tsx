import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BaseMap } from '@/hooks/use-base-map';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/map-view';

import { GridMapView } from './grid-map-view';

/** Tiles load under the grid, which is removed once they are drawn. */
export function MapLayers({
  baseMap,
  ...viewProps
}: MapViewProps & { baseMap: BaseMap }): ReactNode {
  const { TileMapView } = useRuntime().services;
  const { scheme } = useTheme();
  return (
    <>
      {TileMapView && baseMap.tileLayer && (
        <View aria-hidden={baseMap.isGridVisible} style={StyleSheet.absoluteFill}>
          <TileMapView
            {...viewProps}
            layer={baseMap.tileLayer}
            colorScheme={scheme}
            onTilesLoad={baseMap.markTilesLoaded}
          />
        </View>
      )}
      {baseMap.isGridVisible && <GridMapView {...viewProps} />}
    </>
  );
}
