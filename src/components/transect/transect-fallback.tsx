import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import type { RecordQuery } from '@/hooks/use-record-query';

/** The screen of a transect that is loading, failed to load or (`data` is null) does not exist. */
export function TransectFallback({ query }: { query: RecordQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {query.data === null ? (
        <EmptyState
          icon={RouteOff}
          title={t('transect.missing.title')}
          message={t('transect.missing.message')}
        >
          <Button label={t('transect.missing.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
