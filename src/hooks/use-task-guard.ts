import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useAction } from './use-action';
import { useConfirm } from './use-confirm';
import type { TaskProgress } from './use-task';

/** Keeps the screen open while `task` runs. Back asks whether to cancel the task instead. */
export function useTaskGuard({ isPending, cancel }: TaskProgress): void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  const confirmStop = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('transfer.stop.title'),
      message: t('transfer.stop.message'),
      confirmLabel: t('transfer.stop.confirm'),
      cancelLabel: t('transfer.stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) cancel();
  });

  usePreventRemove(isPending, () => confirmStop.run());
}
