import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FLOATING_BUTTON_CLEARANCE } from '@/components/ui/button';
import { ContentScrollView } from '@/components/ui/content-scroll-view';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-states';
import { RecordList } from '@/components/ui/record-list';
import { RowGroupItem } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import type { FindSearchResult } from '@/database/find-summaries';
import type { FindSearchState } from '@/hooks/use-find-search';
import { useFormatters } from '@/hooks/use-formatters';

import { FindRow } from './find-row';

/** Compares the calendar days on which the finds were made, each in its own UTC offset. */
function isSameDay(find: FindSearchResult, other: FindSearchResult | undefined): boolean {
  return find.observedAt.slice(0, 10) === other?.observedAt.slice(0, 10);
}

export function FindSearchResults({
  results,
  clearSearch,
}: Pick<FindSearchState, 'results' | 'clearSearch'>): ReactNode {
  if (!results.data) return <QueryFallback query={results} />;
  const { rows, input } = results.data;
  if (rows.length === 0) return <NoMatches onClear={clearSearch} />;
  return (
    <RecordList
      // The results of another search start at the top.
      key={JSON.stringify(input)}
      data={rows}
      renderItem={({ item, index }) => (
        <DayGroupedRow
          find={item}
          isFirst={!isSameDay(item, rows[index - 1])}
          isLast={!isSameDay(item, rows[index + 1])}
        />
      )}
      onEndReached={results.loadNextPage}
      keyboardDismissMode="on-drag"
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      ListHeaderComponent={<ErrorNotice error={results.error} />}
    />
  );
}

interface DayGroupedRowProps {
  find: FindSearchResult;
  isFirst: boolean;
  isLast: boolean;
}

function DayGroupedRow({ find, isFirst, isLast }: DayGroupedRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      {isFirst && <SectionHeader title={formatLongDate(find.observedAt)} />}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <FindRow find={find} origin={find.transectName ?? t('fields.incidentalFind')} />
      </RowGroupItem>
    </View>
  );
}

function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ContentScrollView contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
      <EmptyState
        icon={SearchX}
        title={t('review.noMatchTitle')}
        message={t('review.noMatchMessage')}
      >
        <Button variant="quiet" label={t('review.showAll')} onPress={onClear} />
      </EmptyState>
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  lastRow: { paddingBottom: SPACING.sm },
});
