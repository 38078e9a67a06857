import Archive from 'lucide-react-native/icons/archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { BackupFlow } from '@/hooks/use-backup';

/** The actions of the current step. A running or finished step has none. */
export function BackupButtons({ flow }: { flow: BackupFlow }): ReactNode {
  const { t } = useTranslation();
  const { backup, creation, saving, sharing } = flow;
  if (creation.isPending || saving.isPending || flow.isSaved) return null;
  if (!backup)
    return <Button icon={Archive} label={t('backup.create')} onPress={() => creation.run()} />;

  const onlyFile = backup.files.length === 1 ? backup.files[0] : undefined;
  return (
    <>
      <Button
        icon={FolderDown}
        label={t('transfer.saveToFolder')}
        onPress={() => saving.run(backup.files)}
      />
      {onlyFile && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('transfer.share')}
          onPress={() => sharing.run(onlyFile)}
        />
      )}
    </>
  );
}
