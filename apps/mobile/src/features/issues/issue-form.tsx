import { createIssue, observeVersions, updateIssue } from '@tracker/client';
import { type Issue, issueFieldsSchema, type IssueKind, PRIORITIES } from '@tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useProjectOptions } from '../projects/use-project-options.ts';
import { VERSION_STATUS_STYLES } from '../versions/version-status.ts';
import { PRIORITY_STYLES } from './issue-styles.ts';

const issueFormSchema = issueFieldsSchema.pick({
  projectId: true,
  title: true,
  kindId: true,
  priority: true,
  versionId: true,
  description: true,
});

const PRIORITY_OPTIONS = PRIORITIES.map((priority) => ({ value: priority, label: PRIORITY_STYLES[priority].label }));

interface IssueFormProps {
  issue: Issue | null;
  kinds: IssueKind[];
  newIssueDefaults: Pick<Issue, 'projectId' | 'versionId'>;
}

export function IssueForm({ issue, kinds, newIssueDefaults }: IssueFormProps): ReactNode {
  const store = useStore();
  const hasVersions = useFeature('versions');
  const form = useEditorForm(
    issueFormSchema,
    issue ?? { ...newIssueDefaults, title: '', kindId: kinds[0]?.id, priority: 'normal', description: '' },
  );
  const projectId = useWatch({ control: form.control, name: 'projectId' });
  const projectOptions = useProjectOptions(projectId);
  const versions = useLiveQuery(observeVersions, projectId) ?? [];
  const versionOptions = versions.map(({ id, label, status }) => ({
    value: id,
    label,
    description: VERSION_STATUS_STYLES[status].label,
  }));

  return (
    <FormScreen
      title={issue ? `Edit #${issue.number}` : 'New issue'}
      form={form}
      onSave={(values, changes) => (issue ? updateIssue(store, issue.id, changes) : createIssue(store, values))}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        autoFocus
        onNext={() => form.setFocus('description')}
      />
      {!issue && (
        <PickerField
          control={form.control}
          name="projectId"
          label="Project"
          options={projectOptions}
          onChange={() => form.setValue('versionId', null)}
        />
      )}
      <ChoiceField
        control={form.control}
        name="kindId"
        label="Kind"
        options={kinds.map((kind) => ({ value: kind.id, label: kind.name }))}
      />
      <ChoiceField control={form.control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      {hasVersions && (
        <PickerField control={form.control} name="versionId" label="Version" options={versionOptions} isOptional />
      )}
      <TextField control={form.control} name="description" label="Description" multiline />
    </FormScreen>
  );
}
