import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TransectDetail } from '@/components/transect/transect-detail';
import { TransectFallback } from '@/components/transect/transect-fallback';
import { Screen } from '@/components/ui/screen';
import { useTransectDeletion } from '@/hooks/use-transect-deletion';
import { useTransectReview } from '@/hooks/use-transect-review';

export default function TransectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTransectReview(id);
  const { requestDeletion, isConfirmed } = useTransectDeletion();
  const review = query.data;
  if (!review) return isConfirmed ? <Screen>{null}</Screen> : <TransectFallback query={query} />;
  // Ending a repeat visit reuses the earlier visit's screen. The key resets its scroll offset.
  return (
    <TransectDetail
      key={review.transect.id}
      review={review}
      onDelete={() => requestDeletion(review)}
    />
  );
}
