import type { BuildChoices } from '@tracker/client';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { RowGroup } from '../../ui/card.tsx';
import { joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import type { BuildFormValues } from './build-form-schema.ts';

interface RepeatBuildRowProps {
  form: UseFormReturn<BuildFormValues>;
  choices: BuildChoices;
}

function joinNames(records: { name: string }[]): string {
  return records.map(({ name }) => name).join(', ');
}

/** Fills in the previous build's deliverables and deployments. Renders nothing once the form has either. */
export function RepeatBuildRow({ form, choices }: RepeatBuildRowProps): ReactNode {
  const { previousBuild } = choices;
  const store = useStore();
  const hasDeliverables = useFeature('deliverables');
  const hasEnvironments = useFeature('environments');
  const selections = useWatch({ control: form.control, name: ['deliverableIds', 'deployments'] });
  const deliverables = choices.deliverables.filter(
    ({ id }) => hasDeliverables && previousBuild?.deliverableIds.includes(id),
  );
  const environments = choices.environments.filter(
    ({ id }) => hasEnvironments && previousBuild?.environmentIds.includes(id),
  );
  const subtitle = joinDetails(joinNames(environments), joinNames(deliverables));

  function repeatPreviousBuild(): void {
    const deployedAt = form.getValues('builtAt');
    const deliverableIds = deliverables.map(({ id }) => id);
    const deployments = environments.map(({ id }) => ({
      id: store.createId(),
      environmentId: id,
      deployedAt,
      note: null,
    }));
    form.setValue('deliverableIds', deliverableIds, { shouldDirty: true });
    form.setValue('deployments', deployments, { shouldDirty: true });
  }

  if (subtitle === '' || selections.some((selection) => selection.length > 0)) return null;
  return (
    <RowGroup>
      <ListRow icon={Repeat} title="Same as last time" subtitle={subtitle} onPress={repeatPreviousBuild} />
    </RowGroup>
  );
}
