import type { DeploymentDraft, Environment } from '@tracker/domain';
import { produce } from 'immer';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useStore } from '../../data/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { TimestampField } from '../../ui/form/date-field.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Section } from '../../ui/section.tsx';
import { AddEnvironmentButton } from '../environments/add-environment-button.tsx';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import type { BuildFormValues } from './build-form-schema.ts';

interface DeploymentsFieldProps {
  form: UseFormReturn<BuildFormValues>;
  environments: Environment[];
  projectId: string;
}

export function DeploymentsField({ form, environments, projectId }: DeploymentsFieldProps): ReactNode {
  const store = useStore();
  const { control } = form;
  const deployments = useWatch({ control, name: 'deployments' });
  const options = environments.map(({ id, name }) => ({ value: id, label: name }));
  const usedEnvironmentIds = deployments.map((deployment) => deployment.environmentId);
  const nextEnvironment = environments.find(({ id }) => !usedEnvironmentIds.includes(id)) ?? environments[0];

  function editDeployments(recipe: (drafts: DeploymentDraft[]) => void): void {
    // Copied, because immer freezes what it is given and react-hook-form mutates its own values.
    const currentDrafts = form.getValues('deployments').map((draft) => ({ ...draft }));
    form.setValue('deployments', produce(currentDrafts, recipe), { shouldDirty: true, shouldValidate: true });
  }

  function addDeployment(environmentId: string): void {
    const deployedAt = new Date(store.clock.getTime()).toISOString();
    editDeployments((drafts) => {
      drafts.push({ id: store.createId(), environmentId, deployedAt, note: null });
    });
  }

  function removeDeployment(index: number): void {
    editDeployments((drafts) => {
      drafts.splice(index, 1);
    });
  }

  return (
    <>
      {deployments.map(({ id }, index) => (
        <Section
          // A field is bound to an index, so it mounts again when a removal shifts its deployment.
          key={`${id}/${index}`}
          title={`Deployment ${index + 1}`}
          action={
            <IconButton
              icon={Trash}
              label={`Remove deployment ${index + 1}`}
              color="danger"
              onPress={() => removeDeployment(index)}
            />
          }
        >
          <Card>
            <PickerField
              control={control}
              name={`deployments.${index}.environmentId`}
              label="Environment"
              options={options}
            />
            <TimestampField control={control} name={`deployments.${index}.deployedAt`} label="Deployed on" />
            <TextField control={control} name={`deployments.${index}.note`} label="Note" placeholder="Optional" />
            <TextConflictNotice recordId={id} isInEditor />
          </Card>
        </Section>
      ))}
      {nextEnvironment ? (
        <Button label="Add deployment" icon={Plus} onPress={() => addDeployment(nextEnvironment.id)} />
      ) : (
        <AddEnvironmentButton projectId={projectId} />
      )}
    </>
  );
}
