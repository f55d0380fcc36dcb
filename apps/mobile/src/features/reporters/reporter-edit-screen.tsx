import { CommonActions } from '@react-navigation/native';
import { createReporter, updateReporter } from '@tracker/client';
import { emailAddressSchema, type NewFields, type Reporter, reporterFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';

const reporterFormSchema = reporterFieldsSchema.extend({
  // A blank field means no address.
  email: z.preprocess((text: string | null) => text?.trim() || null, emailAddressSchema.nullable()),
});

function ReporterForm({ reporter, resultRouteKey }: { reporter: Reporter | null; resultRouteKey?: string }): ReactNode {
  const store = useStore();
  const navigation = useAppNavigation();
  const getDeletion = useRecordDeletion('reporters');
  const form = useEditorForm(reporterFormSchema, reporter ?? { name: '', email: null, notes: '' });

  async function saveNewReporter(fields: NewFields<'reporters'>): Promise<void> {
    const { id: reporterId } = await createReporter(store, fields);
    if (resultRouteKey) navigation.dispatch({ ...CommonActions.setParams({ reporterId }), source: resultRouteKey });
  }

  return (
    <FormScreen
      title={reporter ? 'Edit reporter' : 'New reporter'}
      form={form}
      onSave={(values, changes) => (reporter ? updateReporter(store, reporter.id, changes) : saveNewReporter(values))}
      deleteAction={reporter && getDeletion(reporter.id, reporter.name)}
    >
      {reporter && <TextConflictNotice recordId={reporter.id} isInEditor />}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        onNext={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => form.setFocus('notes')}
      />
      <TextField control={form.control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

export function ReporterEditScreen({ route }: ScreenProps<'ReporterEdit'>): ReactNode {
  const { reporterId, resultRouteKey } = route.params;
  return (
    <EditorLoader
      type="reporters"
      id={reporterId}
      renderForm={(reporter) => <ReporterForm reporter={reporter} resultRouteKey={resultRouteKey} />}
    />
  );
}
