import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { getBackupStatus } from '@/operations/backup/backup-status';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: backupStatus } = useRecordQuery(getBackupStatus);
  const lastBackupText = backupStatus?.lastBackupAt
    ? t('settings.backup.last', { date: formatDate(backupStatus.lastBackupAt) })
    : t('settings.backup.never');
  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <RowGroup>
        <Row
          title={t('settings.backup.title')}
          subtitle={backupStatus && lastBackupText}
          icon={DatabaseBackup}
          iconColor="yellow"
          hasChevron
          onPress={() => router.navigate('/backup')}
        />
        <Row
          title={t('settings.restore.title')}
          subtitle={t('settings.restore.subtitle')}
          icon={ArchiveRestore}
          iconColor="green"
          hasChevron
          onPress={() => router.navigate('/restore')}
        />
        <Row
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          icon={Share}
          iconColor="teal"
          hasChevron
          onPress={() => router.navigate('/export')}
        />
        <Row
          title={t('settings.import.title')}
          subtitle={t('settings.import.subtitle')}
          icon={FileDown}
          iconColor="brown"
          hasChevron
          onPress={() => router.navigate('/import')}
        />
      </RowGroup>
    </>
  );
}
