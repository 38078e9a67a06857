import { useState } from 'react';

export interface PhotoBrowser {
  index: number;
  setIndex: (index: number) => void;
  isViewerOpen: boolean;
  openViewer: (index: number) => void;
  closeViewer: () => void;
}

/** The current one of `photoCount` photos, which stays in range as photos are deleted. */
export function usePhotoBrowser(photoCount: number): PhotoBrowser {
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (isViewerOpen && photoCount === 0) setIsViewerOpen(false);
  if (index > 0 && index >= photoCount) setIndex(Math.max(0, photoCount - 1));
  return {
    index,
    setIndex,
    isViewerOpen,
    openViewer(photoIndex) {
      setIndex(photoIndex);
      setIsViewerOpen(true);
    },
    closeViewer: () => setIsViewerOpen(false),
  };
}
