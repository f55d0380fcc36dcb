import { getCalendarDate, replaceCalendarDate } from '@tracker/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatCalendarDate } from '../format.ts';
import { IconButton } from '../icon-button.tsx';
import { useServices } from '../services-context.ts';
import { FieldButton } from './field-button.tsx';
import { FieldFrame, type FieldProps } from './field-frame.tsx';

interface DateButtonProps {
  label: string;
  date: string | null;
  onSelect(date: string): void;
  onClear?(): void;
}

function DateButton({ label, date, onSelect, onClear }: DateButtonProps): ReactNode {
  const { DatePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        valueText={date ? formatCalendarDate(date, clock.getTime()) : undefined}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
        trailing={
          onClear &&
          date !== null && <IconButton icon={X} label={`Clear ${label}`} color="textSecondary" onPress={onClear} />
        }
      />
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={date ?? getCalendarDate(clock.getTime())}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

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
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <DateButton
        label={label}
        date={field.value}
        onSelect={field.onChange}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
    </FieldFrame>
  );
}

/** Edits the local date of an ISO timestamp, and keeps its time of day. */
export function TimestampField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <DateButton
        label={label}
        date={getCalendarDate(new Date(field.value))}
        onSelect={(date) => field.onChange(replaceCalendarDate(field.value, date))}
      />
    </FieldFrame>
  );
}
