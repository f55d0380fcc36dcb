import type { EmailLog, Issue, Reporter } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';

// SQLite reads a negative LIMIT as no limit.
const NO_LIMIT = -1;

export type ReporterContact = Pick<Reporter, 'id' | 'name' | 'email'>;

/** Sorted by name. */
export function observeReporters(store: RecordStore, limit = NO_LIMIT): Observable<ReporterContact[]> {
  return store.observeQuery(['reporters'], () =>
    store.executeSql<ReporterContact>(
      sql`SELECT id, name, email FROM reporters ORDER BY name COLLATE NOCASE, id LIMIT ${limit}`,
    ),
  );
}

export interface ReporterIssue extends Pick<Issue, 'id' | 'number' | 'title' | 'kindId' | 'stage'> {
  projectName: string | null;
}

/** Newest first, archived projects included. */
export function observeReporterIssues(
  store: RecordStore,
  reporterId: string,
  limit: number,
): Observable<ReporterIssue[]> {
  return store.observeQuery(['issues', 'projects'], () =>
    store.executeSql<ReporterIssue>(sql`
      SELECT id, number, title, kind_id AS kindId, stage,
        (SELECT name FROM projects WHERE id = issues.project_id) AS projectName
      FROM issues WHERE reporter_id = ${reporterId} ORDER BY created_at DESC, number DESC LIMIT ${limit}`),
  );
}

export interface ReporterMessage extends Pick<EmailLog, 'id' | 'subject' | 'sentAt'> {
  issueCount: number;
}

/** Newest first. The EmailLogs that one message wrote on several issues are one entry. */
export function observeReporterMessages(
  store: RecordStore,
  reporterId: string,
  limit: number,
): Observable<ReporterMessage[]> {
  return store.observeQuery(['email_logs'], () =>
    store.executeSql<ReporterMessage>(sql`
      SELECT min(id) AS id, subject, sent_at AS sentAt, count(*) AS issueCount FROM email_logs
      WHERE reporter_id = ${reporterId} GROUP BY sent_at, subject ORDER BY sent_at DESC LIMIT ${limit}`),
  );
}
