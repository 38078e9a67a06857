import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** The area behind a sheet or a dialog. Its parent animates the opacity. Screen readers skip it. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={{ flex: 1, backgroundColor: colors.scrim }}
    />
  );
}
