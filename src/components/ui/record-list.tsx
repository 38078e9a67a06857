import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';
import { useScreenScroll } from '@/hooks/use-screen-scroll';

/** FlashList would hold the first visible row still, which hides a new record above it. */
const KEEP_SCROLL_OFFSET = { disabled: true };

interface RecordListProps<Row> extends FlashListProps<Row> {
  bottomPadding: number;
}

/** A virtualized list with the screen's side padding. */
export function RecordList<Row extends { id: string }>({
  bottomPadding,
  ...props
}: RecordListProps<Row>): ReactNode {
  const handleScroll = useScreenScroll();
  return (
    <FlashList
      onScroll={handleScroll}
      keyExtractor={(row) => row.id}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomPadding }}
      {...props}
    />
  );
}
