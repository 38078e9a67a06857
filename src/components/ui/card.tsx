import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  /** `tonal` is for read-only values among editable fields. */
  variant?: 'outlined' | 'tonal';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADII.card, overflow: 'hidden' },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  tonal: { backgroundColor: colors.surfaceVariant },
}));
