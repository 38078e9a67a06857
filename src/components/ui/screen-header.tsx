import { LinearGradient } from 'expo-linear-gradient';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { createStylesHook, useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { TitleBar } from './title-bar';

export interface ScreenHeaderProps {
  /**
   * `page` has a back button and `form` a close button. `tab` has a large title and ends at the tab
   * bar. `hero` floats over content that starts with a `Hero`, and shows its title once that has
   * scrolled away. `bare` has no way back, for use outside the navigator.
   */
  kind?: 'page' | 'form' | 'tab' | 'hero' | 'bare';
  title?: string;
  subtitle?: string;
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
}

const TITLE_VARIANTS = {
  page: 'title',
  form: 'title',
  tab: 'largeTitle',
  hero: 'heading',
  bare: 'title',
} as const;

export function ScreenHeader({
  kind = 'page',
  title,
  subtitle,
  actions,
  isScrolled,
}: ScreenHeaderProps & { isScrolled: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFloating = kind === 'hero';
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
  const backButton = (kind === 'page' || isFloating) && (
    <IconButton icon={ArrowLeft} label={t('common.actions.back')} onPress={goBack} />
  );
  return (
    <View
      style={[
        { paddingTop: insets.top },
        isFloating && styles.floating,
        !isScrolled && styles.passThrough,
      ]}
    >
      {isFloating && <StatusBarFade height={insets.top + SPACING.xl} />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <TitleBar
        title={isFloating && !isScrolled ? undefined : title}
        titleVariant={TITLE_VARIANTS[kind]}
        maxTitleLineCount={isFloating ? 1 : 2}
        subtitle={subtitle}
        leading={backButton}
      >
        {actions}
        {kind === 'form' && (
          <IconButton icon={X} label={t('common.actions.close')} onPress={goBack} />
        )}
      </TitleBar>
    </View>
  );
}

/** Keeps the status bar legible over a photo or a satellite map. */
function StatusBarFade({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.background, `${colors.background}00`]}
      style={[styles.fade, { height }]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  backdrop: {
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
}));
