import type { EmailLog, IssueNote, StageChange } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';

/** `reporterName` is null when the reporter has been deleted. */
export type TimelineEntry = StageChange | IssueNote | (EmailLog & { reporterName: string | null });

/** Newest first. */
export function observeIssueTimeline(store: RecordStore, issueId: string, limit: number): Observable<TimelineEntry[]> {
  return store.observeQuery(['stage_changes', 'issue_notes', 'email_logs', 'reporters'], async () => {
    const records = await store.selectRecords<StageChange | IssueNote | EmailLog>(sql`
      SELECT document, row_id, at AS occurred_at FROM stage_changes WHERE issue_id = ${issueId}
      UNION ALL SELECT document, row_id, sent_at FROM email_logs WHERE issue_id = ${issueId}
      UNION ALL SELECT document, row_id, created_at FROM issue_notes WHERE issue_id = ${issueId}
      ORDER BY occurred_at DESC, row_id DESC LIMIT ${limit}`);

    const reporterIds = records.flatMap((record) => (record.type === 'email_logs' ? (record.reporterId ?? []) : []));
    const reporters = await store.findRecordsByIds('reporters', reporterIds);
    return records.map((record) =>
      record.type === 'email_logs'
        ? { ...record, reporterName: reporters.find(({ id }) => id === record.reporterId)?.name ?? null }
        : record,
    );
  });
}
