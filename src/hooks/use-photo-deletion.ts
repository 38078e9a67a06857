import { useTranslation } from 'react-i18next';

import { useAction } from './use-action';
import { useConfirm } from './use-confirm';

/** Returns a function that asks the user, and calls `deletePhoto` if they confirm. */
export function usePhotoDeletion(
  deletePhoto: (photoId: string) => Promise<void>,
): (photoId: string) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return useAction(async (photoId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('find.photos.deleteTitle'),
      message: t('find.photos.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletePhoto(photoId);
  }).run;
}
