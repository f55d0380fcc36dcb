import {
  createIssueNote,
  deleteIssueNote,
  type DraftTarget,
  setStageChangeNote,
  updateIssueNote,
} from '@tracker/client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useAttachableTextSchema } from '../attachments/use-long-text-offer.ts';
import { useDraft } from '../drafts/use-draft.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { getRecordTitle } from '../records/record-titles.ts';
import { type RecordDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';
import { useStageNames } from '../stages/stage-styles.ts';
import { useNoteLimit } from './use-note-limit.ts';

interface NoteFormProps {
  title: string;
  issueId: string;
  initialText: string;
  draftTarget: DraftTarget;
  isOptional?: boolean;
  onSave(text: string): Promise<unknown>;
  deleteAction?: RecordDeletion | null;
}

function NoteForm({
  title,
  issueId,
  initialText,
  draftTarget,
  isOptional,
  onSave,
  deleteAction,
}: NoteFormProps): ReactNode {
  const checkNoteLimit = useNoteLimit(issueId);
  const textSchema = useAttachableTextSchema().refine((text) => isOptional || text.trim() !== '', 'Required');
  const form = useEditorForm(z.object({ text: textSchema }), { text: initialText });
  const draft = useDraft(form, draftTarget);

  async function saveNote({ text }: { text: string }): Promise<unknown> {
    // Writing an unedited text would revert an edit that sync brought meanwhile.
    if (text === initialText) return true;
    const result = await checkNoteLimit(text);
    return result === 'within_limit' ? onSave(text) : result === 'attached';
  }

  return (
    <FormScreen title={title} form={form} draft={draft} onSave={saveNote} deleteAction={deleteAction}>
      <TextField
        control={form.control}
        name="text"
        label="Note"
        placeholder="What did you find out? Markdown works here."
        multiline
        autoFocus
        style={styles.text}
      />
    </FormScreen>
  );
}

export function NoteEditScreen({ route }: ScreenProps<'NoteEdit'>): ReactNode {
  const { issueId, noteId } = route.params;
  const store = useStore();
  const getDeletion = useRecordDeletion('issue_notes', deleteIssueNote);
  return (
    <EditorLoader
      type="issue_notes"
      id={noteId}
      renderForm={(note) => (
        <NoteForm
          title={note ? 'Edit note' : 'New note'}
          issueId={issueId}
          initialText={note?.body ?? ''}
          draftTarget={note ?? { kind: 'note', parentId: issueId }}
          onSave={(body) => (note ? updateIssueNote(store, note.id, body) : createIssueNote(store, issueId, body))}
          deleteAction={note && getDeletion(note.id, getRecordTitle(note))}
        />
      )}
    />
  );
}

export function StageNoteEditScreen({ route }: ScreenProps<'StageNoteEdit'>): ReactNode {
  const store = useStore();
  const getStageName = useStageNames();
  return (
    <EditorLoader
      type="stage_changes"
      id={route.params.stageChangeId}
      renderForm={(stageChange) =>
        stageChange && (
          <NoteForm
            title={getStageName(stageChange.to)}
            issueId={stageChange.issueId}
            initialText={stageChange.note ?? ''}
            draftTarget={stageChange}
            isOptional
            onSave={(note) => setStageChangeNote(store, stageChange.id, note)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 200 },
});
