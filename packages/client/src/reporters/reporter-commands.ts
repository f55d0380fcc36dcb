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

/** Records one sent message as an EmailLog on each issue that it covers. */
export function logEmail(
  store: RecordStore,
  { reporterId, issueIds, subject }: { reporterId: string; issueIds: string[]; subject: string },
): Promise<void> {
  return store.runTransaction((transaction) => {
    for (const issueId of issueIds)
      transaction.insertRecord('email_logs', { issueId, reporterId, subject, sentAt: transaction.timestamp });
  });
}
