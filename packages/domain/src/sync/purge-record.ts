import type { AnyRecord, RecordOf, RecordType } from '../records/index.ts';

/** For a field that must not be empty. */
const PLACEHOLDER = '-';

/** Every field that can hold the user's text, with its value after a purge. */
const ERASED_FIELDS: { [Type in RecordType]: Partial<RecordOf<Type>> } = {
  settings: {},
  issue_kinds: {},
  reporters: { name: PLACEHOLDER, email: null, notes: '' },
  projects: { name: PLACEHOLDER, description: '' },
  deliverables: { name: PLACEHOLDER, kind: '', notes: '' },
  dependencies: { name: PLACEHOLDER, versionSpec: null, sourceUrl: null, notes: '' },
  environments: { name: PLACEHOLDER, description: '' },
  versions: { label: PLACEHOLDER, notes: '' },
  builds: { number: PLACEHOLDER, notes: '' },
  deployments: { note: null },
  issues: { title: PLACEHOLDER, description: '', labels: [], importKey: null },
  issue_notes: { body: '' },
  stage_changes: { note: null },
  attachments: { fileName: PLACEHOLDER, mimeType: PLACEHOLDER, localUri: '', originDeviceId: '' },
  email_logs: { subject: '' },
  journal_entries: { title: '', body: '' },
  text_conflicts: { text: '' },
};

/** Returns `record` without its text. It becomes its own deletion root, so that no undelete of an ancestor reaches it. */
export function purgeRecord<Purged extends AnyRecord>(record: Purged, purgedAt: string): Purged {
  return { ...record, ...ERASED_FIELDS[record.type], deleted: true, deletionRootId: record.id, purgedAt };
}
