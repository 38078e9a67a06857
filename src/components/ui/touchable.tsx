import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITIES } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button, unless `role` differs, that dims when pressed or disabled. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITIES.pressed },
        disabled && { opacity: OPACITIES.disabled },
      ]}
      {...props}
    />
  );
}
