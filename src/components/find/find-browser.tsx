import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeciesIcon } from '@/components/species/species-icon';
import { Button, FloatingButton } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { ContentScrollView } from '@/components/ui/content-scroll-view';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/theme';
import type { FindSearchState } from '@/hooks/use-find-search';
import { FIND_FILTERS } from '@/operations/review/search-finds';

import { FindSearchResults } from './find-search-results';

/** One species of each subgroup, for the empty state's picture. */
const PICTURED_SPECIES = [
  { speciesId: 'emys-orbicularis', size: 36 },
  { speciesId: 'salamandra-salamandra', size: 48 },
  { speciesId: 'bombina-variegata', size: 72 },
  { speciesId: 'lacerta-viridis', size: 48 },
  { speciesId: 'natrix-natrix', size: 36 },
];

function addIncidentalFind(): void {
  router.navigate('/find/new');
}

/** The search field, the filters and the list of all finds. */
export function FindBrowser({ state }: { state: FindSearchState }): ReactNode {
  const { t } = useTranslation();
  if (state.hasNoFinds) return <NoFinds />;
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('review.search')}
          value={state.search.query}
          onChangeText={state.setQuery}
        />
        <ChipGroup
          isScrollable
          label={t('review.filterLabel')}
          options={FIND_FILTERS.map((value) => ({ value, label: t(`review.filter.${value}`) }))}
          value={state.search.filter}
          onChange={state.setFilter}
        />
      </View>
      <FindSearchResults results={state.results} clearSearch={state.clearSearch} />
      {state.search.query === '' && (
        <FloatingButton icon={Plus} label={t('review.addIncidental')} onPress={addIncidentalFind} />
      )}
    </>
  );
}

function NoFinds(): ReactNode {
  const { t } = useTranslation();
  const picture = (
    <View style={styles.picture}>
      {PICTURED_SPECIES.map((species) => (
        <SpeciesIcon key={species.speciesId} {...species} />
      ))}
    </View>
  );
  return (
    <ContentScrollView>
      <EmptyState
        illustration={picture}
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      >
        <Button icon={Plus} label={t('review.addIncidental')} onPress={addIncidentalFind} />
      </EmptyState>
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  picture: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
