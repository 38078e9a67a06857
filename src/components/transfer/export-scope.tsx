import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import type { ExportForm, ScopeChoice } from '@/hooks/use-export-form';

import { ExportTransectPicker } from './export-transect-picker';

export function ExportScopeChoice({ form }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectedCount = form.selectedIds.length;

  function chooseScope(choice: ScopeChoice): void {
    form.setScopeChoice(choice);
    setIsPickerVisible(choice === 'selected');
  }

  return (
    <>
      <ChipGroup
        label={t('export.scope.label')}
        options={form.scopeChoices.map((value) => ({ value, label: t(`export.scope.${value}`) }))}
        value={form.scopeChoice}
        onChange={chooseScope}
      />
      {form.scopeChoice === 'selected' && (
        <RowGroup>
          <Row
            icon={ListChecks}
            title={t('export.picker.title')}
            subtitle={t('export.picker.selectedCount', { count: selectedCount })}
            hasChevron
            onPress={() => setIsPickerVisible(true)}
          />
        </RowGroup>
      )}
      <ExportTransectPicker
        isVisible={isPickerVisible}
        initialIds={form.selectedIds}
        onClose={(ids) => {
          form.setSelectedIds(ids);
          setIsPickerVisible(false);
        }}
      />
    </>
  );
}
