import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { ImportReport } from '@/domain/import-report';
import { goBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AddedCounts, LeftOutCounts } from './import-counts';
import { ImportProblems } from './import-problems';

interface ImportSummaryStepProps {
  summary: ImportReport;
  skippedCount: number;
  fileName: string | undefined;
  onChooseFile: () => void;
}

export function ImportSummaryStep({
  fileName,
  summary,
  skippedCount,
  onChooseFile,
}: ImportSummaryStepProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('import.summary.title'));
  const { newTransects, unknownSpeciesCount, problems } = summary;
  const onlyTransectId = newTransects.length === 1 ? newTransects[0]?.id : undefined;
  const hints = [
    problems.length > 0 && t('import.summary.problemHint', { count: problems.length }),
    unknownSpeciesCount > 0 && t('import.summary.unknownSpeciesHint'),
  ];
  const footer = (
    <>
      {onlyTransectId ? (
        <Button
          label={t('import.summary.openTransect')}
          onPress={() => router.replace(`/transect/${onlyTransectId}`)}
        />
      ) : (
        <Button label={t('common.actions.done')} onPress={goBack} />
      )}
      <Button variant="quiet" label={t('import.summary.importAnother')} onPress={onChooseFile} />
    </>
  );
  return (
    <Screen title={t('import.title')} subtitle={fileName} footer={footer}>
      <EmptyState
        icon={Check}
        iconColor="green"
        title={t('import.summary.title')}
        message={hints.filter(Boolean).join(' ')}
      />
      <AddedCounts title={t('import.summary.heading')} counts={summary} />
      <LeftOutCounts report={summary} skippedCount={skippedCount} />
      <ImportProblems problems={problems} />
    </Screen>
  );
}
