import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FindRow } from '@/components/find/find-row';
import { Button } from '@/components/ui/button';
import { NotesSection } from '@/components/ui/notes-section';
import { RecordList } from '@/components/ui/record-list';
import { RowGroupItem } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { useEffort } from '@/hooks/use-transect-review';
import type { TransectReview } from '@/operations/review/load-transect-review';

import { OpenTransectFooter, TransectActions } from './transect-actions';
import { TransectConditions } from './transect-conditions';
import { TransectHeading } from './transect-heading';
import { TransectHero } from './transect-hero';
import { TransectResults } from './transect-results';
import { TransectStats } from './transect-stats';
import { TransectVisits } from './transect-visits';

/** Keeps the results, which follow the finds, within one swipe. */
const COLLAPSED_FIND_COUNT = 3;

interface TransectDetailProps {
  review: TransectReview;
  onDelete: () => void;
}

export function TransectDetail({ review, onDelete }: TransectDetailProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const { transect, finds } = review;
  const isOpen = transect.status !== 'finished';
  const shownFinds = isExpanded ? finds : finds.slice(0, COLLAPSED_FIND_COUNT);
  return (
    <Screen
      kind="hero"
      title={transect.name}
      isScrollable={false}
      actions={<TransectActions transect={transect} onDelete={onDelete} />}
      footer={isOpen && <OpenTransectFooter isPaused={transect.status === 'paused'} />}
    >
      <RecordList
        ListHeaderComponent={<TransectOverview review={review} />}
        data={shownFinds}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === finds.length - 1}>
            <FindRow find={item} />
          </RowGroupItem>
        )}
        ListFooterComponent={
          <>
            {shownFinds.length < finds.length && (
              <RowGroupItem isFirst={false} isLast>
                <Button
                  variant="quiet"
                  label={t('transect.showAllFinds', { total: finds.length })}
                  onPress={() => setIsExpanded(true)}
                />
              </RowGroupItem>
            )}
            <TransectAnalysis review={review} />
          </>
        }
        bottomPadding={SPACING.lg + (isOpen ? 0 : insets.bottom)}
      />
    </Screen>
  );
}

function openIncidentalFindForm(): void {
  router.navigate('/find/new');
}

/** Everything above the finds. */
function TransectOverview({ review }: { review: TransectReview }): ReactNode {
  const { t } = useTranslation();
  const { transect, finds } = review;
  const effort = useEffort(transect);
  return (
    <View style={styles.overview}>
      <TransectHero transect={transect} routePreview={review.routePreview} finds={finds} />
      <TransectHeading transect={transect} />
      <TransectStats review={review} effort={effort} />
      {finds.length > 0 && (
        <SectionHeader
          title={t('transect.stats.finds')}
          action={{ label: t('review.addIncidental'), onPress: openIncidentalFindForm }}
        />
      )}
    </View>
  );
}

/** Everything below the finds. */
function TransectAnalysis({ review }: { review: TransectReview }): ReactNode {
  const { t } = useTranslation();
  const { transect, results, finds } = review;
  const effort = useEffort(transect);
  return (
    <View style={[styles.analysis, finds.length > 0 && styles.afterFinds]}>
      <TransectResults transect={transect} results={results} effort={effort} />
      <TransectConditions transect={transect} />
      {transect.notes !== null && <NotesSection notes={transect.notes} />}
      <TransectVisits transect={transect} visits={review.visits} visitCount={review.visitCount} />
      {finds.length === 0 && (
        <Button
          variant="quiet"
          icon={Plus}
          label={t('review.addIncidental')}
          onPress={openIncidentalFindForm}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
  analysis: { gap: SPACING.md },
  afterFinds: { paddingTop: SPACING.md },
});
