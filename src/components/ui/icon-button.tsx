import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { FLOATING_SHADOW, RADII, SIZES, type ColorName } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over a map or a photo. */
  variant?: 'outlined' | 'floating' | 'tonal' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  tonal: { backgroundColor: colors.surfaceVariant, borderRadius: RADII.field },
  plain: {},
}));
