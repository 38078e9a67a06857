import { zodResolver } from '@hookform/resolvers/zod';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FindDraft } from '@/domain/find-draft';
import { findFormSchema, type FindFormValues } from '@/domain/find-form';
import { removeDraftPhoto, setDraftValues } from '@/operations/finds/draft';
import { saveDraft } from '@/operations/finds/save-draft';

import { goBack } from './navigation';
import { useAction, type Action } from './use-action';
import { useDraftPosition, type PositionSearch } from './use-draft-position';
import { useOpenDraft } from './use-open-draft';
import { usePhotoBatch, type PhotoBatchControls } from './use-photo-batch';
import { usePhotoDeletion } from './use-photo-deletion';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

export type FindFormControl = Control<FindFormValues>;

export interface FindFormState {
  draft: FindDraft;
  control: FindFormControl;
  hasInvalidFields: boolean;
  /** A kill would now lose the latest changes. */
  hasDraftWriteFailed: boolean;
  search: PositionSearch;
  photoControls: PhotoBatchControls;
  removePhoto: (photoId: string) => void;
  save: Action<[]>;
}

/** Edits an open draft. Every change is written to the draft, and saving writes the draft. */
export function useFindForm(initialDraft: FindDraft): FindFormState {
  const { findId } = initialDraft;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const photoControls = usePhotoBatch(findId);
  const { draft, allowLeave } = useOpenDraft(initialDraft, photoControls.batch?.isRunning ?? false);
  const hasDraftWriteFailed = useValue(runtime.stores.find.hasDraftWriteFailed$);
  const search = useDraftPosition(draft);
  const removePhoto = usePhotoDeletion((photoId) => removeDraftPhoto(runtime, findId, photoId));
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(findFormSchema, undefined, { raw: true }),
  });
  const { errors } = useFormState({ control });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraftValues(runtime, findId, values),
      }),
    [subscribe, runtime, findId],
  );

  async function saveAndClose(): Promise<void> {
    if (!(await saveDraft(runtime, findId))) return;
    showToast({ message: t('find.form.saved') });
    allowLeave();
    goBack();
  }

  const save = useAction(
    () => handleSubmit(saveAndClose, () => runtime.services.haptics.play('warning'))(),
    { errorDisplay: 'inline' },
  );

  return {
    draft,
    control,
    hasInvalidFields: Object.keys(errors).length > 0,
    hasDraftWriteFailed,
    search,
    photoControls,
    removePhoto,
    save,
  };
}
