import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransectFields } from '@/components/transect/transect-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { RouteSheet } from '@/components/ui/sheet';
import type { Transect } from '@/domain/transect';
import { useNewTransect } from '@/hooks/use-new-transect';

import { LocationAccessNotice } from './location-access-notice';

export function NewTransectSheet({ earlierVisit }: { earlierVisit: Transect | null }): ReactNode {
  const { t } = useTranslation();
  const { control, start, locationProblem } = useNewTransect(earlierVisit);
  const visit = earlierVisit ? 'repeat' : 'first';
  return (
    <RouteSheet
      title={t(`recording.newTransect.${visit}.title`)}
      subtitle={t(`recording.newTransect.${visit}.subtitle`)}
      footer={
        <Button
          icon={Play}
          label={t('recording.newTransect.start')}
          isBusy={start.isPending}
          onPress={start.run}
        />
      }
    >
      {locationProblem && <LocationAccessNotice problem={locationProblem} />}
      <ErrorNotice error={start.error} />
      <TransectFields control={control} />
    </RouteSheet>
  );
}
