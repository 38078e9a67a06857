import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.settings')}>
      {null}
    </Screen>
  );
}
