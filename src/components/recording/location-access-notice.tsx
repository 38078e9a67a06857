import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { LocationProblem } from '@/domain/location-access';
import { useAction } from '@/hooks/use-action';
import { useRuntime } from '@/hooks/use-runtime';
import { openLocationSettings } from '@/operations/recording/location-access';

export function LocationAccessNotice({ problem }: { problem: LocationProblem }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSettings = useAction(() => openLocationSettings(runtime, problem));
  return (
    <Notice
      tone="error"
      icon={MapPinOff}
      title={t(`recording.locationProblem.${problem}`)}
      message={t(`recording.errors.location.${problem}`)}
      action={{ label: t('common.actions.openSettings'), onPress: openSettings.run }}
    />
  );
}
