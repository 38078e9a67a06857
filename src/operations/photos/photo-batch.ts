import type { PhotoBatch, PhotoIssue } from '@/state/find-store';

import type { AppContext } from '../context';

export function startPhotoBatch({ stores }: AppContext, findId: string): void {
  stores.find.photoBatch$.set({
    findId,
    isRunning: true,
    imageCount: 0,
    completedCount: 0,
    issues: [],
  });
}

export function updatePhotoBatch({ stores }: AppContext, changes: Partial<PhotoBatch>): void {
  stores.find.photoBatch$.set((batch) => batch && { ...batch, ...changes });
}

export function reportPhotoIssue(context: AppContext, issue: PhotoIssue): void {
  const issues = context.stores.find.photoBatch$.peek()?.issues ?? [];
  updatePhotoBatch(context, { issues: [...issues, issue] });
}

export function dismissPhotoIssue(context: AppContext, issue: PhotoIssue): void {
  const issues = context.stores.find.photoBatch$.peek()?.issues ?? [];
  updatePhotoBatch(context, { issues: issues.filter((other) => other !== issue) });
}

export function clearFinishedPhotoBatch({ stores }: AppContext): void {
  stores.find.photoBatch$.set((batch) => (batch?.isRunning ? batch : null));
}
