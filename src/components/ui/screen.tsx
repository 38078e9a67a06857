import { LinearGradient } from 'expo-linear-gradient';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useTheme } from '@/hooks/use-theme';

import { ContentScrollView } from './content-scroll-view';
import { Footer } from './footer';
import { IconButton } from './icon-button';
import { KeyboardAvoider } from './keyboard-avoider';
import { TitleBar } from './title-bar';

interface ScreenProps {
  /**
   * `page` has a back button and `form` a close button. `tab` has a large title and ends at the tab
   * bar. `hero` floats its back button and actions over content that starts with a `Hero`.
   * `bare` has no way back, for use outside the navigator.
   */
  kind?: 'page' | 'form' | 'tab' | 'hero' | 'bare';
  title?: string;
  subtitle?: string;
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a list, which then supplies its own scrolling and padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  kind = 'page',
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = footer || kind === 'tab' ? 0 : insets.bottom;
  return (
    <KeyboardAvoider style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader kind={kind} {...headerProps} />
      {isScrollable ? (
        <ContentScrollView contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}>
          {children}
        </ContentScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoider>
  );
}

function ScreenHeader({
  kind,
  title,
  subtitle,
  actions,
}: Pick<ScreenProps, 'kind' | 'title' | 'subtitle' | 'actions'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const backButton = (kind === 'page' || kind === 'hero') && (
    <IconButton icon={ArrowLeft} label={t('common.actions.back')} onPress={goBack} />
  );
  return (
    <View style={[{ paddingTop: insets.top }, kind === 'hero' && styles.floatingHeader]}>
      {kind === 'hero' && (
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          style={[styles.statusBarFade, { height: insets.top * 1.6 }]}
        />
      )}
      <TitleBar title={title} subtitle={subtitle} isLarge={kind === 'tab'} leading={backButton}>
        {actions}
        {kind === 'form' && (
          <IconButton icon={X} label={t('common.actions.close')} onPress={goBack} />
        )}
      </TitleBar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  statusBarFade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
