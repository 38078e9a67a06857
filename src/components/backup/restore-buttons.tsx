import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { goBack } from '@/hooks/navigation';
import type { RestoreScreenState } from '@/hooks/use-restore-screen';

export function RestoreButtons({
  step,
  chooseFiles,
  confirmRestore,
}: RestoreScreenState): ReactNode {
  const { t } = useTranslation();
  switch (step.name) {
    case 'choosing':
      return (
        <Button icon={FolderOpen} label={t('backup.restore.chooseFiles')} onPress={chooseFiles} />
      );
    case 'blocked':
      return (
        <Button label={t('transect.actions.openMap')} onPress={() => router.navigate('/map')} />
      );
    case 'confirming': {
      const { restore } = step;
      return (
        <>
          <Button
            label={
              restore.missingPhotoCount > 0
                ? t('backup.restore.applyWithoutPhotos')
                : t('backup.restore.apply')
            }
            onPress={() => confirmRestore(restore)}
          />
          <Button
            variant="quiet"
            label={t('backup.restore.chooseOtherFiles')}
            onPress={chooseFiles}
          />
        </>
      );
    }
    case 'restored':
      return <Button label={t('common.actions.done')} onPress={goBack} />;
    default:
      return null;
  }
}
