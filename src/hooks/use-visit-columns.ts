import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Visit } from '@/domain/visit-comparison';

const MAX_COLUMN_COUNT = 3;
const COLUMN_WIDTH = 56;
/** The row names, and the paddings of the screen and the card. */
const RESERVED_WIDTH = 180;

export interface VisitColumns {
  shownVisits: readonly Visit[];
  columnWidth: number;
  canShowEarlier: boolean;
  canShowLater: boolean;
  showEarlier: () => void;
  showLater: () => void;
}

/** Selects as many consecutive visits as fit a table, at first ending with `currentId`. */
export function useVisitColumns(visits: readonly Visit[], currentId: string): VisitColumns {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = COLUMN_WIDTH * fontScale;
  const fittingCount = Math.floor((width - RESERVED_WIDTH) / columnWidth);
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));

  const currentIndex = visits.findIndex(({ transect }) => transect.id === currentId);
  const [requestedEnd, setRequestedEnd] = useState(
    currentIndex === -1 ? visits.length : currentIndex + 1,
  );
  const end = Math.min(visits.length, Math.max(columnCount, requestedEnd));
  const start = Math.max(0, end - columnCount);
  return {
    shownVisits: visits.slice(start, end),
    columnWidth,
    canShowEarlier: start > 0,
    canShowLater: end < visits.length,
    showEarlier: () => setRequestedEnd(end - 1),
    showLater: () => setRequestedEnd(end + 1),
  };
}
