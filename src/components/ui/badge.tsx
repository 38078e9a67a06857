import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Sets the label in the monospaced font. */
  isFigure?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
}

export function Badge({
  label,
  tone = 'info',
  icon,
  isFigure,
  'aria-label': spokenLabel,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONES[tone];
  return (
    <View
      accessible
      role={spokenLabel ? 'img' : undefined}
      aria-label={spokenLabel}
      style={[styles.badge, { backgroundColor: colors[container] }]}
    >
      {icon && <Icon icon={icon} color={content} size={SIZES.smallIcon} />}
      <Text
        variant={isFigure ? 'figureSmall' : 'captionStrong'}
        color={content}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
  label: { flexShrink: 1 },
});
