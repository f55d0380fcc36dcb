import type { Deliverable } from '@tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFeature } from '../../data/settings-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { MultiChoiceField } from '../../ui/form/choice-field.tsx';
import type { FieldProps } from '../../ui/form/field-frame.tsx';

interface DeliverablesFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  projectId: string;
  deliverables: Deliverable[];
}

/** Chooses a build's deliverables, or offers to add the first one. Renders nothing while deliverables are off. */
export function DeliverablesField<Values extends FieldValues>({
  projectId,
  deliverables,
  ...fieldProps
}: DeliverablesFieldProps<Values>): ReactNode {
  const navigation = useAppNavigation();
  const hasDeliverables = useFeature('deliverables');
  const options = deliverables.map(({ id, name }) => ({ value: id, label: name }));

  if (!hasDeliverables) return null;
  if (options.length > 0) return <MultiChoiceField {...fieldProps} label="Deliverables" options={options} />;
  return (
    <Button
      label="Add a deliverable"
      icon={Plus}
      onPress={() => navigation.navigate('DeliverableEdit', { projectId })}
    />
  );
}
