export { purgeListedDeletions, purgeRecords, restoreRecords } from './deletion-commands.ts';
export { RETENTION_DAYS } from './deletion-expiry.ts';
export { type Deletion, observeRecentDeletions } from './deletion-queries.ts';
