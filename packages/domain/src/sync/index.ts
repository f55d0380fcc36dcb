export * from './derive-cascades.ts';
export * from './edit-record.ts';
export * from './merge-records.ts';
export * from './timestamp-keys.ts';
