import { createVersion, releaseVersion, updateVersion } from '@tracker/client';
import { getCalendarDate, type Version, VERSION_STATUSES, versionFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateField } from '../../ui/form/date-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useServices } from '../../ui/services-context.ts';
import { LessonsRow } from '../journal/lessons-row.tsx';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { useReleaseWarning } from './release-warning.tsx';
import { VERSION_STATUS_STYLES } from './version-status.ts';

type VersionFormValues = z.output<typeof versionFieldsSchema>;

const STATUS_OPTIONS = VERSION_STATUSES.map((status) => ({
  value: status,
  label: VERSION_STATUS_STYLES[status].label,
}));

function VersionForm({ projectId, version }: { projectId: string; version: Version | null }): ReactNode {
  const store = useStore();
  const { clock } = useServices();
  const { warning, confirmRelease } = useReleaseWarning();
  const getDeletion = useRecordDeletion('versions');
  const form = useEditorForm(
    versionFieldsSchema,
    version ?? { projectId, label: '', status: 'planned', targetDate: null, releasedAt: null, notes: '' },
  );
  const status = useWatch({ control: form.control, name: 'status' });

  function resetReleaseDate(selectedStatus: string): void {
    const releasedAt = form.getValues('releasedAt') ?? version?.releasedAt ?? getCalendarDate(clock.getTime());
    form.setValue('releasedAt', selectedStatus === 'released' ? releasedAt : null, { shouldDirty: true });
  }

  async function saveVersion(values: VersionFormValues, changes: Partial<VersionFormValues>): Promise<Version | false> {
    if (!version) return createVersion(store, values);
    if (changes.status !== 'released') return updateVersion(store, version.id, changes);

    const decision = await confirmRelease({ ...version, label: values.label });
    return decision ? releaseVersion(store, version.id, { ...decision, changes }) : false;
  }

  return (
    <FormScreen
      title={version ? 'Edit version' : 'New version'}
      form={form}
      onSave={saveVersion}
      confirmation={warning}
      violationFields={{ version_label_duplicate: 'label' }}
      deleteAction={version && getDeletion(version.id, version.label)}
    >
      <TextField
        control={form.control}
        name="label"
        label="Label"
        placeholder="1.0"
        isCode
        // The fields mount again after the release warning, which must not bring up the keyboard.
        autoFocus={status !== 'released'}
        onNext={() => form.setFocus('notes')}
      />
      {!version && <LessonsRow projectId={projectId} />}
      <ChoiceField
        control={form.control}
        name="status"
        label="Status"
        options={STATUS_OPTIONS}
        onChange={resetReleaseDate}
      />
      <DateField control={form.control} name="targetDate" label="Target date" isOptional />
      {status === 'released' && <DateField control={form.control} name="releasedAt" label="Release date" />}
      <TextField control={form.control} name="notes" label="Release notes" multiline />
    </FormScreen>
  );
}

export function VersionEditScreen({ route }: ScreenProps<'VersionEdit'>): ReactNode {
  const { projectId, versionId } = route.params;
  return (
    <EditorLoader
      type="versions"
      id={versionId}
      renderForm={(version) => <VersionForm projectId={projectId} version={version} />}
    />
  );
}
