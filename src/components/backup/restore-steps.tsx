import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import SearchCheck from 'lucide-react-native/icons/search-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferProgress } from '@/components/transfer/transfer-progress';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ErrorState } from '@/components/ui/query-states';
import type { RestoreStep } from '@/hooks/use-restore-screen';

import { RecordCountBoxes } from './record-count-boxes';
import { RestoreComparison } from './restore-comparison';

export function RestoreSteps({ step }: { step: RestoreStep }): ReactNode {
  const { t } = useTranslation();
  switch (step.name) {
    case 'choosing':
      if (step.error)
        return <ErrorState title={t('backup.restore.failedTitle')} error={step.error} />;
      return (
        <>
          {step.wasCancelled && <Notice message={t('common.errors.cancelled')} />}
          <EmptyState
            icon={ArchiveRestore}
            iconColor="teal"
            title={t('backup.restore.introTitle')}
            message={t('backup.restore.introMessage')}
          />
        </>
      );
    case 'blocked':
      return (
        <EmptyState
          icon={Footprints}
          iconColor="yellow"
          title={t('backup.restore.blockedTitle')}
          message={t('backup.errors.recordingInProgress')}
        />
      );
    case 'checking':
      return (
        <TransferProgress
          icon={SearchCheck}
          title={t('backup.restore.checking')}
          task={step.task}
        />
      );
    case 'confirming':
      return <RestoreComparison restore={step.restore} />;
    case 'replacing':
      return (
        <TransferProgress
          icon={ArchiveRestore}
          title={t('backup.restore.replacing')}
          task={step.task}
        />
      );
    case 'restored':
      return (
        <>
          <EmptyState
            icon={Check}
            iconColor="green"
            title={t('backup.restore.restoredTitle')}
            message={t('backup.restore.restoredMessage')}
          />
          <RecordCountBoxes counts={step.counts} />
        </>
      );
  }
}
