import { randomUUID } from 'node:crypto';

import { RECORD_SCHEMAS, type RecordOf, type RecordType, SEED_KIND_IDS } from '../src/index.ts';

export const TIMESTAMP = '2027-01-07T10:00:00.000Z';

/** The id of a parent record that does not exist. */
const PARENT_ID = '11111111-1111-7111-8111-111111111111';

export const REQUIRED_FIELDS = {
  settings: {},
  issue_kinds: { name: 'Chore', sortOrder: 3 },
  reporters: { name: 'Beta tester' },
  projects: { name: 'Tidepool' },
  deliverables: { projectId: PARENT_ID, name: 'iOS app' },
  dependencies: { projectId: PARENT_ID, name: 'expo' },
  environments: { projectId: PARENT_ID, name: 'TestFlight' },
  versions: { projectId: PARENT_ID, label: '1.0' },
  builds: { versionId: PARENT_ID, number: '1', builtAt: TIMESTAMP },
  deployments: { buildId: PARENT_ID, environmentId: PARENT_ID, deployedAt: TIMESTAMP },
  issues: { projectId: PARENT_ID, number: 1, title: 'Crash on launch', kindId: SEED_KIND_IDS.bug },
  issue_notes: { issueId: PARENT_ID, body: 'Only after a reinstall' },
  stage_changes: { issueId: PARENT_ID, to: 'data_gathering', at: TIMESTAMP },
  attachments: {
    issueId: PARENT_ID,
    fileName: 'crash.log',
    mimeType: 'text/plain',
    sizeBytes: 14,
    localUri: 'a.log',
    originDeviceId: 'a',
  },
  email_logs: { issueId: PARENT_ID, subject: '[Tidepool] Crash on launch', sentAt: TIMESTAMP },
  journal_entries: { writtenAt: TIMESTAMP },
  text_conflicts: { recordType: 'issues', recordId: PARENT_ID, field: 'description' },
} as const;

/** Returns a valid record with a random id. */
export function buildRecord<Type extends RecordType>(type: Type, overrides: object = {}) {
  const metadata = { type, id: randomUUID(), ownerId: 'owner', createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  return RECORD_SCHEMAS[type].parse({ ...metadata, ...REQUIRED_FIELDS[type], ...overrides }) as RecordOf<Type>;
}
