import {
  type BuildChoices,
  type BuildScope,
  createBuild,
  observeBuildChoices,
  observeInitialDeployments,
  updateBuild,
} from '@tracker/client';
import { type Build, type DeploymentDraft, diffDeployments } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { TimestampField } from '../../ui/form/date-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { useUndoToast } from '../recently-deleted/use-undoable-deletion.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import { buildFormSchema, type BuildFormValues } from './build-form-schema.ts';
import { DeliverablesField } from './deliverables-field.tsx';
import { DeploymentsField } from './deployments-field.tsx';
import { RepeatBuildRow } from './repeat-build-row.tsx';

interface BuildFormProps extends BuildScope {
  build: Build | null;
  initialDeployments: DeploymentDraft[];
  choices: BuildChoices;
}

function BuildForm({ projectId, versionId, build, initialDeployments, choices }: BuildFormProps): ReactNode {
  const store = useStore();
  const getDeletion = useRecordDeletion('builds');
  const showUndoToast = useUndoToast('deployments');
  const hasEnvironments = useFeature('environments');
  const builtAt = new Date(store.clock.getTime()).toISOString();
  const form = useEditorForm(buildFormSchema, {
    ...(build ?? { versionId, number: choices.suggestedNumber, builtAt, notes: '', deliverableIds: [] }),
    deployments: initialDeployments,
  });

  async function saveBuild(
    { deployments, ...fields }: BuildFormValues,
    { deployments: editedDeployments = initialDeployments, ...changes }: Partial<BuildFormValues>,
  ): Promise<Build> {
    if (!build) return createBuild(store, fields, deployments);

    const deploymentChanges = diffDeployments(initialDeployments, editedDeployments);
    const updatedBuild = await updateBuild(store, build.id, changes, deploymentChanges);
    if (deploymentChanges.removedIds.length > 0) showUndoToast(deploymentChanges.removedIds);
    return updatedBuild;
  }

  return (
    <FormScreen
      title={build ? 'Edit build' : 'New build'}
      form={form}
      onSave={saveBuild}
      violationFields={{ build_number_duplicate: 'number' }}
      deleteAction={build && getDeletion(build.id, build.number)}
    >
      {build && <TextConflictNotice recordId={build.id} isInEditor />}
      {/* Not focused: the number is already filled in, and the keyboard would cover the deployments. */}
      <TextField
        control={form.control}
        name="number"
        label="Build number"
        isCode
        selectTextOnFocus
        onNext={() => form.setFocus('notes')}
      />
      <TimestampField control={form.control} name="builtAt" label="Date" />
      {!build && <RepeatBuildRow form={form} choices={choices} />}
      <DeliverablesField
        control={form.control}
        name="deliverableIds"
        projectId={projectId}
        deliverables={choices.deliverables}
      />
      {hasEnvironments && <DeploymentsField form={form} environments={choices.environments} projectId={projectId} />}
      <TextField control={form.control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

export function BuildEditScreen({ route }: ScreenProps<'BuildEdit'>): ReactNode {
  const { buildId, ...scope } = route.params;
  const choices = useLiveQuery(observeBuildChoices, scope);
  const deployments = useLiveQuery(observeInitialDeployments, buildId ?? null);
  if (!choices || !deployments) return <LoadingState />;

  return (
    <EditorLoader
      type="builds"
      id={buildId}
      renderForm={(build) => <BuildForm {...scope} build={build} initialDeployments={deployments} choices={choices} />}
    />
  );
}
