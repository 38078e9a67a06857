import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIdentity } from '@/components/settings/app-identity';
import { CreditsSection } from '@/components/settings/credits-section';
import { PrivacySection } from '@/components/settings/privacy-section';
import { Screen } from '@/components/ui/screen';

export default function AboutRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <AppIdentity />
      <PrivacySection />
      <CreditsSection />
    </Screen>
  );
}
