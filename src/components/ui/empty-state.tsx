import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type IconColorName } from '@/constants/theme';

import { RoundIcon } from './icon';
import { Text } from './text';

const ICON_SIZE = 80;
const MAX_CONTENT_WIDTH = 340;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  iconColor?: IconColorName;
  /** Replaces the round icon. */
  illustration?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** A centred message that fills its parent: nothing to list, a result or a failure. */
export function EmptyState({
  title,
  message,
  icon,
  iconColor,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? <RoundIcon icon={icon} color={iconColor} size={ICON_SIZE} /> : illustration}
      <View style={styles.block}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" color="onSurfaceVariant" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.block}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  block: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.sm },
});
