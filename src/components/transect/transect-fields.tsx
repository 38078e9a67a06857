import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { MAX_NOTES_LENGTH } from '@/domain/text';
import { MAX_TRANSECT_NAME_LENGTH } from '@/domain/transect';
import type { TransectDetails, TransectFormValues } from '@/domain/transect-form';

export interface TransectFormProps {
  control: Control<TransectFormValues, unknown, TransectDetails>;
}

type TextFieldName = {
  [Name in keyof TransectFormValues]: string extends TransectFormValues[Name] ? Name : never;
}[keyof TransectFormValues];

interface TransectTextFieldProps extends TransectFormProps, ComponentProps<typeof TextField> {
  name: TextFieldName;
  /** Shown while the value is invalid. */
  invalidMessage?: string;
}

export function TransectTextField({
  control,
  name,
  invalidMessage,
  maxLength,
  ...props
}: TransectTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={invalid ? invalidMessage : undefined}
      // An imported text can exceed the typing limit, and a native input would truncate it.
      maxLength={maxLength && Math.max(maxLength, value.length)}
    />
  );
}

/** The name, observer and notes of a transect form. */
export function TransectFields({ control }: TransectFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TransectTextField
        control={control}
        name="name"
        label={t('fields.label.name')}
        placeholder={t('transect.form.namePlaceholder')}
        maxLength={MAX_TRANSECT_NAME_LENGTH}
        invalidMessage={t('transect.form.nameRequired', { max: MAX_TRANSECT_NAME_LENGTH })}
        enterKeyHint="done"
      />
      <TransectTextField
        control={control}
        name="observer"
        label={t('fields.label.observer')}
        placeholder={t('common.optional')}
        maxLength={MAX_NOTES_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TransectTextField
        control={control}
        name="notes"
        label={t('fields.label.notes')}
        placeholder={t('common.optional')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
