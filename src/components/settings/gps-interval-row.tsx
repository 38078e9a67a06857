import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { MAX_GPS_INTERVAL_S, MIN_GPS_INTERVAL_S, settingsSchema } from '@/domain/settings';
import { useSaveSettings } from '@/hooks/use-save-settings';
import { useSettings } from '@/hooks/use-settings';

const RANGE = { min: MIN_GPS_INTERVAL_S, max: MAX_GPS_INTERVAL_S };

export function GpsIntervalRow(): ReactNode {
  const { t } = useTranslation();
  const { gpsIntervalS } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const [enteredIntervalS, setEnteredIntervalS] = useState<number | null>(null);
  const saveSettings = useSaveSettings(() => setIsOpen(false));
  const validation = settingsSchema.shape.gpsIntervalS.safeParse(enteredIntervalS);

  function openSheet(): void {
    setEnteredIntervalS(gpsIntervalS);
    setIsOpen(true);
  }

  function saveInterval(): void {
    if (validation.success) saveSettings.run({ gpsIntervalS: validation.data });
  }

  return (
    <>
      <Row
        title={t('settings.gpsInterval.title')}
        subtitle={t('settings.gpsInterval.value', { seconds: gpsIntervalS })}
        icon={Timer}
        iconColor="green"
        hasChevron
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('settings.gpsInterval.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('common.actions.save')}
            disabled={!validation.success}
            isBusy={saveSettings.isPending}
            onPress={saveInterval}
          />
        }
      >
        <Text variant="subhead" color="onSurfaceVariant">
          {t('settings.gpsInterval.hint')}
        </Text>
        <Stepper
          label={t('settings.gpsInterval.label')}
          value={enteredIntervalS}
          onChange={setEnteredIntervalS}
          error={validation.success ? undefined : t('settings.gpsInterval.rangeError', RANGE)}
          {...RANGE}
        />
      </Sheet>
    </>
  );
}
