import { addTextAttachment } from '@tracker/client';
import { attachmentFieldsSchema } from '@tracker/domain';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { defer } from 'rxjs';
import * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import { useObservable } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useServices } from '../../ui/services-context.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { useAttachmentAlerts } from './use-attachment-alerts.ts';

const textFileSchema = attachmentFieldsSchema.pick({ fileName: true }).extend({ text: z.string().min(1) });

function PasteTextForm({ issueId, initialText }: { issueId: string; initialText: string }): ReactNode {
  const store = useStore();
  const { fileStore } = useServices();
  const { runAttachmentWrite } = useAttachmentAlerts();
  const form = useEditorForm(textFileSchema, { fileName: 'Pasted text.txt', text: initialText });

  return (
    <FormScreen
      title="Paste text"
      form={form}
      onSave={(file) => runAttachmentWrite(() => addTextAttachment(store, fileStore, issueId, file))}
    >
      <TextField
        control={form.control}
        name="text"
        label="Text"
        placeholder="A log, a stack trace, a message…"
        isCode
        multiline
        autoFocus
        style={styles.text}
      />
      <TextField
        control={form.control}
        name="fileName"
        label="File name"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
    </FormScreen>
  );
}

export function PasteTextScreen({ route }: ScreenProps<'PasteText'>): ReactNode {
  const { clipboard } = useServices();
  const clipboardText = useObservable(useMemo(() => defer(() => clipboard.getText()), [clipboard]));
  if (clipboardText === undefined) return <LoadingState />;
  return <PasteTextForm issueId={route.params.issueId} initialText={clipboardText} />;
}

const styles = StyleSheet.create({
  text: { maxHeight: 240, fontSize: 13 },
});
