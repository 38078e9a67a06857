import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TransectEditForm } from '@/components/transect/transect-edit-form';
import { TransectFallback } from '@/components/transect/transect-fallback';
import { useRecordQuery } from '@/hooks/use-record-query';
import { loadTransect } from '@/operations/review/load-transect';

export default function EditTransectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordQuery(loadTransect, id);
  if (!query.data) return <TransectFallback query={query} />;
  return <TransectEditForm transect={query.data} />;
}
