import { observeLabels } from '@tracker/client';
import { suggestLabels } from '@tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLiveQuery } from '../../data/use-live-query.ts';
import type { FieldProps } from '../../ui/form/field-frame.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { Pill, PillBar } from '../../ui/pill.tsx';

const MAX_SUGGESTION_COUNT = 12;

/** Edits labels as comma-separated text, and suggests those that other issues have. */
export function LabelsField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  const knownLabels = useLiveQuery(observeLabels, null) ?? [];
  const suggestions = suggestLabels(field.value, knownLabels).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View>
      <TextField
        control={control}
        name={name}
        label={label}
        placeholder="Separate with commas"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <PillBar>
          {suggestions.map((suggestion) => (
            <Pill
              key={suggestion.label}
              label={`Add label ${suggestion.label}`}
              text={suggestion.label}
              isActive={false}
              trailingIcon={Plus}
              onPress={() => field.onChange(suggestion.completedText)}
            />
          ))}
        </PillBar>
      )}
    </View>
  );
}
