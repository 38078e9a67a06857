import { useIsFocused } from 'expo-router';
import { use, useEffect, useState, type ReactNode } from 'react';

import { ConfirmProvider } from '@/components/ui/confirm-provider';
import { ToastOutlet } from '@/components/ui/toast';
import { SIZES, SPACING } from '@/constants/theme';
import { SetToastContext, SetToastOffsetContext } from '@/hooks/use-toast';

/** Clears a footer with one button. */
const DEFAULT_TOAST_OFFSET = { bottom: SIZES.control + SPACING.xl, right: 0 };

/**
 * Wraps each screen of the root stack with its own sheets, dialogs and toast. One host above the
 * stack would be covered on iOS, which presents a modal route over the whole window.
 */
export function ScreenHost({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [toastOffset, setToastOffset] = useState(DEFAULT_TOAST_OFFSET);
  const setToast = use(SetToastContext);

  // An action such as Undo would be misread on a newly opened screen.
  useEffect(() => setToast((toast) => (toast?.action ? null : toast)), [setToast]);

  return (
    <SetToastOffsetContext value={setToastOffset}>
      <ConfirmProvider>{children}</ConfirmProvider>
      {isFocused && <ToastOutlet offset={toastOffset} />}
    </SetToastOffsetContext>
  );
}
