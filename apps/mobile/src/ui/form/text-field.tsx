import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { CONTROL_RADIUS, MONOSPACE_FONT, TOUCH_TARGET_SIZE, useColors } from '../theme.ts';
import { FieldFrame, type FieldProps } from './field-frame.tsx';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, TextInputProps {
  /** For labels, numbers and addresses: monospace, without capitalization or autocorrect. */
  isCode?: boolean;
  /** Makes the return key "Next". */
  onNext?(): void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isCode,
  onNext,
  style,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.separator,
  };

  return (
    <FieldFrame label={label} errorMessage={error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize={isCode ? 'none' : 'sentences'}
        autoCorrect={!isCode}
        {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...inputProps}
        style={[
          styles.input,
          colorStyle,
          inputProps.multiline && styles.multiline,
          error && styles.invalid,
          isCode && styles.code,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    fontSize: 16,
  },
  multiline: { minHeight: 128, textAlignVertical: 'top' },
  // Keeps the error message in view beneath a text that is many screens long.
  invalid: { maxHeight: 240 },
  code: { fontFamily: MONOSPACE_FONT },
});
