import type { DraftTarget, IssuePrefill } from '@tracker/client';
import { formatLabels, type Issue, type IssueKind } from '@tracker/domain';
import { type ReactNode, useEffect } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFeature } from '../../data/settings-context.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { ReporterSuggestion } from '../capture/reporter-suggestion.tsx';
import { SharedFiles } from '../capture/shared-files.tsx';
import { useDraft } from '../drafts/use-draft.ts';
import { LabelsField } from '../labels/labels-field.tsx';
import { useProjectOptions } from '../projects/use-project-options.ts';
import { ReporterField } from '../reporters/reporter-field.tsx';
import { PRIORITY_OPTIONS } from './issue-styles.ts';
import { type IssueFormValues, useIssueSaver } from './use-issue-saver.ts';
import { useVersionOptions } from './use-version-options.ts';

interface IssueFormProps {
  issue: Issue | null;
  kinds: IssueKind[];
  newIssueDefaults: Pick<Issue, 'projectId' | 'versionId'>;
  prefill: IssuePrefill | null;
  /** Becomes the form's reporter whenever it changes. */
  selectedReporterId: string | undefined;
}

function getInitialValues({ issue, kinds, newIssueDefaults, prefill }: IssueFormProps): Partial<IssueFormValues> {
  if (issue) return { ...issue, labelsText: formatLabels(issue.labels) };
  return {
    ...newIssueDefaults,
    title: prefill?.title ?? '',
    description: prefill?.description ?? '',
    reporterId: prefill?.reporterId ?? null,
    kindId: kinds[0]?.id,
    priority: 'normal',
    affectedVersionId: null,
    labelsText: '',
  };
}

/** A draft holds only changes, so forms with different initial values each have their own. */
function getDraftTarget({ issue, newIssueDefaults, prefill }: IssueFormProps): DraftTarget {
  return (
    issue ?? { kind: 'issue', parentId: prefill?.captureId ?? newIssueDefaults.versionId ?? newIssueDefaults.projectId }
  );
}

interface ProjectFieldProps {
  control: Control<IssueFormValues>;
  projectId: string;
  onChange(): void;
}

function ProjectField({ control, projectId, onChange }: ProjectFieldProps): ReactNode {
  const options = useProjectOptions(projectId);
  return <PickerField control={control} name="projectId" label="Project" options={options} onChange={onChange} />;
}

function VersionFields({ control, projectId }: { control: Control<IssueFormValues>; projectId: string }): ReactNode {
  const options = useVersionOptions(projectId);
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <PickerField control={control} name="versionId" label="Version" options={options} isOptional />
      </View>
      <View style={styles.column}>
        <PickerField control={control} name="affectedVersionId" label="Found in" options={options} isOptional />
      </View>
    </View>
  );
}

export function IssueForm(props: IssueFormProps): ReactNode {
  const { issue, kinds, prefill, selectedReporterId } = props;
  const sharedFiles = prefill?.files ?? [];
  const { schema, saveIssue } = useIssueSaver(issue, prefill);
  const hasVersions = useFeature('versions');
  const hasLabels = useFeature('labels');
  const form = useEditorForm(schema, getInitialValues(props));
  const draft = useDraft(form, getDraftTarget(props));
  const { control, setValue } = form;
  const [projectId, reporterId] = useWatch({ control, name: ['projectId', 'reporterId'] });

  useEffect(() => {
    if (selectedReporterId) setValue('reporterId', selectedReporterId, { shouldDirty: true });
  }, [selectedReporterId, setValue]);

  function clearVersions(): void {
    setValue('versionId', null);
    setValue('affectedVersionId', null);
  }

  return (
    <FormScreen
      title={issue ? `Edit #${issue.number}` : 'New issue'}
      form={form}
      draft={draft}
      isPrefilled={prefill !== null}
      onSave={saveIssue}
    >
      <TextField control={control} name="title" label="Title" autoFocus onNext={() => form.setFocus('description')} />
      {!issue && <ProjectField control={control} projectId={projectId} onChange={clearVersions} />}
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Steps, a stack trace, a checklist… Markdown works here."
        multiline
        style={styles.description}
      />
      <SharedFiles files={sharedFiles} />
      <ChoiceField
        control={control}
        name="kindId"
        label="Kind"
        options={kinds.map((kind) => ({ value: kind.id, label: kind.name }))}
      />
      <ChoiceField control={control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      {hasVersions && <VersionFields control={control} projectId={projectId} />}
      <ReporterField control={control} name="reporterId" label="Reporter" />
      {prefill?.unknownSender && reporterId === null && (
        <ReporterSuggestion
          sender={prefill.unknownSender}
          onCreate={(createdId) => setValue('reporterId', createdId, { shouldDirty: true })}
        />
      )}
      {hasLabels && <LabelsField control={control} name="labelsText" label="Labels" />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // A long text scrolls inside its field, so that the fields beneath it stay within reach.
  description: { maxHeight: 260 },
  columns: { flexDirection: 'row', gap: 12 },
  column: { flex: 1 },
});
