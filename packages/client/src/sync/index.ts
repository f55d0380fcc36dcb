export { retryAllSyncErrors, retrySyncError } from './sync-commands.ts';
export type { SyncEngine, SyncStatus } from './sync-engine.ts';
export { countUnsyncedRecords, observeSyncErrorCount, observeSyncErrors, type SyncError } from './sync-queries.ts';
export * from './text-conflicts.ts';
