import { useState } from 'react';

import {
  hasNewRecords,
  mergeReports,
  type ForeignGroup,
  type ImportCounts,
  type ImportReport,
} from '@/domain/import-report';
import type { ImportPreview } from '@/operations/import/preview-import';

import { useRuntime } from './use-runtime';
import { useTask, type Task } from './use-task';
import { useTaskGuard } from './use-task-guard';

/** A foreign group with new records, and its switch. */
export interface ForeignOffer {
  group: ForeignGroup;
  counts: ImportCounts;
  isConfirmed: boolean;
  onChange: (isConfirmed: boolean) => void;
}

export interface ImportConfirmation {
  offers: ForeignOffer[];
  /** What `importTask` would do with the switches as they are. */
  report: ImportReport;
  importTask: Task<[]>;
  summary: ImportReport | null;
}

export function useImportConfirmation(preview: ImportPreview): ImportConfirmation {
  const runtime = useRuntime();
  const [confirmations, setConfirmations] = useState<Partial<Record<ForeignGroup, boolean>>>({});
  const [summary, setSummary] = useState<ImportReport | null>(null);

  const offers = preview.groups.flatMap(({ group, report }): ForeignOffer[] => {
    if (group === 'own' || !hasNewRecords(report)) return [];
    const onChange = (isConfirmed: boolean): void =>
      setConfirmations({ ...confirmations, [group]: isConfirmed });
    return [{ group, counts: report, isConfirmed: confirmations[group] === true, onChange }];
  });
  // A group without an offer adds nothing foreign, but its duplicates and problems are reported.
  const includedGroups = preview.groups.filter(
    ({ group }) => offers.find((offer) => offer.group === group)?.isConfirmed ?? true,
  );

  const importTask = useTask(async (options) => {
    const { applyImport } = await loadApplyModule();
    const groups = includedGroups.map(({ group }) => group).filter((group) => group !== 'own');
    setSummary(await applyImport(runtime, preview, groups, options));
    runtime.services.haptics.play('success');
  });
  useTaskGuard(importTask);

  const report = mergeReports(includedGroups.map((included) => included.report));
  return { offers, report, importTask, summary };
}

/** Keeps the archive code out of start-up. */
function loadApplyModule(): Promise<typeof import('@/operations/import/apply-import')> {
  return import('@/operations/import/apply-import');
}
