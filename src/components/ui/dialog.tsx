import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OPACITIES, RADII, SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';
import { useExitDelay } from '@/hooks/use-exit-delay';
import { createStylesHook } from '@/hooks/use-theme';

import { Overlay } from './overlay';
import { Scrim } from './scrim';

interface DialogProps {
  isVisible: boolean;
  /** Called by the scrim and Android's Back. */
  onClose: () => void;
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/**
 * A card at the bottom of the screen, under the thumb. Only this file imports react-native-modal,
 * which calls an API that Expo SDK 58 removes.
 */
export function Dialog({ isVisible, onClose, label, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMounted = useExitDelay(isVisible);
  if (!isMounted) return null;
  return (
    <Overlay isActive={isVisible}>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        onBackButtonPress={onClose}
        customBackdrop={<Scrim onPress={onClose} />}
        backdropOpacity={OPACITIES.scrim}
        animationIn="fadeIn"
        animationOut="fadeOut"
        animationInTiming={TRANSITION_DURATION_MS}
        animationOutTiming={TRANSITION_DURATION_MS}
        backdropTransitionInTiming={TRANSITION_DURATION_MS}
        backdropTransitionOutTiming={TRANSITION_DURATION_MS}
        style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View role="dialog" aria-label={label} onAccessibilityEscape={onClose} style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { justifyContent: 'flex-end', margin: SPACING.md },
  card: {
    flexShrink: 1,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  content: { padding: SPACING.lg, gap: SPACING.md },
}));
