import { createDeployments, observeEnvironments, observeProjectBuilds, type ProjectBuild } from '@tracker/client';
import { deploymentFieldsSchema, type Environment } from '@tracker/domain';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { TimestampField } from '../../ui/form/date-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { convertBlankToNull, useEditorForm } from '../../ui/form/use-editor-form.ts';
import { formatTimestampDay } from '../../ui/format.ts';
import { EmptyState, LoadingState } from '../../ui/status-views.tsx';
import { formatBuild } from './format-build.ts';

interface DeploymentFormProps {
  environmentId: string;
  buildId: string;
  builds: ProjectBuild[];
  environments: Environment[];
}

function DeploymentForm({ environmentId, buildId, builds, environments }: DeploymentFormProps): ReactNode {
  const store = useStore();
  const currentTime = store.clock.getTime();
  const deployedAt = new Date(currentTime).toISOString();
  const form = useEditorForm(deploymentFieldsSchema, { environmentId, buildId, deployedAt, note: null });
  const buildOptions = builds.map((build) => ({
    value: build.id,
    label: formatBuild(build),
    isMonospace: true,
    description: formatTimestampDay(build.builtAt, currentTime),
  }));

  return (
    <FormScreen
      title="New deployment"
      form={form}
      onSave={(values) => createDeployments(store, [{ ...values, note: convertBlankToNull(values.note) }])}
    >
      <PickerField control={form.control} name="buildId" label="Build" options={buildOptions} />
      <PickerField
        control={form.control}
        name="environmentId"
        label="Environment"
        options={environments.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TimestampField control={form.control} name="deployedAt" label="Deployed on" />
      <TextField control={form.control} name="note" label="Note" placeholder="Optional" />
      <AppText variant="caption" color="textSecondary">
        To record a rollback, choose an older build.
      </AppText>
    </FormScreen>
  );
}

export function DeploymentEditScreen({ navigation, route }: ScreenProps<'DeploymentEdit'>): ReactNode {
  const { projectId, environmentId, buildId } = route.params;
  const builds = useLiveQuery(observeProjectBuilds, projectId);
  const environments = useLiveQuery(observeEnvironments, projectId);
  if (!builds || !environments) return <LoadingState />;
  if (builds[0])
    return (
      <DeploymentForm
        environmentId={environmentId}
        buildId={buildId ?? builds[0].id}
        builds={builds}
        environments={environments}
      />
    );
  return (
    <EmptyState
      icon={Hammer}
      title="No builds to deploy yet"
      message="Open a version and tap Log build."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
