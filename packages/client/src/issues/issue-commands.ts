import type { Issue, NewFields } from '@tracker/domain';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import type { RecordTransaction } from '../store/record-transaction.ts';

export type NewIssueFields = Omit<NewFields<'issues'>, 'number' | 'stage' | 'resolution'>;

/** The project is fixed once saved, and the stage changes through `changeIssueStage`. */
export type IssueChanges = Partial<Omit<NewIssueFields, 'projectId'>>;

/** Deleted issues count, so that a number is never reused. */
export async function getNextIssueNumber(reader: RecordReader, projectId: string): Promise<number> {
  const [row] = await reader.executeSql<{ maxNumber: number | null }>(
    sql`SELECT max(number) AS maxNumber FROM records WHERE type = 'issues' AND project_id = ${projectId}`,
  );
  return (row?.maxNumber ?? 0) + 1;
}

export async function insertNumberedIssue(transaction: RecordTransaction, fields: NewIssueFields): Promise<Issue> {
  await transaction.getRecord('projects', fields.projectId);
  const number = await getNextIssueNumber(transaction, fields.projectId);
  return transaction.insertRecord('issues', { ...fields, number });
}

export function createIssue(store: RecordStore, fields: NewIssueFields): Promise<Issue> {
  return store.runTransaction((transaction) => insertNumberedIssue(transaction, fields));
}

export function updateIssue(store: RecordStore, issueId: string, changes: IssueChanges): Promise<Issue> {
  return store.runTransaction(async (transaction) =>
    transaction.updateRecord(await transaction.getRecord('issues', issueId), changes),
  );
}
