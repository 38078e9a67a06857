import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { listPresentCategories, type CountCategory } from '@/domain/statistics';
import type { TransectReview } from '@/operations/review/load-transect-review';

import { openRepeatSheet } from './transect-actions';
import { VisitTable } from './visit-table';
import { VisitTrend } from './visit-trend';

/** Compares the visits of the route, or offers a second one. */
export function TransectVisits({
  transect,
  visits,
  visitCount,
}: Pick<TransectReview, 'transect' | 'visits' | 'visitCount'>): ReactNode {
  const { t } = useTranslation();
  const [chosenCategory, setChosenCategory] = useState<CountCategory>('live');
  const isFinished = transect.status === 'finished';
  if (visits.length === 0) return isFinished && <RepeatRow transectId={transect.id} />;

  const categories = listPresentCategories(...visits.map(({ results }) => results.counts));
  const category = categories.includes(chosenCategory) ? chosenCategory : (categories[0] ?? 'live');
  const repeatAction = {
    label: t('transect.actions.repeat'),
    onPress: () => openRepeatSheet(transect.id),
  };
  const notes = [
    t('transect.visits.legend'),
    visits.length < visitCount &&
      t('transect.visits.nearest', { shown: visits.length, total: visitCount }),
  ];
  return (
    <>
      <SectionHeader
        title={t('transect.visits.title')}
        action={isFinished ? repeatAction : undefined}
      />
      {categories.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('transect.visits.category')}
          options={categories.map((value) => ({ value, label: t(`transect.category.${value}`) }))}
          value={category}
          onChange={setChosenCategory}
        />
      )}
      <VisitTrend visits={visits} currentId={transect.id} category={category} />
      <VisitTable visits={visits} currentId={transect.id} category={category} />
      <Text variant="caption" style={styles.note}>
        {notes.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}

function RepeatRow({ transectId }: { transectId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        hasChevron
        icon={Repeat}
        iconColor="green"
        title={t('transect.actions.repeat')}
        subtitle={t('transect.actions.repeatHint')}
        onPress={() => openRepeatSheet(transectId)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
