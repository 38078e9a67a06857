import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { ScreenScrollContext, type ScrollHandler } from '@/hooks/use-screen-scroll';
import { useTheme } from '@/hooks/use-theme';

import { ContentScrollView } from './content-scroll-view';
import { Footer } from './footer';
import { KeyboardAvoider } from './keyboard-avoider';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** The scroll offset at which text under the shortest hero reaches the header's buttons. */
const HERO_SCROLL_THRESHOLD = 100;

interface ScreenProps extends ScreenHeaderProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a list, which then supplies its own scrolling and padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = footer || headerProps.kind === 'tab' ? 0 : insets.bottom;
  const scrollThreshold = headerProps.kind === 'hero' ? HERO_SCROLL_THRESHOLD : 0;
  const handleScroll: ScrollHandler = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > scrollThreshold);
  return (
    <KeyboardAvoider style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader isScrolled={isScrolled} {...headerProps} />
      <ScreenScrollContext value={handleScroll}>
        {isScrollable ? (
          <ContentScrollView contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}>
            {children}
          </ContentScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </ScreenScrollContext>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
