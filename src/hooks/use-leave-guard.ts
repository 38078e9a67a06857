import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './use-action';
import { useConfirm } from './use-confirm';

/**
 * While `hasChanges`, asks before Back, a swipe or a close button removes the screen, and awaits
 * `onDiscard` if the user agrees. Returns `allowLeave`: call it after saving, before navigating.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => unknown): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  const confirmDiscard = useAction(async (leaveScreen: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    leaveScreen();
  });

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeaveAllowedRef.current) leaveScreen();
    else confirmDiscard.run(leaveScreen);
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
