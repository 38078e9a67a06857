import Archive from 'lucide-react-native/icons/archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferFileList } from '@/components/transfer/transfer-file-list';
import { TransferProgress } from '@/components/transfer/transfer-progress';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { StatBox } from '@/components/ui/stat-box';
import { sumSizeBytes } from '@/domain/file-limits';
import type { BackupFlow } from '@/hooks/use-backup';
import { useFormatters } from '@/hooks/use-formatters';
import type { CreatedBackup } from '@/operations/backup/create-backup';

import { RecordCountBoxes } from './record-count-boxes';

interface BackupStepsProps {
  flow: BackupFlow;
  /** Shown until a backup is started. */
  children?: ReactNode;
}

export function BackupSteps({ flow, children }: BackupStepsProps): ReactNode {
  const { t } = useTranslation();
  const { backup, creation, saving } = flow;
  if (creation.isPending)
    return <TransferProgress icon={Archive} title={t('backup.creating')} task={creation} />;
  if (saving.isPending)
    return <TransferProgress icon={FolderDown} title={t('transfer.saving')} task={saving} />;
  if (!backup) {
    return (
      <>
        <ErrorNotice error={creation.error} />
        {creation.wasCancelled && <Notice message={t('common.errors.cancelled')} />}
        {children}
      </>
    );
  }
  if (flow.isSaved) {
    return (
      <>
        <EmptyState
          icon={ShieldCheck}
          iconColor="green"
          title={t('backup.savedTitle')}
          message={t('backup.savedMessage')}
        />
        <BackupContents backup={backup} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={saving.error} />
      {flow.needsShareConfirmation ? (
        <Notice
          tone="warning"
          title={t('backup.shareQuestion')}
          message={t('backup.shareQuestionMessage')}
          action={{ label: t('backup.shareAnswer'), onPress: flow.confirmShare }}
        />
      ) : (
        <Notice tone="warning" title={t('backup.readyTitle')} message={t('backup.readyMessage')} />
      )}
      <BackupContents backup={backup} />
      <TransferFileList files={backup.files} onShare={flow.sharing.run} />
    </>
  );
}

function BackupContents({ backup }: { backup: CreatedBackup }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { counts, files, missingPhotoCount } = backup;
  const sizeBytes = sumSizeBytes(files);
  return (
    <>
      {missingPhotoCount > 0 && (
        <Notice tone="warning" message={t('backup.missingFiles', { count: missingPhotoCount })} />
      )}
      <RecordCountBoxes counts={{ ...counts, photos: counts.photos - missingPhotoCount }}>
        <StatBox label={t('backup.size')} value={formatBytes(sizeBytes)} />
      </RecordCountBoxes>
    </>
  );
}
