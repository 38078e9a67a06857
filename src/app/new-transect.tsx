import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewTransectSheet } from '@/components/recording/new-transect-sheet';
import { ErrorState } from '@/components/ui/query-states';
import { RouteSheet } from '@/components/ui/sheet';
import { useRecordQuery } from '@/hooks/use-record-query';
import { loadRepeatedTransect } from '@/operations/recording/map-records';

export default function NewTransectRoute(): ReactNode {
  const { t } = useTranslation();
  const { repeatOf } = useLocalSearchParams<{ repeatOf?: string }>();
  const { data: earlierVisit, error, reload } = useRecordQuery(loadRepeatedTransect, repeatOf);
  if (earlierVisit !== undefined) return <NewTransectSheet earlierVisit={earlierVisit} />;
  return (
    error && (
      <RouteSheet title={t('recording.newTransect.repeat.title')}>
        <ErrorState error={error} onRetry={reload} />
      </RouteSheet>
    )
  );
}
