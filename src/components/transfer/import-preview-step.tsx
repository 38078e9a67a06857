import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/choice-rows';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { hasNewRecords } from '@/domain/import-report';
import type { ForeignOffer, ImportConfirmation } from '@/hooks/use-import-confirmation';

import { AddedCounts, LeftOutCounts } from './import-counts';
import { ImportProblems } from './import-problems';
import { ImportTransects } from './import-transects';

const GROUP_ICONS = {
  herpTracker: { icon: Turtle, iconColor: 'green' },
  points: { icon: MapPin, iconColor: 'yellow' },
  lines: { icon: Route, iconColor: 'teal' },
} as const;

interface ImportPreviewStepProps extends Omit<ImportConfirmation, 'summary'> {
  skippedCount: number;
  fileName: string | undefined;
  onChooseFile: () => void;
}

export function ImportPreviewStep({
  fileName,
  report,
  skippedCount,
  offers,
  importTask,
  onChooseFile,
}: ImportPreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const canConfirm = hasNewRecords(report);
  const isImportable = canConfirm || offers.length > 0;
  const footer = (
    <>
      {isImportable && !canConfirm && (
        <Text variant="caption" align="center">
          {t('import.preview.confirmGroupHint')}
        </Text>
      )}
      {isImportable && (
        <Button
          label={t('import.preview.confirm')}
          disabled={!canConfirm}
          onPress={() => importTask.run()}
        />
      )}
      <Button
        variant={isImportable ? 'quiet' : 'primary'}
        label={t('import.chooseAnother')}
        onPress={onChooseFile}
      />
    </>
  );
  return (
    <Screen title={t('import.title')} subtitle={fileName} footer={footer}>
      <ErrorNotice error={importTask.error} />
      {importTask.wasCancelled && <Notice message={t('common.errors.cancelled')} />}
      {offers.length > 0 && <ForeignOffers offers={offers} />}
      {isImportable ? (
        <AddedCounts title={t('import.preview.heading')} counts={report} />
      ) : (
        <NothingToAdd hasDuplicates={report.duplicateCount > 0} />
      )}
      <LeftOutCounts report={report} skippedCount={skippedCount} />
      <ImportProblems problems={report.problems} />
      <ImportTransects transects={report.newTransects} />
    </Screen>
  );
}

function ForeignOffers({ offers }: { offers: readonly ForeignOffer[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('import.preview.foreignTitle')} />
      <RowGroup>
        {offers.map(({ group, counts, isConfirmed, onChange }) => (
          <SwitchRow
            key={group}
            {...GROUP_ICONS[group]}
            title={t(`import.groups.${group}`)}
            subtitle={t(`import.groups.${group}Detail`, {
              count: group === 'lines' ? counts.transectCount : counts.findCount,
            })}
            value={isConfirmed}
            onChange={onChange}
          />
        ))}
      </RowGroup>
    </>
  );
}

function NothingToAdd({ hasDuplicates }: { hasDuplicates: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = hasDuplicates ? 'nothingNew' : 'noRecords';
  return (
    <EmptyState
      icon={hasDuplicates ? CopyCheck : FileQuestion}
      iconColor={hasDuplicates ? 'green' : 'brown'}
      title={t(`import.preview.${name}Title`)}
      message={t(`import.preview.${name}Message`)}
    />
  );
}
