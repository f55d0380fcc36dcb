import { createJournalEntry, observeVersionChoices, updateJournalEntry } from '@tracker/client';
import type { JournalEntry } from '@tracker/domain';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateField } from '../../ui/form/date-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useDraft } from '../drafts/use-draft.ts';
import { IssuePickerField } from '../issue-picker/issue-picker-field.tsx';
import { useProjectOptions } from '../projects/use-project-options.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import { CATEGORY_OPTIONS } from './journal-categories.ts';
import { journalFormSchema, type JournalFormValues } from './journal-form-schema.ts';
import { TemplatePicker } from './template-picker.tsx';

/** Choosing the selected category again clears it. */
function CategoryField({ form: { control, setValue } }: { form: UseFormReturn<JournalFormValues> }): ReactNode {
  const category = useWatch({ control, name: 'category' });

  function clearRepeatedChoice(chosenCategory: string): void {
    if (chosenCategory === category) setValue('category', null, { shouldDirty: true });
  }

  return (
    <ChoiceField
      control={control}
      name="category"
      label="Mark as"
      options={CATEGORY_OPTIONS}
      onChange={clearRepeatedChoice}
    />
  );
}

/** Keeps the three links within one project. */
function LinkFields({ form: { control, setValue } }: { form: UseFormReturn<JournalFormValues> }): ReactNode {
  const hasVersions = useFeature('versions');
  const projectId = useWatch({ control, name: 'projectId' });
  const projectOptions = useProjectOptions(projectId);
  const versions = useLiveQuery(observeVersionChoices, projectId) ?? [];

  function clearDependentLinks(): void {
    setValue('versionId', null);
    setValue('issueId', null);
  }

  function selectParentProject(linkedRecord?: { projectId: string } | null): void {
    if (linkedRecord) setValue('projectId', linkedRecord.projectId);
  }

  return (
    <>
      <PickerField
        control={control}
        name="projectId"
        label="Project"
        options={projectOptions}
        isOptional
        onChange={clearDependentLinks}
      />
      {hasVersions && (
        <PickerField
          control={control}
          name="versionId"
          label="Version"
          options={versions.map(({ id, label, projectName }) => ({
            value: id,
            label,
            description: projectName,
            isMonospace: true,
          }))}
          isOptional
          onChange={(versionId) => selectParentProject(versions.find((version) => version.id === versionId))}
        />
      )}
      <IssuePickerField
        control={control}
        name="issueId"
        label="Issue"
        projectId={projectId}
        onChange={selectParentProject}
      />
    </>
  );
}

interface JournalFormProps {
  /** Null when the form creates an entry. */
  entry: JournalEntry | null;
  initialValues: JournalFormValues;
  /** Shown above the fields. */
  heading?: ReactNode;
}

export function JournalForm({ entry, initialValues, heading }: JournalFormProps): ReactNode {
  const store = useStore();
  const getDeletion = useRecordDeletion('journal_entries');
  const form = useEditorForm(journalFormSchema, initialValues);
  const { issueId, versionId, projectId } = initialValues;
  const draft = useDraft(form, entry ?? { kind: 'journal-entry', parentId: issueId ?? versionId ?? projectId });

  return (
    <FormScreen
      title={entry ? 'Journal entry' : 'New entry'}
      form={form}
      draft={draft}
      onSave={(values, changes) =>
        entry ? updateJournalEntry(store, entry.id, changes) : createJournalEntry(store, values)
      }
      deleteAction={entry && getDeletion(entry.id, entry.title || 'Untitled')}
    >
      {heading}
      {entry && <TextConflictNotice recordId={entry.id} isInEditor />}
      <TextField
        control={form.control}
        name="title"
        label="Title"
        // An existing or prefilled entry is read first, and the keyboard would cover it.
        autoFocus={!entry && initialValues.title === ''}
        onNext={() => form.setFocus('body')}
      />
      <TextField control={form.control} name="body" label="Entry" multiline style={styles.body} />
      {/* Below the body, which would otherwise jump when the first character hides the templates. */}
      {!entry && <TemplatePicker form={form} />}
      <CategoryField form={form} />
      <DateField control={form.control} name="writtenOn" label="Date" />
      <LinkFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});
