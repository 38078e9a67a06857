import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SwitchRow } from '@/components/ui/choice-rows';
import { RowGroup } from '@/components/ui/row-group';
import { SelectField } from '@/components/ui/select-field';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import { CONDITION_ENUMS } from '@/domain/enums';
import { MAX_OBSERVER_COUNT, MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '@/domain/transect';
import { getEnumLabel } from '@/i18n/enum-labels';

import { TransectTextField, type TransectFormProps } from './transect-fields';

/** The numeric keypad has a minus sign on Android, but not on iOS. */
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The effort and conditions of a transect form. Every field is optional. */
export function ConditionsFields({ control }: TransectFormProps): ReactNode {
  const { t } = useTranslation();
  const { field: completeList } = useController({ control, name: 'isCompleteList' });
  return (
    <>
      <TransectTextField
        control={control}
        name="observerCount"
        label={t('fields.label.observerCount')}
        invalidMessage={t('transect.form.observerCountInvalid', { max: MAX_OBSERVER_COUNT })}
        keyboardType="number-pad"
        enterKeyHint="done"
      />
      <TwoColumnGrid>
        <TemperatureField control={control} name="airTemperatureC" />
        <TemperatureField control={control} name="waterTemperatureC" />
        <ConditionSelect control={control} name="protocol" />
        <ConditionSelect control={control} name="cloud" />
        <ConditionSelect control={control} name="wind" />
        <ConditionSelect control={control} name="rain" />
      </TwoColumnGrid>
      <RowGroup>
        <SwitchRow
          title={t('transect.form.completeList')}
          subtitle={t('transect.form.completeListHint')}
          value={completeList.value}
          onChange={completeList.onChange}
        />
      </RowGroup>
    </>
  );
}

function TemperatureField({
  control,
  name,
}: TransectFormProps & { name: 'airTemperatureC' | 'waterTemperatureC' }): ReactNode {
  const { t } = useTranslation();
  return (
    <TransectTextField
      control={control}
      name={name}
      label={t(`transect.form.${name}`)}
      invalidMessage={t('transect.form.temperatureInvalid', {
        min: MIN_TEMPERATURE_C,
        max: MAX_TEMPERATURE_C,
      })}
      keyboardType={SIGNED_DECIMAL_KEYBOARD}
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

function ConditionSelect({
  control,
  name,
}: TransectFormProps & { name: keyof typeof CONDITION_ENUMS }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const options = CONDITION_ENUMS[name].map((value) => ({
    value,
    label: getEnumLabel(t, name, value),
  }));
  return (
    <SelectField
      label={t(`fields.label.${name}`)}
      options={[...options, { value: null, label: t('common.notSet') }]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
