import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { METRES_PER_KILOMETRE } from '@/domain/geodesy';
import type { Camera } from '@/domain/map-camera';
import { getMapScale } from '@/domain/map-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createStylesHook } from '@/hooks/use-theme';

const LINE_WIDTH = 2;

interface ScaleBarProps {
  camera: Camera;
  /** Keeps the text legible over imagery. */
  hasBackground: boolean;
}

export function ScaleBar({ camera, hasBackground }: ScaleBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatKilometers, formatMeters } = useFormatters();
  const { distanceM, length } = getMapScale(camera);
  const distance =
    distanceM < METRES_PER_KILOMETRE ? formatMeters(distanceM) : formatKilometers(distanceM, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance })}
      style={[styles.scale, hasBackground && styles.background]}
    >
      <Text variant="figureSmall" color="onSurfaceVariant">
        {distance}
      </Text>
      <View style={[styles.bar, { width: length }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scale: { alignItems: 'center', padding: SPACING.xs },
  background: { borderRadius: SPACING.sm, backgroundColor: colors.surface },
  bar: {
    height: SPACING.sm,
    marginTop: -SPACING.xs,
    borderWidth: LINE_WIDTH,
    borderTopWidth: 0,
    borderColor: colors.onSurfaceVariant,
  },
}));
