import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { AppError } from '@/domain/app-error';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useErrorMessage } from '@/hooks/use-error-message';

interface ImportRefusalStepProps {
  fileName: string | undefined;
  error: AppError;
  onChooseFile: () => void;
}

export function ImportRefusalStep({
  fileName,
  error,
  onChooseFile,
}: ImportRefusalStepProps): ReactNode {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);
  useAnnouncement(message);
  const isBackup = error.code === 'import.backupArchive';
  const footer = (
    <>
      <Button label={t('import.chooseAnother')} onPress={onChooseFile} />
      {isBackup && (
        <Button
          variant="quiet"
          label={t('import.refusal.openRestore')}
          onPress={() => router.replace('/restore')}
        />
      )}
    </>
  );
  return (
    <Screen title={t('import.title')} subtitle={fileName} footer={footer}>
      <EmptyState
        icon={isBackup ? Archive : FileX}
        iconColor={isBackup ? 'yellow' : 'rose'}
        title={t(isBackup ? 'import.refusal.backupTitle' : 'import.refusal.title')}
        message={message}
      />
    </Screen>
  );
}
