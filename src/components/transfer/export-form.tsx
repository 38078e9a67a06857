import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ContentScrollView } from '@/components/ui/content-scroll-view';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { ExportFlow } from '@/hooks/use-export';
import { useFormatters } from '@/hooks/use-formatters';
import {
  estimateExportBytes,
  hasExportableRecords,
  type ScopeSummary,
} from '@/operations/export/export-estimate';

import { ExportFormats } from './export-formats';
import { ExportScopeChoice } from './export-scope';

interface ExportFormButtonsProps {
  flow: ExportFlow;
  summary: ScopeSummary;
}

export function ExportFormFields({ flow }: { flow: ExportFlow }): ReactNode {
  const { t } = useTranslation();
  const { form, generation } = flow;
  return (
    <ContentScrollView>
      <ErrorNotice error={generation.error ?? form.summary.error} />
      {generation.wasCancelled && <Notice message={t('export.cancelled')} />}
      <ExportScopeChoice form={form} />
      <ExportFormats form={form} />
    </ContentScrollView>
  );
}

export function ExportFormButtons({ flow, summary }: ExportFormButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { form, generation } = flow;
  const canExport = hasExportableRecords(summary, form.request.format);
  if (!canExport && summary.transectCount > 0) {
    return <Notice tone="warning" message={t('export.noFindsForCsv')} />;
  }
  const size = formatBytes(estimateExportBytes(summary, form.request));
  return (
    <View>
      <View style={styles.estimateRow}>
        <Text variant="subhead" color="onSurfaceVariant">
          {canExport && t('export.estimate', { size })}
        </Text>
        <Button
          variant="quiet"
          icon={FolderDown}
          label={t('transfer.saveToFolder')}
          disabled={!canExport}
          onPress={() => generation.run('directory')}
        />
      </View>
      <Button
        label={t('export.generate')}
        disabled={!canExport}
        onPress={() => generation.run('shareSheet')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  estimateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
