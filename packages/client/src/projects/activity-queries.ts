import { isFeatureEnabled, PRIORITIES } from '@tracker/domain';
import { combineLatest, map, type Observable } from 'rxjs';
import sql, { raw } from 'sql-template-tag';

import type { IssueListItem } from '../issues/issue-list-queries.ts';
import { type JournalListItem, observeJournalList } from '../journal/journal-queries.ts';
import { getSettings } from '../settings/settings-queries.ts';
import type { RecordStore } from '../store/record-store.ts';

const RECENT_ISSUE_COUNT = 3;

const ISSUE_COLUMNS = raw(`
  id, project_id AS projectId, number, title, kind_id AS kindId, priority, stage,
  (SELECT name FROM projects WHERE id = issues.project_id) AS projectName,
  (SELECT name FROM issue_kinds WHERE id = issues.kind_id) AS kindName`);

export interface PrioritizedIssue extends IssueListItem {
  /** Of the issue's version. Null when that is abandoned, and while versions are switched off. */
  targetDate: string | null;
}

/** The open issues of unarchived projects by target date, then priority, then last update. Undated issues come last. */
export function observePrioritizedIssues(store: RecordStore, limit: number): Observable<PrioritizedIssue[]> {
  const orderBy = sql`ORDER BY targetDate NULLS LAST, instr(${PRIORITIES.join()}, priority) DESC, updated_at DESC`;

  return store.observeQuery(['issues', 'versions', 'projects', 'issue_kinds', 'settings'], async () => {
    const hasVersions = isFeatureEnabled(await getSettings(store), 'versions');
    // `planned` is joined by `row_id`, so that selecting the page reads indexes only.
    return store.executeSql<PrioritizedIssue>(sql`
      WITH targets AS MATERIALIZED (
        SELECT id AS version_id, target_date AS targetDate FROM versions
        WHERE ${Number(hasVersions)} AND status <> 'abandoned'
      ), planned AS MATERIALIZED (
        SELECT row_id, targetDate FROM targets CROSS JOIN issues USING (version_id) WHERE stage <> 'closed'
      ), page AS (
        SELECT row_id, targetDate FROM issues LEFT JOIN planned USING (row_id)
        WHERE stage <> 'closed' AND project_id NOT IN (SELECT id FROM projects WHERE archived) ${orderBy} LIMIT ${limit}
      )
      SELECT ${ISSUE_COLUMNS}, targetDate FROM page CROSS JOIN issues USING (row_id) ${orderBy}`);
  });
}

export interface RecentActivity {
  /** The last updated few of the issues between reported and closed. */
  issuesInProgress: IssueListItem[];
  lastJournalEntry: JournalListItem | null;
}

export function observeRecentActivity(store: RecordStore, projectId: string): Observable<RecentActivity> {
  const issuesInProgress = store.observeQuery(['issues', 'projects', 'issue_kinds'], () =>
    store.executeSql<IssueListItem>(sql`
      SELECT ${ISSUE_COLUMNS} FROM issues WHERE project_id = ${projectId} AND stage NOT IN ('reported', 'closed')
      ORDER BY updated_at DESC LIMIT ${RECENT_ISSUE_COUNT}`),
  );
  const lastJournalEntry = observeJournalList(store, { projectId }, 1).pipe(map(([entry]) => entry ?? null));
  return combineLatest({ issuesInProgress, lastJournalEntry });
}
