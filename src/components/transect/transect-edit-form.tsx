import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { Transect } from '@/domain/transect';
import { useTransectEditForm } from '@/hooks/use-transect-edit-form';

import { ConditionsFields } from './conditions-fields';
import { TransectFields } from './transect-fields';

export function TransectEditForm({ transect }: { transect: Transect }): ReactNode {
  const { t } = useTranslation();
  const { control, save, isSaving, saveError } = useTransectEditForm(transect);
  const footer = (
    <>
      <ErrorNotice error={saveError} />
      <Button label={t('common.actions.save')} isBusy={isSaving} onPress={save} />
    </>
  );
  return (
    <Screen kind="form" title={t('transect.form.title')} footer={footer}>
      <TransectFields control={control} />
      <SectionHeader title={t('transect.conditions.title')} />
      <ConditionsFields control={control} />
    </Screen>
  );
}
