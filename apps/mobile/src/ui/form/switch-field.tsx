import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { RowGroup } from '../card.tsx';
import { SwitchRow } from '../list-row.tsx';
import type { FieldProps } from './field-frame.tsx';

interface SwitchFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  description?: string;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  description,
}: SwitchFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={description} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
