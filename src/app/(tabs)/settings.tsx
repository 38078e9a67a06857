import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSection } from '@/components/settings/data-section';
import { DisplaySection } from '@/components/settings/display-section';
import { RecordingSection } from '@/components/settings/recording-section';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.settings')}>
      <DisplaySection />
      <RecordingSection />
      <DataSection />
      <Text variant="caption" align="center">
        {t('settings.storageNote')}
      </Text>
      <RowGroup>
        <Row
          title={t('settings.about.title')}
          subtitle={t('settings.about.subtitle')}
          icon={Info}
          iconColor="grey"
          hasChevron
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </Screen>
  );
}
