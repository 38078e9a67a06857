import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { MAX_ZOOM, MIN_ZOOM, zoomCamera, type EdgePadding } from '@/domain/map-camera';
import type { BaseMap } from '@/hooks/use-base-map';
import type { MapCamera } from '@/hooks/use-map-camera';

import { LayerButton } from './layer-button';
import { ScaleBar } from './scale-bar';

/** Google's logo takes the bottom left corner inside the padding, and must stay visible. */
const ATTRIBUTION_HEIGHT = 24;

interface MapControlsProps {
  padding: EdgePadding;
  mapCamera: MapCamera;
  baseMap: BaseMap;
  hasPosition: boolean;
}

export function MapControls({
  padding,
  mapCamera,
  baseMap,
  hasPosition,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const { camera, isFollowing, setZoom } = mapCamera;
  const canFollow = hasPosition && !isFollowing;
  return (
    <View style={[styles.controls, padding, !baseMap.isGridVisible && styles.aboveAttribution]}>
      <View style={styles.legend}>
        <ScaleBar camera={camera} hasBackground={!baseMap.isGridVisible} />
      </View>
      <View style={styles.buttons}>
        <View style={styles.buttonGroup}>
          <IconButton
            variant="floating"
            icon={Plus}
            label={t('map.zoomIn')}
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => setZoom(zoomCamera(camera, 1).zoom)}
          />
          <IconButton
            variant="floating"
            icon={Minus}
            label={t('map.zoomOut')}
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => setZoom(zoomCamera(camera, -1).zoom)}
          />
        </View>
        <View style={styles.buttonGroup}>
          {baseMap.hasTileLayers && <LayerButton baseMap={baseMap} />}
          <IconButton
            variant="floating"
            icon={canFollow ? Navigation : Scan}
            label={t(canFollow ? 'map.followPosition' : 'map.showOverview')}
            onPress={canFollow ? mapCamera.followPosition : mapCamera.showOverview}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  aboveAttribution: { paddingBottom: SPACING.md + ATTRIBUTION_HEIGHT },
  legend: {
    alignSelf: 'flex-end',
    pointerEvents: 'none',
  },
  // On a short screen the two groups wrap into two columns.
  buttons: {
    flex: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  buttonGroup: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
