import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { FONTS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

import { FieldError, useFieldStyles } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';

const INPUT_WIDTH = 64;

interface StepperProps {
  label: string;
  /** Null while the input is empty. */
  value: number | null;
  /** The buttons stay within the range. A typed value may not, so the caller validates it. */
  onChange: (value: number | null) => void;
  min: number;
  max: number;
  error?: string;
}

export function Stepper({ label, value, onChange, min, max, error }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fieldStyles = useFieldStyles();

  function stepValue(step: number): void {
    onChange(value === null ? min : Math.min(max, Math.max(min, value + step)));
  }

  function changeText(text: string): void {
    if (/^\d{0,9}$/.test(text)) onChange(text === '' ? null : Number(text));
  }

  return (
    <View>
      <View style={[fieldStyles.box, styles.box, Boolean(error) && fieldStyles.invalidBox]}>
        <Text variant="bodyStrong" style={[styles.label, { flexBasis: INPUT_WIDTH * fontScale }]}>
          {label}
        </Text>
        <View style={styles.controls}>
          <IconButton
            variant="tonal"
            icon={Minus}
            label={t('common.decrease', { label })}
            disabled={value === null || value <= min}
            onPress={() => stepValue(-1)}
          />
          <TextInput
            aria-label={label}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            value={value === null ? '' : String(value)}
            onChangeText={changeText}
            style={[fieldStyles.input, styles.input, { width: INPUT_WIDTH * fontScale }]}
          />
          <IconButton
            variant="tonal"
            icon={Plus}
            label={t('common.increase', { label })}
            disabled={value !== null && value >= max}
            onPress={() => stepValue(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  input: {
    minHeight: SIZES.touchTarget,
    fontFamily: FONTS.mono,
    fontSize: TYPOGRAPHY.figureLarge.fontSize,
    textAlign: 'center',
  },
});
