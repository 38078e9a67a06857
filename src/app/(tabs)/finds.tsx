import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FindBrowser } from '@/components/find/find-browser';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useFindSearch } from '@/hooks/use-find-search';

export default function FindsRoute(): ReactNode {
  const { t } = useTranslation();
  const state = useFindSearch();
  const actions = !state.hasNoFinds && (
    <IconButton
      icon={Share}
      label={t('transect.actions.export')}
      onPress={() => router.navigate('/export')}
    />
  );
  return (
    <Screen kind="tab" title={t('common.tabs.finds')} actions={actions} isScrollable={false}>
      <FindBrowser state={state} />
    </Screen>
  );
}
