import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FindBrowser } from '@/components/find/find-browser';
import { Screen } from '@/components/ui/screen';
import { useFindSearch } from '@/hooks/use-find-search';

export default function FindsRoute(): ReactNode {
  const { t } = useTranslation();
  const state = useFindSearch();
  return (
    <Screen kind="tab" title={t('common.tabs.finds')} isScrollable={false}>
      <FindBrowser state={state} />
    </Screen>
  );
}
