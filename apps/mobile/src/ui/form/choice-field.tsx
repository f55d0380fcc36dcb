import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Option } from '../option-sheet.tsx';
import { Pill } from '../pill.tsx';
import { FieldFrame, type FieldProps } from './field-frame.tsx';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
  onChange?(value: string): void;
}

/** Chooses one of a few options with a single tap. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  onChange,
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: string): void {
    field.onChange(value);
    onChange?.(value);
  }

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
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Chooses any number of options. The field holds an array of their values. */
export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: Omit<ChoiceFieldProps<Values>, 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = field.value;

  function toggleValue(value: string): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    field.onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <View style={styles.options}>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Pill
              key={option.value}
              role="checkbox"
              aria-checked={isSelected}
              label={option.label}
              text={option.label}
              isActive={isSelected}
              trailingIcon={isSelected ? Check : Plus}
              onPress={() => toggleValue(option.value)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
