import type { NewFields, Reporter } from '@tracker/domain';

import type { RecordStore } from '../store/record-store.ts';

type ReporterFields = NewFields<'reporters'>;

export function createReporter(store: RecordStore, fields: ReporterFields): Promise<Reporter> {
  return store.runTransaction((transaction) => transaction.insertRecord('reporters', fields));
}

export function updateReporter(
  store: RecordStore,
  reporterId: string,
  changes: Partial<ReporterFields>,
): Promise<Reporter> {
  return store.runTransaction(async (transaction) =>
    transaction.updateRecord(await transaction.getRecord('reporters', reporterId), changes),
  );
}
