import { createVersion, updateVersion } from '@tracker/client';
import { type Version, VERSION_STATUSES, versionFieldsSchema } from '@tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateField } from '../../ui/form/date-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { VERSION_STATUS_STYLES } from './version-status.ts';

const STATUS_OPTIONS = VERSION_STATUSES.map((status) => ({
  value: status,
  label: VERSION_STATUS_STYLES[status].label,
}));

function VersionForm({ projectId, version }: { projectId: string; version: Version | null }): ReactNode {
  const store = useStore();
  const getDeletion = useRecordDeletion('versions');
  const form = useEditorForm(
    versionFieldsSchema,
    version ?? { projectId, label: '', status: 'planned', targetDate: null, releasedAt: null, notes: '' },
  );
  const status = useWatch({ control: form.control, name: 'status' });

  return (
    <FormScreen
      title={version ? 'Edit version' : 'New version'}
      form={form}
      onSave={(values, changes) => (version ? updateVersion(store, version.id, changes) : createVersion(store, values))}
      violationFields={{ version_label_duplicate: 'label' }}
      deleteAction={version && getDeletion(version.id, version.label)}
    >
      <TextField
        control={form.control}
        name="label"
        label="Label"
        placeholder="1.0"
        isCode
        autoFocus
        onNext={() => form.setFocus('notes')}
      />
      <ChoiceField control={form.control} name="status" label="Status" options={STATUS_OPTIONS} />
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
