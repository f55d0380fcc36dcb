import {
  findKindDeletionViolation,
  type IssueKind,
  type IssueKindViolation,
  type Settings,
  SETTINGS_ID,
} from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

export function getSettings(reader: RecordReader): Promise<Settings> {
  return reader.getRecord('settings', SETTINGS_ID);
}

export function observeSettings(store: RecordStore): Observable<Settings> {
  return store.observeQuery(['settings'], () => getSettings(store));
}

export function getIssueKinds(reader: RecordReader): Promise<IssueKind[]> {
  return reader.findRecords('issue_kinds', sql`ORDER BY sort_order, id`);
}

export function observeIssueKinds(store: RecordStore): Observable<IssueKind[]> {
  return store.observeQuery(['issue_kinds'], () => getIssueKinds(store));
}

export interface IssueKindSummary extends Pick<IssueKind, 'id' | 'name'> {
  issueCount: number;
}

export function observeIssueKindSummaries(store: RecordStore): Observable<IssueKindSummary[]> {
  return store.observeQuery(['issue_kinds', 'issues'], () =>
    store.executeSql<IssueKindSummary>(sql`
      SELECT id, name, coalesce(issue_count, 0) AS issueCount FROM issue_kinds
      LEFT JOIN (SELECT kind_id, count(*) AS issue_count FROM issues GROUP BY kind_id) ON kind_id = id
      ORDER BY sort_order, id`),
  );
}

/** Returns the reason that `deleteIssueKind` would refuse, or null. */
export async function checkIssueKindDeletion(reader: RecordReader, kindId: string): Promise<IssueKindViolation | null> {
  // One issue is enough to refuse.
  const issues = await reader.executeSql(sql`SELECT 1 FROM issues WHERE kind_id = ${kindId} LIMIT 1`);
  return findKindDeletionViolation(issues.length, await reader.countRecords('issue_kinds'));
}
