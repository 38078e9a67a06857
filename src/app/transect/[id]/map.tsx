import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurveyMap } from '@/components/map/survey-map';
import { TransectFallback } from '@/components/transect/transect-fallback';
import { Screen } from '@/components/ui/screen';
import { useRecordQuery } from '@/hooks/use-record-query';
import { loadTransectMap } from '@/operations/review/load-transect';

export default function TransectMapRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const insets = useSafeAreaInsets();
  const query = useRecordQuery(loadTransectMap, id);
  if (!query.data) return <TransectFallback query={query} />;
  return (
    <Screen title={query.data.name} isScrollable={false}>
      <SurveyMap
        isInteractive
        route={query.data.route}
        finds={query.data.finds}
        padding={{ bottom: insets.bottom }}
        onFindPress={(findId) => router.navigate(`/find/${findId}`)}
      />
    </Screen>
  );
}
