import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { StatBox } from '@/components/ui/stat-box';
import { useFormatters } from '@/hooks/use-formatters';
import type { BackupStatus } from '@/operations/backup/backup-status';
import type { BackupEstimate } from '@/operations/backup/estimate-backup';

import { RecordCountBoxes } from './record-count-boxes';

interface BackupOverviewProps {
  status: BackupStatus | undefined;
  estimate: BackupEstimate | undefined;
}

/** When the last backup was made, and what the next one will hold. */
export function BackupOverview({ status, estimate }: BackupOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <>
      {status && <LastBackupRow {...status} />}
      <Notice message={t('backup.explanation')} />
      {estimate && (
        <>
          <SectionHeader title={t('backup.onThisPhone')} />
          <RecordCountBoxes counts={estimate.counts}>
            <StatBox
              label={t('backup.size')}
              value={formatBytes(estimate.sizeBytes)}
              caption={t('backup.estimated')}
            />
          </RecordCountBoxes>
        </>
      )}
    </>
  );
}

function LastBackupRow({ lastBackupAt, isReminderDue }: BackupStatus): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isCurrent = lastBackupAt !== null && !isReminderDue;
  return (
    <RowGroup>
      <Row
        icon={isCurrent ? ShieldCheck : ShieldAlert}
        iconColor={isCurrent ? 'green' : 'yellow'}
        title={t('backup.lastBackup')}
        subtitle={lastBackupAt ? formatDateTime(lastBackupAt) : t('backup.never')}
      />
    </RowGroup>
  );
}
