import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useBackButton } from '@/hooks/use-back-button';
import { useExitDelay } from '@/hooks/use-exit-delay';
import { useSheetMotion } from '@/hooks/use-sheet-motion';
import { createStylesHook } from '@/hooks/use-theme';

import { ContentScrollView } from './content-scroll-view';
import { Footer } from './footer';
import { IconButton } from './icon-button';
import { KeyboardAvoider } from './keyboard-avoider';
import { Overlay } from './overlay';
import { Scrim } from './scrim';
import { TitleBar } from './title-bar';

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a list, which then fills a full-height sheet and supplies its own padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

interface SheetProps extends SheetContentProps {
  isVisible: boolean;
  /** Called by the close button, the scrim, a drag and Android's Back. */
  onClose: () => void;
}

/** A sheet over the screen that renders it. */
export function Sheet(props: SheetProps): ReactNode {
  const isMounted = useExitDelay(props.isVisible);
  useBackButton(props.isVisible, props.onClose);
  if (!isMounted) return null;
  return (
    <Overlay isActive={props.isVisible}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

/** The body of a `transparentModal` route. Closing it navigates back, so a leave guard applies. */
export function RouteSheet(props: SheetContentProps): ReactNode {
  return <SheetPanel isVisible onClose={goBack} {...props} />;
}

function SheetPanel({
  isVisible,
  onClose,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, scrimStyle } = useSheetMotion(isVisible, onClose);
  return (
    <KeyboardAvoider style={[styles.container, { paddingTop: insets.top + SPACING.md }]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={onClose} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          !isScrollable && styles.fullHeightPanel,
          !footer && { paddingBottom: insets.bottom },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <TitleBar isInOverlay title={title} subtitle={subtitle}>
              <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
            </TitleBar>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ContentScrollView>{children}</ContentScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </Animated.View>
    </KeyboardAvoider>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
  fullHeightPanel: { flexGrow: 1, flexBasis: 0 },
  grabber: {
    width: 36,
    height: SPACING.xs,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
}));
