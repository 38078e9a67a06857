import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupReminder } from '@/components/backup/backup-reminder';
import { OpenTransectBanner } from '@/components/recording/open-transect-banner';
import { Button, FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/button';
import { ContentScrollView } from '@/components/ui/content-scroll-view';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-states';
import { RecordList } from '@/components/ui/record-list';
import { SPACING } from '@/constants/theme';
import type { TransectSummary } from '@/database/transect-summaries';
import type { PagedQuery } from '@/hooks/use-paged-query';

import { SurveyIllustration } from './survey-illustration';
import { TransectCard } from './transect-card';

function openNewTransect(): void {
  router.navigate('/new-transect');
}

export function TransectList({ query }: { query: PagedQuery<null, TransectSummary> }): ReactNode {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.rows.length === 0) return <NoTransects />;
  return (
    <>
      <RecordList
        data={query.data.rows}
        renderItem={({ item }) => <TransectCard summary={item} />}
        onEndReached={query.loadNextPage}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <View style={styles.notices}>
            <OpenTransectBanner />
            <BackupReminder />
            <ErrorNotice error={query.error} />
            {/* Ends the notices, if there are any, with one gap. */}
            <View />
          </View>
        }
      />
      <FloatingButton icon={Plus} label={t('transect.home.new')} onPress={openNewTransect} />
    </>
  );
}

function NoTransects(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContentScrollView>
      <BackupReminder />
      <EmptyState
        illustration={<SurveyIllustration />}
        title={t('transect.home.emptyTitle')}
        message={t('transect.home.emptyMessage')}
      >
        <Button icon={Plus} label={t('transect.home.start')} onPress={openNewTransect} />
        <Button
          variant="quiet"
          icon={FileDown}
          label={t('transect.home.import')}
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.md } });
