import { observeVersions } from '@tracker/client';
import { type Issue, type IssueKind, PRIORITIES } from '@tracker/domain';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useProjectOptions } from '../projects/use-project-options.ts';
import { ReporterField } from '../reporters/reporter-field.tsx';
import { VERSION_STATUS_STYLES } from '../versions/version-status.ts';
import { PRIORITY_STYLES } from './issue-styles.ts';
import { useIssueSaver } from './use-issue-saver.ts';

const PRIORITY_OPTIONS = PRIORITIES.map((priority) => ({ value: priority, label: PRIORITY_STYLES[priority].label }));

interface IssueFormProps {
  issue: Issue | null;
  kinds: IssueKind[];
  newIssueDefaults: Pick<Issue, 'projectId' | 'versionId'>;
  /** Becomes the form's reporter whenever it changes. */
  selectedReporterId: string | undefined;
}

export function IssueForm({ issue, kinds, newIssueDefaults, selectedReporterId }: IssueFormProps): ReactNode {
  const { schema, saveIssue } = useIssueSaver(issue);
  const hasVersions = useFeature('versions');
  const form = useEditorForm(
    schema,
    issue ?? {
      ...newIssueDefaults,
      title: '',
      kindId: kinds[0]?.id,
      priority: 'normal',
      reporterId: null,
      description: '',
    },
  );
  const { setValue } = form;
  useEffect(() => {
    if (selectedReporterId) setValue('reporterId', selectedReporterId, { shouldDirty: true });
  }, [selectedReporterId, setValue]);

  const projectId = useWatch({ control: form.control, name: 'projectId' });
  const projectOptions = useProjectOptions(projectId);
  const versions = useLiveQuery(observeVersions, projectId) ?? [];
  const versionOptions = versions.map(({ id, label, status }) => ({
    value: id,
    label,
    description: VERSION_STATUS_STYLES[status].label,
  }));

  return (
    <FormScreen title={issue ? `Edit #${issue.number}` : 'New issue'} form={form} onSave={saveIssue}>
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
          onChange={() => setValue('versionId', null)}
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
      <ReporterField control={form.control} name="reporterId" label="Reporter" />
      <TextField control={form.control} name="description" label="Description" multiline />
    </FormScreen>
  );
}
