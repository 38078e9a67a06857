import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SIZES, SPACING, type IconColorName } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Icon, RoundIcon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  /** A string becomes a caption. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  iconColor?: IconColorName;
  /** Replaces the round icon, with a species icon or a thumbnail. */
  leading?: ReactNode;
  /** A string becomes a muted value. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  disabled,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  // The icon is decorative, and large words need its width.
  const hasIcon = !useHasLargeText() && icon !== undefined;
  const content = (
    <>
      {hasIcon ? <RoundIcon icon={icon} color={isDestructive ? 'rose' : iconColor} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </View>
      {typeof trailing === 'string' ? (
        <Text variant="subhead" color="onSurfaceVariant" align="right" style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
});
