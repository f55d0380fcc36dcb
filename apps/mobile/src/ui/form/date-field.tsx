import { getCalendarDate } from '@tracker/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatCalendarDate } from '../format.ts';
import { IconButton } from '../icon-button.tsx';
import { useServices } from '../services-context.ts';
import { FieldButton } from './field-button.tsx';
import { FieldFrame, type FieldProps } from './field-frame.tsx';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  isOptional?: boolean;
}

/** Edits a `YYYY-MM-DD` date with the platform's picker. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
}: DateFieldProps<Values>): ReactNode {
  const { DatePicker, clock } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string | null = field.value;

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <FieldButton
        label={label}
        valueText={date ? formatCalendarDate(date, clock.getTime()) : undefined}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
        trailing={
          isOptional &&
          date !== null && (
            <IconButton icon={X} label={`Clear ${label}`} color="textSecondary" onPress={() => field.onChange(null)} />
          )
        }
      />
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={date ?? getCalendarDate(clock.getTime())}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
