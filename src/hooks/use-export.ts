import { useState } from 'react';

import type { AppError } from '@/domain/app-error';
import type { ExportResult } from '@/operations/export/export-records';
import { exportRecords } from '@/operations/export/lazy-operations';

import { useExportForm, type ExportForm } from './use-export-form';
import { useFileDelivery, type FileDelivery } from './use-file-delivery';
import { useRuntime } from './use-runtime';
import { useTask, type Task } from './use-task';
import { useTaskGuard } from './use-task-guard';

type Destination = 'shareSheet' | 'directory';

export interface ExportFlow extends FileDelivery {
  form: ExportForm;
  generation: Task<[Destination]>;
  /** Null until `generation` succeeds. */
  result: ExportResult | null;
  saveResult: () => void;
  /** The failure to save this result. An earlier result's is not shown. */
  saveError: AppError | null;
  isSaved: boolean;
  returnToForm: () => void;
}

export function useExport(transectId: string | undefined): ExportFlow {
  const runtime = useRuntime();
  const form = useExportForm(transectId);
  const [result, setResult] = useState<ExportResult | null>(null);
  const [saveStatus, setSaveStatus] = useState<'none' | 'started' | 'saved'>('none');
  const delivery = useFileDelivery(result?.directoryUri, () => setSaveStatus('saved'));

  function saveFiles({ files }: ExportResult): void {
    setSaveStatus('started');
    delivery.saving.run(files);
  }

  const generation = useTask(async (options, destination: Destination) => {
    const generated = await exportRecords(runtime, form.request, options);
    const [firstFile, ...otherFiles] = generated.files;
    setResult(generated);
    setSaveStatus('none');
    runtime.services.haptics.play('success');
    // The share sheet takes one file, and would cover the warning about missing photos.
    const canShareAtOnce = otherFiles.length === 0 && generated.missingPhotoCount === 0;
    if (destination === 'directory') saveFiles(generated);
    else if (firstFile && canShareAtOnce) delivery.sharing.run(firstFile);
  });
  useTaskGuard(delivery.saving.isPending ? delivery.saving : generation);

  return {
    ...delivery,
    form,
    generation,
    result,
    saveResult: () => result && saveFiles(result),
    saveError: saveStatus === 'started' ? delivery.saving.error : null,
    isSaved: saveStatus === 'saved',
    returnToForm: () => setResult(null),
  };
}
