import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useAction } from './use-action';
import { useConfirmDiscard } from './use-confirm';

/**
 * While `hasChanges`, asks before Back, a swipe or a close button removes the screen, and awaits
 * `onDiscard` if the user agrees. Returns `allowLeave`: call it after saving, before navigating.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => unknown): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  const discardAction = useAction(async (leaveScreen: () => void) => {
    if (!(await confirmDiscard())) return;
    await onDiscard?.();
    leaveScreen();
  });

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeaveAllowedRef.current) leaveScreen();
    else discardAction.run(leaveScreen);
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
