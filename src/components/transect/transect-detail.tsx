import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FindRow } from '@/components/find/find-row';
import { Card } from '@/components/ui/card';
import { RecordList } from '@/components/ui/record-list';
import { RowGroupItem } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useEffort } from '@/hooks/use-transect-review';
import type { TransectReview } from '@/operations/review/load-transect-review';

import { OpenTransectFooter, TransectActions } from './transect-actions';
import { TransectConditions } from './transect-conditions';
import { TransectHeading } from './transect-heading';
import { TransectHero } from './transect-hero';
import { TransectNotes } from './transect-notes';
import { TransectResults } from './transect-results';
import { TransectStats } from './transect-stats';
import { TransectVisits } from './transect-visits';

interface TransectDetailProps {
  review: TransectReview;
  onDelete: () => void;
}

export function TransectDetail({ review, onDelete }: TransectDetailProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { transect, finds } = review;
  const isOpen = transect.status !== 'finished';
  return (
    <Screen
      kind="hero"
      title={transect.name}
      isScrollable={false}
      actions={<TransectActions transect={transect} onDelete={onDelete} />}
      footer={isOpen && <OpenTransectFooter isPaused={transect.status === 'paused'} />}
    >
      <RecordList
        data={finds}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === finds.length - 1}>
            <FindRow find={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={<TransectOverview review={review} />}
        bottomPadding={SPACING.lg + (isOpen ? 0 : insets.bottom)}
      />
    </Screen>
  );
}

/** Everything above the finds. */
function TransectOverview({ review }: { review: TransectReview }): ReactNode {
  const { t } = useTranslation();
  const { transect, results, finds } = review;
  const effort = useEffort(transect);
  return (
    <View style={styles.overview}>
      <TransectHero transect={transect} routePreview={review.routePreview} finds={finds} />
      <TransectHeading transect={transect} />
      <TransectStats review={review} effort={effort} />
      <TransectResults transect={transect} results={results} effort={effort} />
      <TransectConditions transect={transect} />
      {transect.notes !== null && <TransectNotes notes={transect.notes} />}
      <TransectVisits transect={transect} visits={review.visits} visitCount={review.visitCount} />
      <SectionHeader
        title={t('transect.stats.finds')}
        action={{ label: t('review.addIncidental'), onPress: () => router.navigate('/find/new') }}
      />
      {finds.length === 0 && (
        <Card>
          <Text variant="subhead" color="onSurfaceVariant">
            {t('transect.noFinds')}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.md, paddingBottom: SPACING.md } });
