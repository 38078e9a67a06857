import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckboxRow } from '@/components/ui/choice-rows';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-states';
import { RecordList } from '@/components/ui/record-list';
import { RowGroupItem } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import type { TransectChoice } from '@/database/export-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { filterTransectChoices, loadTransectChoices } from '@/operations/export/transect-choices';

interface ExportTransectListProps {
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

/** "Select all" and "Clear" act on the search's matches, so a year or a site is two taps. */
export function ExportTransectList({ selectedIds, onChange }: ExportTransectListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const query = useRecordQuery(loadTransectChoices);
  if (!query.data) return <QueryFallback query={query} />;

  const matches = filterTransectChoices(query.data, searchText);
  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));

  function setSelected(choices: readonly TransectChoice[], isSelected: boolean): void {
    const changedIds = new Set(selectedIds);
    for (const { id } of choices) {
      if (isSelected) changedIds.add(id);
      else changedIds.delete(id);
    }
    onChange(changedIds);
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField
          label={t('export.picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {matches.length > 0 && (
          <SectionHeader
            title={t('common.counts.transects', { count: matches.length })}
            action={{
              label: t(areAllSelected ? 'export.picker.clear' : 'export.picker.selectAll'),
              onPress: () => setSelected(matches, !areAllSelected),
            }}
          />
        )}
      </View>
      <RecordList
        data={matches}
        extraData={selectedIds}
        bottomPadding={SPACING.lg}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('export.picker.noMatchTitle')}
            message={searchText ? t('export.picker.noMatchMessage') : undefined}
          />
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <CheckboxRow
              title={item.name}
              subtitle={`${formatDate(item.startedAt)} · ${t('common.counts.finds', { count: item.findCount })}`}
              value={selectedIds.has(item.id)}
              onChange={(isSelected) => setSelected([item], isSelected)}
            />
          </RowGroupItem>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
