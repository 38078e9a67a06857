import type { TFunction } from 'i18next';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-states';
import { RouteSheet } from '@/components/ui/sheet';
import { isOptionEnabled } from '@/domain/export-options';
import { goBack } from '@/hooks/navigation';
import type { ExportFlow } from '@/hooks/use-export';
import type { ScopeSummary } from '@/operations/export/export-estimate';

import { ExportFormButtons, ExportFormFields } from './export-form';
import { FORMAT_ICONS } from './export-formats';
import { ExportResultButtons, ExportResultFiles } from './export-result';
import { TransferProgress } from './transfer-progress';

function formatCounts(
  t: TFunction,
  { transectCount, findCount, photoCount }: ScopeSummary,
): string {
  const counts = [
    t('common.counts.transects', { count: transectCount }),
    t('common.counts.finds', { count: findCount }),
  ];
  if (photoCount > 0) counts.push(t('common.counts.photos', { count: photoCount }));
  // No-break spaces keep each number on the line of its noun.
  return counts.map((count) => count.replaceAll(' ', '\u00a0')).join(' · ');
}

export function ExportSheet({ flow }: { flow: ExportFlow }): ReactNode {
  const { t } = useTranslation();
  const { form, generation, saving, result } = flow;
  const summary = form.summary.data;
  const title = t('export.title');

  if (!summary) {
    return (
      <RouteSheet title={title} isScrollable={false}>
        <QueryFallback query={form.summary} />
      </RouteSheet>
    );
  }
  if (form.isDatabaseEmpty) {
    return (
      <RouteSheet
        title={title}
        footer={<Button label={t('common.actions.done')} onPress={goBack} />}
      >
        <EmptyState
          icon={Share}
          title={t('export.emptyTitle')}
          message={t('export.emptyMessage')}
        />
      </RouteSheet>
    );
  }

  const heading = { title, subtitle: formatCounts(t, summary) };
  if (saving.isPending) {
    return (
      <RouteSheet {...heading}>
        <TransferProgress icon={FolderDown} title={t('transfer.saving')} task={saving} />
      </RouteSheet>
    );
  }
  if (result) {
    const hasPhotos = isOptionEnabled(form.request, 'includePhotos');
    const photoCount = hasPhotos ? summary.photoCount - result.missingPhotoCount : 0;
    return (
      <RouteSheet
        title={title}
        subtitle={formatCounts(t, { ...summary, photoCount })}
        footer={<ExportResultButtons flow={flow} result={result} />}
      >
        <ExportResultFiles flow={flow} result={result} />
      </RouteSheet>
    );
  }
  if (generation.isPending) {
    const { icon } = FORMAT_ICONS[form.request.format];
    return (
      <RouteSheet {...heading}>
        <TransferProgress icon={icon} title={t('export.generating')} task={generation} />
      </RouteSheet>
    );
  }
  // At full height, the rows stay under the finger when a format with other options is chosen.
  return (
    <RouteSheet
      {...heading}
      isScrollable={false}
      footer={<ExportFormButtons flow={flow} summary={summary} />}
    >
      <ExportFormFields flow={flow} />
    </RouteSheet>
  );
}
