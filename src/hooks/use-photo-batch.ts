import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import { addPhotos, type PhotoSource } from '@/operations/photos/add-photos';
import { clearFinishedPhotoBatch, dismissPhotoIssue } from '@/operations/photos/photo-batch';
import type { PhotoBatch, PhotoIssue } from '@/state/find-store';

import { useAction } from './use-action';
import { useRuntime } from './use-runtime';

export interface PhotoBatchControls {
  /** The running or last batch of this find. */
  batch: PhotoBatch | null;
  /** True during a batch of any find, since batches do not overlap. */
  isBusy: boolean;
  addPhotos: (source: PhotoSource) => void;
  dismissIssue: (issue: PhotoIssue) => void;
  openSettings: () => void;
}

export function usePhotoBatch(findId: string): PhotoBatchControls {
  const runtime = useRuntime();
  const batch = useValue(runtime.stores.find.photoBatch$);
  const openSettings = useAction(() => runtime.services.system.openAppSettings());

  useEffect(() => () => clearFinishedPhotoBatch(runtime), [runtime]);

  return {
    batch: batch?.findId === findId ? batch : null,
    isBusy: batch?.isRunning ?? false,
    addPhotos: (source) => void addPhotos(runtime, findId, source),
    dismissIssue: (issue) => dismissPhotoIssue(runtime, issue),
    openSettings: openSettings.run,
  };
}
