import { isFeatureEnabled, PRIORITIES } from '@tracker/domain';
import { combineLatest, map, type Observable } from 'rxjs';
import sql, { raw } from 'sql-template-tag';

import type { IssueListItem } from '../issues/issue-list-queries.ts';
import { type JournalListItem, observeJournalList } from '../journal/journal-queries.ts';
import { getSettings } from '../settings/settings-queries.ts';
import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import { INDEXED_VERSIONS } from '../versions/version-queries.ts';

const RECENT_ISSUE_COUNT = 3;

const ISSUE_COLUMNS = raw(`
  id, project_id AS projectId, number, title, kind_id AS kindId, priority, stage,
  (SELECT name FROM projects WHERE id = issues.project_id) AS projectName,
  (SELECT name FROM issue_kinds WHERE id = issues.kind_id) AS kindName`);

const PRIORITY_ORDER = sql`instr(${PRIORITIES.join()}, priority) DESC, updated_at DESC`;
const IS_PROJECT_UNARCHIVED = raw('project_id NOT IN (SELECT id FROM projects WHERE archived)');

export interface PrioritizedIssue extends IssueListItem {
  /** Of the issue's version. Null when that is abandoned, and while versions are switched off. */
  targetDate: string | null;
}

function findDatedIssues(reader: RecordReader, limit: number): Promise<PrioritizedIssue[]> {
  // `dated` comes from an index, so only the rows of the dates that reach the page are read.
  return reader.executeSql(sql`
    WITH targets AS MATERIALIZED (
      SELECT id AS version_id, target_date AS targetDate FROM ${INDEXED_VERSIONS}
      WHERE target_date IS NOT NULL AND status <> 'abandoned' AND ${IS_PROJECT_UNARCHIVED}
    ), dated AS MATERIALIZED (
      SELECT row_id, targetDate FROM targets CROSS JOIN issues USING (version_id) WHERE stage <> 'closed'
    )
    SELECT ${ISSUE_COLUMNS}, targetDate FROM dated CROSS JOIN issues USING (row_id)
    WHERE targetDate IN (SELECT targetDate FROM dated ORDER BY targetDate LIMIT ${limit})
    ORDER BY targetDate, ${PRIORITY_ORDER} LIMIT ${limit}`);
}

function findOtherOpenIssues(reader: RecordReader, excludedIds: string[], limit: number): Promise<PrioritizedIssue[]> {
  // Issues are excluded by `row_id`, so that selecting the page reads an index only.
  return reader.executeSql(sql`
    WITH page AS (
      SELECT row_id FROM issues
      WHERE stage <> 'closed' AND ${IS_PROJECT_UNARCHIVED}
        AND row_id NOT IN (SELECT row_id FROM records WHERE id IN ${createSqlList(excludedIds)})
      ORDER BY ${PRIORITY_ORDER} LIMIT ${limit}
    )
    SELECT ${ISSUE_COLUMNS}, NULL AS targetDate FROM page CROSS JOIN issues USING (row_id) ORDER BY ${PRIORITY_ORDER}`);
}

/** The open issues of unarchived projects by target date, then priority, then last update. Undated issues come last. */
export function observePrioritizedIssues(store: RecordStore, limit: number): Observable<PrioritizedIssue[]> {
  return store.observeQuery(['issues', 'versions', 'projects', 'issue_kinds', 'settings'], async () => {
    const hasVersions = isFeatureEnabled(await getSettings(store), 'versions');
    const datedIssues = hasVersions ? await findDatedIssues(store, limit) : [];
    const datedIds = datedIssues.map((issue) => issue.id);
    return [...datedIssues, ...(await findOtherOpenIssues(store, datedIds, limit - datedIssues.length))];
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
