import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/choice-rows';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useSaveSettings } from '@/hooks/use-save-settings';
import { useSettings } from '@/hooks/use-settings';

import { DefaultObserverRow } from './default-observer-row';
import { GpsIntervalRow } from './gps-interval-row';

export function RecordingSection(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionHeader title={t('settings.sections.recording')} />
      <RowGroup>
        <DefaultObserverRow />
        <GpsIntervalRow />
        <SwitchRow
          title={t('settings.copyToGallery.title')}
          subtitle={t('settings.copyToGallery.subtitle')}
          icon={Images}
          iconColor="rose"
          value={settings.copyToGallery}
          onChange={(copyToGallery) => saveSettings.run({ copyToGallery })}
        />
      </RowGroup>
    </>
  );
}
