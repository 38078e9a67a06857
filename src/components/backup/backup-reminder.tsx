import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { getBackupStatus } from '@/operations/backup/backup-status';

/** Renders nothing unless a backup is due. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = useRecordQuery(getBackupStatus).data;
  if (!status?.isReminderDue) return null;
  return (
    <RowGroup>
      <Row
        hasChevron
        icon={ShieldAlert}
        iconColor="yellow"
        title={t('backup.reminder.title')}
        subtitle={
          status.lastBackupAt
            ? t('backup.reminder.lastBackup', { date: formatDate(status.lastBackupAt) })
            : t('backup.reminder.never')
        }
        onPress={() => router.navigate('/backup')}
      />
    </RowGroup>
  );
}
