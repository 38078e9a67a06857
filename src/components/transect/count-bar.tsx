import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ICON_COLORS, RADII, SPACING, type IconColorName } from '@/constants/theme';
import type { CountCategory } from '@/domain/statistics';
import { createStylesHook } from '@/hooks/use-theme';

export const CATEGORY_COLORS: Record<CountCategory, IconColorName> = {
  live: 'green',
  dead: 'rose',
  eggOrLarva: 'teal',
  exuvia: 'brown',
};

interface CountBarProps {
  value: number;
  /** The value that fills the bar. */
  maxValue: number;
  category: CountCategory;
}

/** A decorative bar. The figure beside it carries the value. */
export function CountBar({ value, maxValue, category }: CountBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = ICON_COLORS[CATEGORY_COLORS[category]];
  return (
    <View style={styles.track}>
      {value > 0 && (
        <View style={[styles.bar, { width: `${(100 * value) / maxValue}%`, backgroundColor }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
  bar: { flex: 1, minWidth: SPACING.xs, borderRadius: RADII.pill },
}));
