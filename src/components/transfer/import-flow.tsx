import FileDown from 'lucide-react-native/icons/file-down';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { useImportConfirmation } from '@/hooks/use-import-confirmation';
import { useImportFile } from '@/hooks/use-import-file';
import type { ImportPreview } from '@/operations/import/preview-import';

import { ImportPreviewStep } from './import-preview-step';
import { ImportRefusalStep } from './import-refusal-step';
import { ImportStartStep } from './import-start-step';
import { ImportSummaryStep } from './import-summary-step';
import { TransferProgress } from './transfer-progress';

/** Shows the current step: choose a file, read it, preview, import, summary or refusal. */
export function ImportFlow({ incomingUri }: { incomingUri: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { fileName, preview, readTask, chooseFile } = useImportFile(incomingUri);
  const fileProps = { fileName, onChooseFile: chooseFile };
  if (readTask.isPending) {
    return (
      <Screen title={t('import.title')} subtitle={fileName}>
        <TransferProgress title={t('import.reading')} icon={FileSearch} task={readTask} />
      </Screen>
    );
  }
  if (readTask.error) return <ImportRefusalStep {...fileProps} error={readTask.error} />;
  if (preview) return <ConfirmationFlow {...fileProps} preview={preview} />;
  return <ImportStartStep onChooseFile={chooseFile} />;
}

interface ConfirmationFlowProps {
  fileName: string | undefined;
  preview: ImportPreview;
  onChooseFile: () => void;
}

/** Unmounts while another file is read, which resets the switches and the summary. */
function ConfirmationFlow({ preview, ...fileProps }: ConfirmationFlowProps): ReactNode {
  const { t } = useTranslation();
  const { summary, ...confirmation } = useImportConfirmation(preview);
  const stepProps = { ...fileProps, skippedCount: preview.skippedCount };
  if (confirmation.importTask.isPending) {
    return (
      <Screen title={t('import.title')} subtitle={fileProps.fileName}>
        <TransferProgress
          title={t('import.importing')}
          icon={FileDown}
          task={confirmation.importTask}
        />
      </Screen>
    );
  }
  if (summary) return <ImportSummaryStep {...stepProps} summary={summary} />;
  return <ImportPreviewStep {...stepProps} {...confirmation} />;
}
