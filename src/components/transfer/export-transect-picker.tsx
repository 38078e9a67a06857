import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

import { ExportTransectList } from './export-transect-list';

interface ExportTransectPickerProps {
  isVisible: boolean;
  initialIds: readonly string[];
  /** Receives the selection however the sheet is closed, so that the scope is counted only once. */
  onClose: (selectedIds: readonly string[]) => void;
}

export function ExportTransectPicker({
  isVisible,
  initialIds,
  onClose,
}: ExportTransectPickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set(initialIds));
  const close = (): void => onClose([...selectedIds]);
  return (
    <Sheet
      isVisible={isVisible}
      isScrollable={false}
      onClose={close}
      title={t('export.picker.title')}
      subtitle={t('export.picker.selectedCount', { count: selectedIds.size })}
      footer={<Button label={t('common.actions.done')} onPress={close} />}
    >
      <ExportTransectList selectedIds={selectedIds} onChange={setSelectedIds} />
    </Sheet>
  );
}
