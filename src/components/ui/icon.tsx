import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_COLORS, RADII, SIZES, type ColorName, type IconColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph. The control or text beside it carries the meaning for screen readers. */
export function Icon({
  icon: Glyph,
  color = 'onSurface',
  size = SIZES.icon,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface RoundIconProps {
  icon: LucideIcon;
  color?: IconColorName;
  size?: number;
}

export function RoundIcon({
  icon,
  color = 'brown',
  size = SIZES.rowIcon,
}: RoundIconProps): ReactNode {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: ICON_COLORS[color] }]}
    >
      <Icon icon={icon} color="onAccent" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
