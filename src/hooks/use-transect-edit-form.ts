import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type Control } from 'react-hook-form';

import type { AppError } from '@/domain/app-error';
import type { Transect } from '@/domain/transect';
import {
  toTransectFormValues,
  transectFormSchema,
  type TransectDetails,
  type TransectFormValues,
} from '@/domain/transect-form';
import { editTransect } from '@/operations/review/edit-transect';

import { goBack } from './navigation';
import { useAction } from './use-action';
import { useLeaveGuard } from './use-leave-guard';
import { useRuntime } from './use-runtime';
import { useSettings } from './use-settings';

interface TransectEditForm {
  control: Control<TransectFormValues, unknown, TransectDetails>;
  save: () => void;
  isSaving: boolean;
  saveError: AppError | null;
}

export function useTransectEditForm(transect: Transect): TransectEditForm {
  const runtime = useRuntime();
  const { language } = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(transectFormSchema),
    defaultValues: toTransectFormValues(transect, language === 'sr' ? ',' : '.'),
  });
  const { isDirty } = useFormState({ control });
  const allowLeave = useLeaveGuard(isDirty);

  async function saveDetails(details: TransectDetails): Promise<void> {
    await editTransect(runtime, transect.id, details);
    runtime.services.haptics.play('success');
    allowLeave();
    goBack();
  }

  const { run, isPending, error } = useAction(() => handleSubmit(saveDetails)(), {
    errorDisplay: 'inline',
  });
  return { control, save: run, isSaving: isPending, saveError: error };
}
