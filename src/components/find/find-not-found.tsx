import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { goBack } from '@/hooks/navigation';

export function FindNotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.actions.back')} onPress={goBack} />}>
      <EmptyState
        icon={SearchX}
        iconColor="grey"
        title={t('find.detail.notFoundTitle')}
        message={t('find.detail.notFound')}
      />
    </Screen>
  );
}
