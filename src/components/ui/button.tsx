import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { FLOATING_SHADOW, RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { FontScaleLimit, Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; container?: ColorName }> = {
  primary: { content: 'onAccent', container: 'accent' },
  secondary: { content: 'onSurface', container: 'surfaceVariant' },
  quiet: { content: 'link' },
  destructive: { content: 'error', container: 'errorContainer' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = VARIANT_COLORS[variant];
  const isQuiet = variant === 'quiet';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        container && [styles.filled, { backgroundColor: colors[container] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && (
        <Icon icon={icon} color={content} size={isQuiet ? SIZES.smallIcon : SIZES.icon} />
      )}
      <Text
        variant={isQuiet ? 'subheadStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The bottom padding that lets a list scroll clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.control + 2 * SPACING.lg;

/** The main action of a tab, over the bottom right corner of its parent. */
export function FloatingButton(props: Omit<ButtonProps, 'variant' | 'style'>): ReactNode {
  return (
    <FontScaleLimit>
      <Button {...props} style={styles.floating} />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  filled: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
  floating: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    maxWidth: '90%',
    paddingRight: SPACING.xl,
    boxShadow: FLOATING_SHADOW,
  },
});
