import { useState } from 'react';

import type {
  ExportFormat,
  ExportOptionName,
  ExportOptions,
  ExportRequest,
  ExportScope,
} from '@/domain/export-options';
import { summarizeScope, type ScopeSummary } from '@/operations/export/export-estimate';

import { useRecordQuery, type RecordQuery } from './use-record-query';

export type ScopeChoice = 'current' | 'selected' | 'all';

export interface ExportForm {
  scopeChoices: readonly ScopeChoice[];
  scopeChoice: ScopeChoice;
  setScopeChoice: (choice: ScopeChoice) => void;
  selectedIds: readonly string[];
  setSelectedIds: (ids: readonly string[]) => void;
  setFormat: (format: ExportFormat) => void;
  setOption: (name: ExportOptionName, value: boolean) => void;
  request: ExportRequest;
  summary: RecordQuery<ScopeSummary>;
  isDatabaseEmpty: boolean;
}

/** `transectId` is the transect from which the sheet was opened, if any. */
export function useExportForm(transectId: string | undefined): ExportForm {
  const currentIds = transectId ? [transectId] : [];
  const [scopeChoice, setScopeChoice] = useState<ScopeChoice>(transectId ? 'current' : 'all');
  const [selectedIds, setSelectedIds] = useState<readonly string[]>(currentIds);
  const [format, setFormat] = useState<ExportFormat>('kmz');
  // Per format, so that showing exact locations in a CSV never shows them in Darwin Core too.
  const [optionsByFormat, setOptionsByFormat] = useState<
    Partial<Record<ExportFormat, Partial<ExportOptions>>>
  >({});

  const transectIds = scopeChoice === 'current' ? currentIds : selectedIds;
  const scope: ExportScope =
    scopeChoice === 'all' ? { kind: 'all' } : { kind: 'transects', transectIds };
  const summary = useRecordQuery(summarizeScope, scope);
  const hasNoRecords = summary.data?.transectCount === 0 && summary.data.findCount === 0;

  return {
    scopeChoices: transectId ? ['current', 'selected', 'all'] : ['selected', 'all'],
    scopeChoice,
    setScopeChoice,
    selectedIds,
    setSelectedIds,
    setFormat,
    setOption: (name, value) =>
      setOptionsByFormat((last) => ({ ...last, [format]: { ...last[format], [name]: value } })),
    request: { scope, format, ...optionsByFormat[format] },
    summary,
    isDatabaseEmpty: scopeChoice === 'all' && hasNoRecords && !summary.isLoading && !summary.error,
  };
}
