import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import { FIND_ENUMS } from '@/domain/enums';
import { FIND_ENUM_NAMES, MAX_ABUNDANCE, MIN_ABUNDANCE, type FindEnumName } from '@/domain/find';
import { MAX_NOTES_LENGTH } from '@/domain/text';
import type { FindFormControl } from '@/hooks/use-find-form';
import { getEnumLabel } from '@/i18n/enum-labels';

interface FieldProps {
  control: FindFormControl;
}

export function AbundanceField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'abundance' });
  const range = { min: MIN_ABUNDANCE, max: MAX_ABUNDANCE };
  return (
    <Stepper
      label={t('fields.label.abundance')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.invalid ? t('find.form.invalidAbundance', range) : undefined}
      {...range}
    />
  );
}

export function EnumFields({ control }: FieldProps): ReactNode {
  return (
    <TwoColumnGrid>
      {FIND_ENUM_NAMES.map((name) => (
        <EnumField key={name} control={control} name={name} />
      ))}
    </TwoColumnGrid>
  );
}

function EnumField({ control, name }: FieldProps & { name: FindEnumName }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SelectField
      label={t(`fields.label.${name}`)}
      options={FIND_ENUMS[name].map((value) => ({ value, label: getEnumLabel(t, name, value) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function NotesField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'notes' });
  // Imported notes can be longer than the limit, and the input would cut them to it.
  const [maxLength] = useState(Math.max(MAX_NOTES_LENGTH, field.value.length));
  return (
    <TextField
      multiline
      label={t('fields.label.notes')}
      placeholder={t('common.optional')}
      maxLength={maxLength}
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}
