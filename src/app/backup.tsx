import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupButtons } from '@/components/backup/backup-buttons';
import { BackupOverview } from '@/components/backup/backup-overview';
import { BackupSteps } from '@/components/backup/backup-steps';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { goBack } from '@/hooks/navigation';
import { useBackupScreen } from '@/hooks/use-backup-screen';

export default function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { flow, status, estimate } = useBackupScreen();
  const isRunning = flow.creation.isPending || flow.saving.isPending;
  const buttons = flow.isSaved ? (
    <Button label={t('common.actions.done')} onPress={goBack} />
  ) : (
    <BackupButtons flow={flow} />
  );
  return (
    <Screen title={t('backup.title')} footer={!isRunning && buttons}>
      <BackupSteps flow={flow}>
        <BackupOverview status={status} estimate={estimate} />
      </BackupSteps>
    </Screen>
  );
}
