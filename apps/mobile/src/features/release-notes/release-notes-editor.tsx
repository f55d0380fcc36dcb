import { observeReleaseNotesSource, type ReleaseNotesSource, updateVersion } from '@tracker/client';
import { appendReleaseNotes, formatReleaseNotes, type Version, versionFieldsSchema } from '@tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { formatCount } from '../../ui/format.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { type FlowStep, StepHeading } from '../release/step-heading.tsx';
import { ShareMenu } from './share-menu.tsx';

const notesFormSchema = versionFieldsSchema.pick({ notes: true });

/** Renders nothing once the notes list every fixed issue. */
function AppendIssuesButton({
  form,
  issues,
  issueKinds,
}: ReleaseNotesSource & { form: UseFormReturn<{ notes: string }> }): ReactNode {
  const notes = useWatch({ control: form.control, name: 'notes' });
  const extendedNotes = appendReleaseNotes(notes, issues, issueKinds);
  if (extendedNotes === notes) return null;
  return (
    <Button
      label="Add the fixed issues"
      icon={Plus}
      onPress={() => form.setValue('notes', extendedNotes, { shouldDirty: true })}
    />
  );
}

interface ReleaseNotesFormProps extends ReleaseNotesSource {
  version: Version;
  step?: FlowStep;
}

function ReleaseNotesForm({ version, issues, issueKinds, step }: ReleaseNotesFormProps): ReactNode {
  const store = useStore();
  const isDrafted = version.notes.trim() === '' && issues.length > 0;
  const form = useEditorForm(notesFormSchema, {
    notes: isDrafted ? formatReleaseNotes(issues, issueKinds) : version.notes,
  });
  const hasNotes = useWatch({ control: form.control, name: 'notes', compute: (notes) => notes.trim() !== '' });

  /** Resolves with whether the screen closes, which it does outside the release flow. */
  async function saveNotes(values: { notes: string }): Promise<boolean> {
    if (values.notes !== version.notes) await updateVersion(store, version.id, values);
    step?.onNext();
    return !step;
  }

  return (
    <FormScreen title="Release notes" form={form} onSave={saveNotes}>
      {step && <StepHeading step={step} isDirty={form.formState.isDirty} />}
      <View style={styles.hint}>
        <AppText color="textSecondary">
          {isDrafted
            ? `Drafted from ${formatCount(issues.length, 'fixed issue')}. Reword it as you like.`
            : `Say what is new in ${version.label}.`}
        </AppText>
        {hasNotes && <ShareMenu label="Share these notes" getMarkdown={() => form.getValues('notes')} />}
      </View>
      <TextField control={form.control} name="notes" label="Release notes" multiline style={styles.notes} />
      <AppendIssuesButton form={form} issues={issues} issueKinds={issueKinds} />
    </FormScreen>
  );
}

/** Starts from a draft only when the version has no notes. */
export function ReleaseNotesEditor({ versionId, step }: { versionId: string; step?: FlowStep }): ReactNode {
  const source = useLiveQuery(observeReleaseNotesSource, versionId);
  if (!source) return <LoadingState />;
  return (
    <EditorLoader
      type="versions"
      id={versionId}
      renderForm={(version) => version && <ReleaseNotesForm {...source} version={version} step={step} />}
    />
  );
}

export function ReleaseNotesEditScreen({ route }: ScreenProps<'ReleaseNotesEdit'>): ReactNode {
  return <ReleaseNotesEditor versionId={route.params.versionId} />;
}

const styles = StyleSheet.create({
  hint: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: 4,
  },
  notes: { minHeight: 280 },
});
