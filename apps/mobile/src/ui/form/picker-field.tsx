import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Option, OptionSheet } from '../option-sheet.tsx';
import { FieldButton } from './field-button.tsx';
import { FieldFrame, type FieldProps } from './field-frame.tsx';

interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
  /** Adds a "None" option that sets the field to null. */
  isOptional?: boolean;
  onChange?(value: string | null): void;
}

/** Chooses one of any number of options in a sheet. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  isOptional,
  onChange,
}: PickerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  function selectValue(value: string | null): void {
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <FieldButton
        label={label}
        valueText={selectedOption?.label}
        isMonospace={selectedOption?.isMonospace}
        icon={ChevronsUpDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title={label}
          options={isOptional ? [{ value: null, label: 'None' }, ...options] : options}
          selectedValue={field.value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
