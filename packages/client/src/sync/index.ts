export type { SyncEngine, SyncStatus } from './sync-engine.ts';
export { countUnsyncedRecords } from './sync-queries.ts';
