import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { RowGroupItem } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { SPECIES_GROUPS } from '@/domain/enums';
import type { Species } from '@/domain/species';
import {
  listSpeciesSections,
  type SpeciesFilter,
  type SpeciesSection,
} from '@/domain/species-sections';
import { createTaxon } from '@/domain/taxon';

import { SpeciesRow } from './species-row';

const NO_FILTER: SpeciesFilter = { query: '', group: null };

interface SpeciesPickerProps {
  initialQuery: string;
  selectedSpeciesId: string;
  recentSpeciesIds: readonly string[];
  onSelect: (entry: Species) => void;
}

/** The searchable catalog, as the body of a full-height sheet. */
export function SpeciesPicker({
  initialQuery,
  selectedSpeciesId,
  recentSpeciesIds,
  onSelect,
}: SpeciesPickerProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({ ...NO_FILTER, query: initialQuery });

  function selectEntry(entry: Species): void {
    Keyboard.dismiss();
    onSelect(entry);
  }

  return (
    <>
      <FilterBar filter={filter} onChange={setFilter} />
      <SectionList
        // Other filters start at the top of their list.
        key={`${filter.group} ${filter.query === ''}`}
        sections={listSpeciesSections(filter, recentSpeciesIds)}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => <SpeciesSectionHeader section={section} />}
        renderItem={({ item, index, section }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <SpeciesRow
              role="radio"
              aria-checked={item.id === selectedSpeciesId}
              taxon={createTaxon(item, 'certain')}
              trailing={item.id === selectedSpeciesId && <Icon icon={Check} color="link" />}
              onPress={() => selectEntry(item)}
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            iconColor="grey"
            title={t('find.species.noMatchTitle')}
            message={t('find.species.noMatch')}
          >
            <Button
              variant="secondary"
              label={t('find.species.showAll')}
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        }
      />
    </>
  );
}

interface FilterBarProps {
  filter: SpeciesFilter;
  onChange: (filter: SpeciesFilter) => void;
}

function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const groupOptions = [null, ...SPECIES_GROUPS].map((value) => ({
    value,
    label: value ? t(`fields.group.${value}`) : t('find.species.allGroups'),
  }));
  return (
    <View style={styles.filterBar}>
      <SearchField
        label={t('find.species.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipGroup
        isScrollable
        label={t('find.species.group')}
        options={groupOptions}
        value={filter.group}
        onChange={(group) => onChange({ ...filter, group })}
      />
    </View>
  );
}

function SpeciesSectionHeader({ section: { key, data } }: { section: SpeciesSection }): ReactNode {
  const { t } = useTranslation();
  const title =
    key === 'recent' || key === 'results' ? t(`find.species.${key}`) : t(`fields.subgroup.${key}`);
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={title} count={key === 'recent' ? undefined : data.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  filterBar: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sectionHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
