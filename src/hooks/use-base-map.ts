import { useEffect, useState } from 'react';
import { z } from 'zod';

import type { TileLayer, TileLoad } from '@/services/map-view';
import { defineStoredValue } from '@/state/stored-value';

import { useIsForeground } from './use-is-foreground';
import { useRuntime } from './use-runtime';

export const MAP_LAYERS = ['satellite', 'terrain', 'grid'] as const;
type MapLayer = (typeof MAP_LAYERS)[number];

const TILE_TIMEOUT_MS = 10_000;
const storedLayer = defineStoredValue('mapLayer', z.enum(MAP_LAYERS));

export interface BaseMap {
  /** False in a build without a map key. */
  hasTileLayers: boolean;
  /** The layer to load or show, or null for the grid alone. */
  tileLayer: TileLayer | null;
  /** The grid also covers tiles that are loading, so the trace is visible at once. */
  isGridVisible: boolean;
  hasTimedOut: boolean;
  selectLayer: (layer: MapLayer) => void;
  markTilesLoaded: (load: TileLoad) => void;
}

/** Chooses between tiles and the grid. The user's choice is remembered, and a timeout is not. */
export function useBaseMap(): BaseMap {
  const { keyValueStore, TileMapView } = useRuntime().services;
  const isForeground = useIsForeground();
  const [layer, setLayer] = useState(() => storedLayer.read(keyValueStore) ?? 'satellite');
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');
  const [hasSelectedLayer, setHasSelectedLayer] = useState(false);

  const hasTileLayers = TileMapView !== null;
  const hasTimedOut = tileStatus === 'timedOut';
  const tileLayer = hasTileLayers && layer !== 'grid' && !hasTimedOut ? layer : null;

  // A map in the background draws nothing, so that time does not count.
  const isLoading = tileLayer !== null && tileStatus === 'loading' && isForeground;
  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(() => setTileStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return {
    hasTileLayers,
    tileLayer,
    isGridVisible: tileLayer === null || tileStatus === 'loading',
    hasTimedOut,
    selectLayer(selectedLayer) {
      setLayer(selectedLayer);
      setHasSelectedLayer(true);
      // A tile view that is already mounted reports no second load.
      if (tileLayer === null) setTileStatus('loading');
      storedLayer.write(keyValueStore, selectedLayer);
    },
    markTilesLoaded({ mayBeBlank }) {
      // A user who has just asked for tiles sees the result, which may be cached imagery.
      if (!mayBeBlank || hasSelectedLayer) setTileStatus('loaded');
    },
  };
}
