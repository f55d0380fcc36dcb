import { createProject, updateProject } from '@tracker/client';
import { type Project, projectFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';

function ProjectForm({ project }: { project: Project | null }): ReactNode {
  const store = useStore();
  const getDeletion = useRecordDeletion('projects');
  const form = useEditorForm(projectFieldsSchema, project ?? { name: '', description: '', archived: false });

  return (
    <FormScreen
      title={project ? 'Edit project' : 'New project'}
      form={form}
      onSave={(values, changes) => (project ? updateProject(store, project.id, changes) : createProject(store, values))}
      deleteAction={project && getDeletion(project.id, project.name)}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        autoCorrect={false}
        onNext={() => form.setFocus('description')}
      />
      <TextField control={form.control} name="description" label="Description" multiline />
      <SwitchField
        control={form.control}
        name="archived"
        label="Archived"
        description="Hidden from pickers and the Issues list"
      />
    </FormScreen>
  );
}

export function ProjectEditScreen({ route }: ScreenProps<'ProjectEdit'>): ReactNode {
  return (
    <EditorLoader
      type="projects"
      id={route.params.projectId}
      renderForm={(project) => <ProjectForm project={project} />}
    />
  );
}
