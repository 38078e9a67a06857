import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { SIZES, SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

const BUTTON_SPAN = SIZES.touchTarget + SPACING.sm;

/** Fades in behind the floating back button and two actions, so that they never cover text. */
export function ScrolledTitleBar({
  title,
  isVisible,
}: {
  title: string;
  isVisible: boolean;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.bar,
        { paddingTop: insets.top, pointerEvents: isVisible ? 'auto' : 'none' },
        fadeStyle,
      ]}
    >
      <View style={styles.title}>
        {isVisible && (
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  title: {
    height: BUTTON_SPAN + SPACING.sm,
    justifyContent: 'center',
    paddingLeft: SPACING.lg + BUTTON_SPAN + SPACING.xs,
    paddingRight: SPACING.lg + 2 * BUTTON_SPAN,
  },
}));
