import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FindDetailScreen } from '@/components/find/find-detail';
import { FindNotFound } from '@/components/find/find-not-found';
import { QueryFallback } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { useFindDetail } from '@/hooks/use-find-detail';

export default function FindRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, detail, ...actions } = useFindDetail(id);
  if (detail) return <FindDetailScreen detail={detail} {...actions} />;
  if (detail === null) return <FindNotFound />;
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}
