import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export default function FindsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.finds')}>
      {null}
    </Screen>
  );
}
