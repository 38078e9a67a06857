import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { FieldError, useFieldStyles } from './field';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  error,
  hint,
  ref,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        <Text variant="caption" color={isFocused ? 'link' : 'onSurfaceVariant'}>
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.link}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            styles.input,
            props.multiline && styles.multilineInput,
            !props.value && styles.placeholder,
          ]}
          {...props}
        />
      </Pressable>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" style={fieldStyles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SPACING.xl, fontSize: TYPOGRAPHY.body.fontSize },
  // At a contrast of 4.5, colour alone does not tell a placeholder from typed text.
  placeholder: { fontStyle: 'italic' },
  multilineInput: { minHeight: 64, maxHeight: 160, textAlignVertical: 'top' },
});
