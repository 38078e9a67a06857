import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStylesHook } from '@/hooks/use-theme';
import { SetToastContext, type Toast, type ToastOffset } from '@/hooks/use-toast';

import { Icon } from './icon';
import { KeyboardAvoider } from './keyboard-avoider';
import { TONE_ICONS } from './notice';
import { FontScaleLimit, Text } from './text';
import { Touchable } from './touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const CurrentToastContext = createContext<{ toast: Toast; hideToast: () => void } | null>(null);

/** Holds the one current toast above the navigator. The focused screen's outlet draws it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast && { toast, hideToast: () => setToast(null) }}>
        {children}
      </CurrentToastContext>
    </SetToastContext>
  );
}

/** Draws the current toast. Only its action takes touches. */
export function ToastOutlet({ offset }: { offset: ToastOffset }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const current = use(CurrentToastContext);
  return (
    <KeyboardAvoider style={styles.outlet}>
      {current && (
        <View
          style={[
            styles.toast,
            { marginBottom: insets.bottom + offset.bottom, marginRight: SPACING.lg + offset.right },
          ]}
        >
          <FontScaleLimit>
            <ToastContent {...current} />
          </FontScaleLimit>
        </View>
      )}
    </KeyboardAvoider>
  );
}

function ToastContent({ toast, hideToast }: { toast: Toast; hideToast: () => void }): ReactNode {
  const styles = useStyles();
  const { message, tone = 'success', action } = toast;
  return (
    <>
      <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.body}>
        <Icon icon={TONE_ICONS[tone]} color="inverseLink" />
        <Text variant="subhead" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="subheadStrong" color="inverseLink">
            {action.label}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  outlet: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    marginLeft: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  body: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingRight: SPACING.lg },
}));
