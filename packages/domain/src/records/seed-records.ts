import { type AnyRecord, RECORD_SCHEMAS } from './record-schemas.ts';

export const SETTINGS_ID = '00000000-0000-7000-8000-000000000000';

export const SEED_KIND_IDS = {
  bug: '00000000-0000-7000-8000-000000000001',
  featureRequest: '00000000-0000-7000-8000-000000000002',
  task: '00000000-0000-7000-8000-000000000003',
} as const;

export const SEED_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** Identical on every device and without field timestamps, so a new device never overwrites an edit. */
export function createSeedRecords(ownerId: string): AnyRecord[] {
  const metadata = { ownerId, createdAt: SEED_TIMESTAMP, updatedAt: SEED_TIMESTAMP };
  const kinds = [
    { id: SEED_KIND_IDS.bug, name: 'Bug', sortOrder: 0 },
    { id: SEED_KIND_IDS.featureRequest, name: 'Feature request', sortOrder: 1 },
    { id: SEED_KIND_IDS.task, name: 'Task', sortOrder: 2 },
  ];
  return [
    RECORD_SCHEMAS.settings.parse({ type: 'settings', id: SETTINGS_ID, ...metadata }),
    ...kinds.map((kind) => RECORD_SCHEMAS.issue_kinds.parse({ type: 'issue_kinds', ...kind, ...metadata })),
  ];
}
