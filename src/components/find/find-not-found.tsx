import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function FindNotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={t('find.detail.notFoundTitle')}
        message={t('find.detail.notFound')}
      >
        <Button label={t('review.showAll')} onPress={() => router.dismissTo('/finds')} />
      </EmptyState>
    </Screen>
  );
}
