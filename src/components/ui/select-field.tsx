import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { useFieldStyles } from './field';
import { Icon } from './icon';
import type { Option } from './option';
import { OptionSheet } from './option-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A dropdown. Its options open in a sheet, within reach of the thumb. */
export function SelectField<Value>({ label, ...choiceProps }: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const valueLabel = options.find((option) => option.value === value)?.label ?? t('common.notSet');
  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.box]}
      >
        <View style={styles.texts}>
          <Text variant="caption">{label}</Text>
          <Text variant="subheadStrong" color={value === null ? 'onSurfaceVariant' : 'onSurface'}>
            {valueLabel}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={SIZES.smallIcon} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  texts: { flex: 1 },
});
