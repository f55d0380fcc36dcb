export * from './record-commands.ts';
export type { RecordStore } from './record-store.ts';
export type { RecordTransaction } from './record-transaction.ts';
