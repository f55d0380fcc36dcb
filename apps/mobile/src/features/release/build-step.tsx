import {
  type BuildChoices,
  type BuildScope,
  createBuild,
  createDeployments,
  observeBuildChoices,
  observeBuildSummaries,
} from '@tracker/client';
import { type Build, buildFieldsSchema, idSchema } from '@tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { ChoiceField, MultiChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { DeliverablesField } from '../builds/deliverables-field.tsx';
import { AddEnvironmentButton } from '../environments/add-environment-button.tsx';
import { type FlowStep, StepHeading } from './step-heading.tsx';

const NEW_BUILD_ID = 'new';
const MAX_LOGGED_BUILD_COUNT = 3;

const buildStepSchema = buildFieldsSchema
  .pick({ number: true, deliverableIds: true })
  .extend({ buildId: z.string(), environmentIds: z.array(idSchema) });

interface BuildStepProps extends BuildScope {
  step: FlowStep;
}

interface BuildStepFormProps extends BuildStepProps {
  choices: BuildChoices;
  loggedBuilds: Build[];
}

function BuildStepForm({ projectId, versionId, step, choices, loggedBuilds }: BuildStepFormProps): ReactNode {
  const { suggestedNumber, previousBuild, deliverables, environments } = choices;
  const store = useStore();
  const hasDeliverables = useFeature('deliverables');
  const hasEnvironments = useFeature('environments');
  const form = useEditorForm(buildStepSchema, {
    buildId: NEW_BUILD_ID,
    number: suggestedNumber,
    deliverableIds: hasDeliverables && previousBuild ? previousBuild.deliverableIds : [],
    environmentIds: hasEnvironments && previousBuild ? previousBuild.environmentIds : [],
  });
  const { control } = form;
  const isNewBuild = useWatch({ control, name: 'buildId' }) === NEW_BUILD_ID;
  const buildOptions = loggedBuilds.map(({ id, number }) => ({ value: id, label: `Build ${number}` }));
  const environmentOptions = environments.map(({ id, name }) => ({ value: id, label: name }));

  function resetBuildFields(buildId: string): void {
    // An invalid number must not block saving while its field is hidden.
    form.resetField('number');
    // A logged build may be in the default environments already.
    if (buildId === NEW_BUILD_ID) form.resetField('environmentIds');
    else form.setValue('environmentIds', []);
  }

  /** Resolves with false, which keeps the screen open for the next step. */
  async function saveStep({ buildId, environmentIds, ...fields }: z.output<typeof buildStepSchema>): Promise<false> {
    const timestamp = new Date(store.clock.getTime()).toISOString();
    const drafts = environmentIds.map((environmentId) => ({
      id: store.createId(),
      environmentId,
      deployedAt: timestamp,
      note: null,
    }));
    if (isNewBuild) {
      await createBuild(store, { ...fields, versionId, builtAt: timestamp }, drafts);
    } else {
      const deployments = drafts.map((draft) => ({ ...draft, buildId }));
      await createDeployments(store, deployments);
    }
    step.onNext();
    return false;
  }

  return (
    <FormScreen
      title={hasEnvironments ? 'Build and deploy' : 'Build'}
      form={form}
      onSave={saveStep}
      violationFields={{ build_number_duplicate: 'number' }}
    >
      <StepHeading step={step} isDirty={form.formState.isDirty} />
      {hasEnvironments && buildOptions.length > 0 && (
        <ChoiceField
          control={control}
          name="buildId"
          label="Build to release"
          options={[{ value: NEW_BUILD_ID, label: 'A new build' }, ...buildOptions]}
          onChange={resetBuildFields}
        />
      )}
      {isNewBuild && <TextField control={control} name="number" label="Build number" isCode selectTextOnFocus />}
      {isNewBuild && (
        <DeliverablesField control={control} name="deliverableIds" projectId={projectId} deliverables={deliverables} />
      )}
      {hasEnvironments && environmentOptions.length > 0 && (
        <MultiChoiceField control={control} name="environmentIds" label="Deployed to" options={environmentOptions} />
      )}
      {hasEnvironments && environmentOptions.length === 0 && <AddEnvironmentButton projectId={projectId} />}
    </FormScreen>
  );
}

/** Logs a build and deploys it as last time, or deploys one of the version's logged builds. */
export function BuildStep({ step, ...scope }: BuildStepProps): ReactNode {
  const choices = useLiveQuery(observeBuildChoices, scope);
  const summaries = useLiveQuery(observeBuildSummaries, scope, MAX_LOGGED_BUILD_COUNT);
  if (!choices || !summaries) return <LoadingState />;
  return <BuildStepForm {...scope} step={step} choices={choices} loggedBuilds={summaries.map(({ build }) => build)} />;
}
