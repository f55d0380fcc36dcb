import { createIssue, observeIssueKinds } from '@tracker/client';
import { issueFieldsSchema } from '@tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { Icon } from '../../ui/icon.tsx';
import { useServices } from '../../ui/services-context.ts';
import { CARD_RADIUS, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { useDraft } from '../drafts/use-draft.ts';

const titleFormSchema = issueFieldsSchema.pick({ title: true });

/**
 * A one-line card that adds an issue to a version's to-do list, and keeps the keyboard open for the next one. Put it in
 * the header or footer of a `ListScreen` with `hasInputRow`, never in a recycled cell.
 *
 * @example
 * <ListScreen hasInputRow header={<InlineAddRow projectId={version.projectId} versionId={version.id} />} … />
 */
export function InlineAddRow({ projectId, versionId }: { projectId: string; versionId: string }): ReactNode {
  const store = useStore();
  const colors = useColors();
  const { playHaptic } = useServices();
  const runWrite = useWriteRunner();
  const kindId = useLiveQuery(observeIssueKinds)?.[0]?.id;
  const form = useEditorForm(titleFormSchema, { title: '' });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'title' });
  useDraft(form, { kind: 'todo', parentId: versionId });

  async function addIssue(): Promise<void> {
    const { title } = form.getValues();
    if (!kindId || title.trim() === '') return;
    if (!titleFormSchema.safeParse({ title }).success) return void form.trigger();

    // Cleared before the write, so that a second tap adds nothing and the next title can be typed at once.
    form.reset();
    if (await runWrite(() => createIssue(store, { projectId, versionId, kindId, title }))) playHaptic('success');
    else onChange(`${title} ${form.getValues('title')}`.trim());
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.row}>
        <Icon source={Plus} color="accent" />
        <TextInput
          aria-label="Add a to-do"
          placeholder="Add a to-do"
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChange}
          returnKeyType="done"
          submitBehavior={value === '' ? 'blurAndSubmit' : 'submit'}
          onSubmitEditing={addIssue}
          style={[styles.input, { color: colors.text }]}
        />
        {value !== '' && <Button label="Add" accessibilityLabel="Add to-do" variant="plain" onPress={addIssue} />}
      </View>
      {error && (
        <AppText role="alert" variant="caption" color="danger" style={styles.error}>
          {error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingStart: 16, paddingEnd: 4, borderRadius: CARD_RADIUS },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, fontSize: 16 },
  error: { paddingBottom: 12 },
});
