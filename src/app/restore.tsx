import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreButtons } from '@/components/backup/restore-buttons';
import { RestoreSteps } from '@/components/backup/restore-steps';
import { Screen } from '@/components/ui/screen';
import { useRestoreScreen } from '@/hooks/use-restore-screen';

export default function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const state = useRestoreScreen();
  const isRunning = 'task' in state.step;
  return (
    <Screen title={t('backup.restore.title')} footer={!isRunning && <RestoreButtons {...state} />}>
      <RestoreSteps step={state.step} />
    </Screen>
  );
}
