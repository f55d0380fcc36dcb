import type { StageChange } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';

export type TimelineEntry = StageChange;

/** Newest first. */
export function observeIssueTimeline(store: RecordStore, issueId: string, limit: number): Observable<TimelineEntry[]> {
  return store.observeQuery(['stage_changes'], () =>
    store.findRecords('stage_changes', sql`WHERE issue_id = ${issueId} ORDER BY at DESC, row_id DESC LIMIT ${limit}`),
  );
}
