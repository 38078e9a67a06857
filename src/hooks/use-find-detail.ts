import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteFind } from '@/operations/finds/delete-find';
import { loadFindDetail, type FindDetail } from '@/operations/finds/find-queries';
import { deletePhoto } from '@/operations/photos/delete-photo';

import { goBack } from './navigation';
import { useAction } from './use-action';
import { useConfirm } from './use-confirm';
import { usePhotoBatch, type PhotoBatchControls } from './use-photo-batch';
import { usePhotoDeletion } from './use-photo-deletion';
import { useRecordQuery, type RecordQuery } from './use-record-query';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

export interface FindDetailActions {
  photoControls: PhotoBatchControls;
  deletePhoto: (photoId: string) => void;
  deleteFind: (detail: FindDetail) => void;
}

interface FindDetailState extends FindDetailActions {
  query: RecordQuery<FindDetail | null>;
  /** Undefined while it loads, and null if the find does not exist. */
  detail: FindDetail | null | undefined;
}

export function useFindDetail(findId: string): FindDetailState {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const query = useRecordQuery(loadFindDetail, findId);
  // Stays on screen while the screen closes, in place of "no longer exists".
  const [deletedDetail, setDeletedDetail] = useState<FindDetail | null>(null);

  const deletion = useAction(async (detail: FindDetail) => {
    const count = detail.photos.length;
    const isConfirmed = await requestConfirmation({
      title: t('find.detail.deleteTitle'),
      message:
        count > 0 ? t('find.detail.deleteWithPhotos', { count }) : t('find.detail.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedDetail(detail);
    await deleteFind(runtime, findId);
    showToast({ message: t('find.detail.deleted') });
    goBack();
  });

  return {
    query,
    detail: query.data === null ? deletedDetail : query.data,
    photoControls: usePhotoBatch(findId),
    deletePhoto: usePhotoDeletion((photoId) => deletePhoto(runtime, photoId)),
    deleteFind: deletion.run,
  };
}
