import { createDependency, updateDependency } from '@tracker/client';
import { type Dependency, dependencyFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { convertBlankToNull, useEditorForm } from '../../ui/form/use-editor-form.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';

const dependencyFormSchema = dependencyFieldsSchema.extend({
  versionSpec: dependencyFieldsSchema.shape.versionSpec.transform(convertBlankToNull),
  sourceUrl: dependencyFieldsSchema.shape.sourceUrl.transform(convertBlankToNull),
});

function DependencyForm({ projectId, dependency }: { projectId: string; dependency: Dependency | null }): ReactNode {
  const store = useStore();
  const getDeletion = useRecordDeletion('dependencies');
  const form = useEditorForm(
    dependencyFormSchema,
    dependency ?? { projectId, name: '', versionSpec: null, sourceUrl: null, notes: '' },
  );

  return (
    <FormScreen
      title={dependency ? 'Edit dependency' : 'New dependency'}
      form={form}
      onSave={(values, changes) =>
        dependency ? updateDependency(store, dependency.id, changes) : createDependency(store, values)
      }
      deleteAction={dependency && getDeletion(dependency.id, dependency.name)}
    >
      {dependency && <TextConflictNotice recordId={dependency.id} isInEditor />}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => form.setFocus('versionSpec')}
      />
      <TextField
        control={form.control}
        name="versionSpec"
        label="Version"
        placeholder="^1.2.0"
        isCode
        onNext={() => form.setFocus('sourceUrl')}
      />
      <TextField
        control={form.control}
        name="sourceUrl"
        label="Source URL"
        placeholder="https://"
        keyboardType="url"
        isCode
        onNext={() => form.setFocus('notes')}
      />
      <TextField control={form.control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

export function DependencyEditScreen({ route }: ScreenProps<'DependencyEdit'>): ReactNode {
  const { projectId, dependencyId } = route.params;
  return (
    <EditorLoader
      type="dependencies"
      id={dependencyId}
      renderForm={(dependency) => <DependencyForm projectId={projectId} dependency={dependency} />}
    />
  );
}
