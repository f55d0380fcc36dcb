import { createIssueKind, updateIssueKind } from '@tracker/client';
import { type IssueKind, issueKindFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useIssueKindDeletion } from './use-issue-kind-deletion.ts';

const issueKindFormSchema = issueKindFieldsSchema.pick({ name: true });

function IssueKindForm({ kind }: { kind: IssueKind | null }): ReactNode {
  const store = useStore();
  const getDeletion = useIssueKindDeletion();
  const form = useEditorForm(issueKindFormSchema, { name: kind?.name ?? '' });
  return (
    <FormScreen
      title={kind ? 'Edit kind' : 'New kind'}
      form={form}
      onSave={({ name }, changes) => (kind ? updateIssueKind(store, kind.id, changes) : createIssueKind(store, name))}
      deleteAction={kind && getDeletion(kind.id, kind.name)}
    >
      <TextField control={form.control} name="name" label="Name" autoFocus />
    </FormScreen>
  );
}

export function IssueKindEditScreen({ route }: ScreenProps<'IssueKindEdit'>): ReactNode {
  return (
    <EditorLoader type="issue_kinds" id={route.params.kindId} renderForm={(kind) => <IssueKindForm kind={kind} />} />
  );
}
