import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Option } from '../option-sheet.tsx';
import { Pill } from '../pill.tsx';
import { FieldFrame, type FieldProps } from './field-frame.tsx';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
}

/** Chooses one of a few options with a single tap. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" style={styles.options}>
        {options.map((option) => (
          <Pill
            key={option.value}
            role="radio"
            aria-checked={option.value === field.value}
            label={option.label}
            text={option.label}
            isActive={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
