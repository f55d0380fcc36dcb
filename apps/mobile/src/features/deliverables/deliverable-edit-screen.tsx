import { createDeliverable, updateDeliverable } from '@tracker/client';
import { type Deliverable, deliverableFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';

function DeliverableForm({
  projectId,
  deliverable,
}: {
  projectId: string;
  deliverable: Deliverable | null;
}): ReactNode {
  const store = useStore();
  const getDeletion = useRecordDeletion('deliverables');
  const form = useEditorForm(deliverableFieldsSchema, deliverable ?? { projectId, name: '', kind: '', notes: '' });

  return (
    <FormScreen
      title={deliverable ? 'Edit deliverable' : 'New deliverable'}
      form={form}
      onSave={(values, changes) =>
        deliverable ? updateDeliverable(store, deliverable.id, changes) : createDeliverable(store, values)
      }
      deleteAction={deliverable && getDeletion(deliverable.id, deliverable.name)}
    >
      {deliverable && <TextConflictNotice recordId={deliverable.id} isInEditor />}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="iOS app"
        autoFocus
        autoCorrect={false}
        onNext={() => form.setFocus('kind')}
      />
      <TextField
        control={form.control}
        name="kind"
        label="Kind"
        placeholder="app, library, CLI…"
        autoCapitalize="none"
        onNext={() => form.setFocus('notes')}
      />
      <TextField control={form.control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

export function DeliverableEditScreen({ route }: ScreenProps<'DeliverableEdit'>): ReactNode {
  const { projectId, deliverableId } = route.params;
  return (
    <EditorLoader
      type="deliverables"
      id={deliverableId}
      renderForm={(deliverable) => <DeliverableForm projectId={projectId} deliverable={deliverable} />}
    />
  );
}
