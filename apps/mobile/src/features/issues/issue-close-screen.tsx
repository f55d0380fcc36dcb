import { changeIssueStage } from '@tracker/client';
import { issueFieldsSchema, RESOLUTIONS } from '@tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import { useInitialRecord } from '../../data/use-record.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useServices } from '../../ui/services-context.ts';
import { useAttachableTextSchema } from '../attachments/use-long-text-offer.ts';
import { useDraft } from '../drafts/use-draft.ts';
import { IssuePickerField } from '../issue-picker/issue-picker-field.tsx';
import { useNoteLimit } from '../notes/use-note-limit.ts';
import { RESOLUTION_LABELS } from './issue-styles.ts';

const resolutionSchema = issueFieldsSchema.pick({ resolution: true, duplicateOfIssueId: true });

const RESOLUTION_OPTIONS = RESOLUTIONS.map((resolution) => ({
  value: resolution,
  label: RESOLUTION_LABELS[resolution],
}));

export function IssueCloseScreen({ route }: ScreenProps<'IssueClose'>): ReactNode {
  const { issueId } = route.params;
  const store = useStore();
  const { playHaptic } = useServices();
  const issue = useInitialRecord('issues', issueId);
  const checkNoteLimit = useNoteLimit(issueId);
  const schema = resolutionSchema.extend({ note: useAttachableTextSchema() });
  const form = useEditorForm(schema, { resolution: null, duplicateOfIssueId: null, note: '' });
  const draft = useDraft(form, { kind: 'resolution', parentId: issueId });
  const resolution = useWatch({ control: form.control, name: 'resolution' });

  async function closeIssue(values: z.output<typeof schema>): Promise<boolean> {
    const noteResult = await checkNoteLimit(values.note);
    if (noteResult === 'not_saved') return false;
    // Cleared in the form, so that a retry after a refused close does not attach it twice.
    if (noteResult === 'attached') form.setValue('note', '');

    await changeIssueStage(store, issueId, { ...values, stage: 'closed', note: form.getValues('note') });
    playHaptic('success');
    return true;
  }

  return (
    <FormScreen
      title="Close issue"
      form={form}
      draft={draft}
      onSave={closeIssue}
      violationFields={{ resolution_required: 'resolution', duplicate_cycle: 'duplicateOfIssueId' }}
    >
      <ChoiceField control={form.control} name="resolution" label="Resolution" options={RESOLUTION_OPTIONS} />
      {issue && resolution === 'duplicate' && (
        <IssuePickerField
          control={form.control}
          name="duplicateOfIssueId"
          label="Duplicate of"
          projectId={issue.projectId}
          excludedIssueId={issueId}
        />
      )}
      <TextField control={form.control} name="note" label="Note" placeholder="Optional" multiline />
    </FormScreen>
  );
}
