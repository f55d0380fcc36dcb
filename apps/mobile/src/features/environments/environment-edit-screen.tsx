import { createEnvironment, updateEnvironment } from '@tracker/client';
import { type Environment, environmentFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';

function EnvironmentForm({
  projectId,
  environment,
}: {
  projectId: string;
  environment: Environment | null;
}): ReactNode {
  const store = useStore();
  const getDeletion = useRecordDeletion('environments');
  const form = useEditorForm(environmentFieldsSchema, environment ?? { projectId, name: '', description: '' });

  return (
    <FormScreen
      title={environment ? 'Edit environment' : 'New environment'}
      form={form}
      onSave={(values, changes) =>
        environment ? updateEnvironment(store, environment.id, changes) : createEnvironment(store, values)
      }
      deleteAction={environment && getDeletion(environment.id, environment.name)}
    >
      {environment && <TextConflictNotice recordId={environment.id} isInEditor />}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Production"
        autoFocus
        autoCorrect={false}
        onNext={() => form.setFocus('description')}
      />
      <TextField control={form.control} name="description" label="Description" multiline />
    </FormScreen>
  );
}

export function EnvironmentEditScreen({ route }: ScreenProps<'EnvironmentEdit'>): ReactNode {
  const { projectId, environmentId } = route.params;
  return (
    <EditorLoader
      type="environments"
      id={environmentId}
      renderForm={(environment) => <EnvironmentForm projectId={projectId} environment={environment} />}
    />
  );
}
