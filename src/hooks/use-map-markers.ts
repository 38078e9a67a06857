import { useTranslation } from 'react-i18next';

import type { FindIndex, TileRange } from '@/domain/map-markers';
import type { MapMarker } from '@/services/map-view';

import { useLocalName } from './use-local-name';

/** Depends on the range's values only, so the result keeps its identity while the camera drifts. */
export function useMapMarkers(
  index: FindIndex,
  { zoom, minX, minY, maxX, maxY }: TileRange,
): MapMarker[] {
  const { t } = useTranslation();
  const getLocalName = useLocalName();
  return index.getClusters({ zoom, minX, minY, maxX, maxY }).map(({ firstFind, ...cluster }) => ({
    ...cluster,
    id: firstFind.id,
    speciesId: firstFind.speciesId,
    label:
      cluster.clusterId === null
        ? t('map.findMarker', {
            name: getLocalName(firstFind.speciesId),
            abundance: firstFind.abundance,
          })
        : t('common.counts.finds', { count: cluster.findCount }),
  }));
}
