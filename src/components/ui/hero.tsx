import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The height of the gradient at the bottom of a hero. Keep what matters above it. */
export const HERO_FADE_HEIGHT = 64;

interface HeroProps {
  /** The height below the status bar. */
  height: number;
  children: ReactNode;
}

/** A picture that reaches the screen's edges from inside padded content, and fades into the page. */
export function Hero({ height, children }: HeroProps): ReactNode {
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { height: height + insets.top }]}>
      {children}
      <LinearGradient
        colors={[`${background}00`, `${background}40`, `${background}D0`, background]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xl, overflow: 'hidden' },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: HERO_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
