import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTransect } from '@/operations/review/edit-transect';
import type { TransectReview } from '@/operations/review/load-transect-review';

import { useAction } from './use-action';
import { useConfirm } from './use-confirm';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

interface TransectDeletion {
  /** Asks for confirmation, deletes the transect and returns to the Transects tab. */
  requestDeletion: (review: TransectReview) => void;
  /** True from the confirmation on, so that the closing screen does not report a missing record. */
  isConfirmed: boolean;
}

export function useTransectDeletion(): TransectDeletion {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [isConfirmed, setIsConfirmed] = useState(false);

  function confirmDeletion({ transect, finds, photoCount }: TransectReview): Promise<boolean> {
    const sentences = [
      transect.status === 'active' && t('transect.delete.openNote'),
      t('transect.delete.message', {
        finds: t('common.counts.finds', { count: finds.length }),
        photos: t('common.counts.photos', { count: photoCount }),
      }),
      photoCount > 0 && t('transect.delete.galleryNote'),
    ];
    return requestConfirmation({
      title: t('transect.delete.title', { name: transect.name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
  }

  const deletion = useAction(async (review: TransectReview) => {
    if (!(await confirmDeletion(review))) return;
    setIsConfirmed(true);
    await deleteTransect(runtime, review.transect.id);
    router.dismissTo('/');
    showToast({ message: t('transect.delete.done') });
  });

  return { requestDeletion: deletion.run, isConfirmed };
}
