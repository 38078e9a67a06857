import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type TextVariant } from '@/constants/theme';

import { OverlayTitle } from './overlay-title';
import { FontScaleLimit, Text } from './text';

interface TitleBarProps {
  title?: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  maxTitleLineCount?: number;
  isInOverlay?: boolean;
  leading?: ReactNode;
  /** The buttons after the title. */
  children?: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  titleVariant = 'title',
  maxTitleLineCount = 2,
  isInOverlay = false,
  leading,
  children,
}: TitleBarProps): ReactNode {
  const Title = isInOverlay ? OverlayTitle : Text;
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.texts}>
        <FontScaleLimit>
          {title ? (
            <Title role="heading" variant={titleVariant} numberOfLines={maxTitleLineCount}>
              {title}
            </Title>
          ) : null}
          {subtitle ? (
            <Text variant="subhead" color="onSurfaceVariant" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </FontScaleLimit>
      </View>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget + SPACING.sm + SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  texts: { flex: 1, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
