import { type Issue, parseIssueNumber, PRIORITIES, type Stage, STAGES } from '@tracker/domain';
import { firstValueFrom, type Observable, takeWhile } from 'rxjs';
import sql, { join, raw, type Sql } from 'sql-template-tag';

import { buildDraftCondition } from '../drafts/drafts.ts';
import { buildRankExpression } from '../search/rank-expression.ts';
import { buildSearchCondition } from '../search/search-entries.ts';
import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordStore } from '../store/record-store.ts';
import { buildIndexedView } from '../store/record-views.ts';
import { buildLabelCondition } from './label-queries.ts';

/** An absent property does not filter. */
export interface IssueFilter {
  state?: 'open' | 'closed';
  projectId?: string;
  versionId?: string;
  kindId?: string;
  stage?: Stage;
  label?: string;
  searchText?: string;
}

export interface IssueListItem extends Pick<
  Issue,
  'id' | 'projectId' | 'number' | 'title' | 'kindId' | 'priority' | 'stage'
> {
  /** Null while the referenced record has not arrived. */
  projectName: string | null;
  kindName: string | null;
}

const ISSUES_BY_PRIORITY = buildIndexedView('issues', 'issues_by_priority');

// Equals the first column of the index `issues_by_priority`.
const PRIORITY_RANK = buildRankExpression('priority', PRIORITIES);

const ORDER_BY_SORT = {
  updated: 'updated_at DESC',
  priority: `${PRIORITY_RANK} DESC, updated_at DESC`,
  number: 'number DESC, updated_at DESC',
  stage: `${buildRankExpression('stage', STAGES)}, ${PRIORITY_RANK} DESC, number`,
};

export type IssueSort = keyof typeof ORDER_BY_SORT;

function buildFilterCondition({
  state,
  projectId,
  versionId,
  kindId,
  stage,
  label,
  searchText = '',
}: IssueFilter): Sql {
  const conditions = [buildSearchCondition('issues', searchText)];
  if (state) conditions.push(state === 'open' ? sql`stage <> 'closed'` : sql`stage = 'closed'`);
  if (projectId) conditions.push(sql`project_id = ${projectId}`);
  if (versionId) conditions.push(sql`version_id = ${versionId}`);
  if (kindId) conditions.push(sql`kind_id = ${kindId}`);
  if (stage) conditions.push(sql`stage = ${stage}`);
  if (label) conditions.push(buildLabelCondition(label));

  const includesArchivedProjects = projectId || versionId || searchText.trim();
  if (!includesArchivedProjects) conditions.push(sql`project_id NOT IN (SELECT id FROM projects WHERE archived)`);
  return join(conditions, ' AND ');
}

export function observeIssueList(
  store: RecordStore,
  filter: IssueFilter,
  sort: IssueSort,
  limit: number,
): Observable<IssueListItem[]> {
  const searchedNumber = parseIssueNumber(filter.searchText ?? '');
  const sortOrder = raw(ORDER_BY_SORT[sort]);
  const orderBy = searchedNumber === null ? sortOrder : sql`number = ${searchedNumber} DESC, ${sortOrder}`;
  const hasNarrowerIndex = filter.projectId || filter.versionId;
  const source = sort === 'priority' && !hasNarrowerIndex ? ISSUES_BY_PRIORITY : sql`issues`;
  // The inner query selects the page from an index, so that JSON is read for the page's rows only.
  const query = sql`
    WITH page AS (SELECT row_id FROM ${source} WHERE ${buildFilterCondition(filter)} ORDER BY ${orderBy} LIMIT ${limit})
    SELECT id, project_id AS projectId, number, title, kind_id AS kindId, priority, stage,
      (SELECT name FROM projects WHERE id = issues.project_id) AS projectName,
      (SELECT name FROM issue_kinds WHERE id = issues.kind_id) AS kindName
    FROM page CROSS JOIN issues USING (row_id) ORDER BY ${orderBy}`;
  return store.observeQuery(['issues', 'issue_notes', 'stage_changes', 'projects', 'issue_kinds'], () =>
    store.executeSql<IssueListItem>(query),
  );
}

/** Every issue that matches `filter`, for "Select all". */
export function getMatchingIssues(store: RecordStore, filter: IssueFilter): Promise<IssueListItem[]> {
  return firstValueFrom(observeIssueList(store, filter, 'updated', Number.MAX_SAFE_INTEGER));
}

/** Those of `stages` that at least one issue is in. */
export function observeOccupiedStages(store: RecordStore, stages: Stage[]): Observable<Stage[]> {
  return store.observeQuery(['issues'], async () => {
    const rows = await store.executeSql<{ value: Stage }>(
      sql`SELECT value FROM ${createSqlList(stages)} WHERE EXISTS (SELECT 1 FROM issues WHERE stage = value)`,
    );
    return rows.map((row) => row.value);
  });
}

export function observeIssueCount(store: RecordStore, filter: IssueFilter): Observable<number> {
  return store.observeQuery(['issues', 'projects'], () =>
    store.countRecords('issues', sql`WHERE ${buildFilterCondition(filter)}`),
  );
}

/**
 * The default project of a new issue: the unarchived one that was worked on last. One with the draft of a new issue
 * comes first, so that the editor finds that draft again. Completes once there is one.
 */
export function observeLastUsedProjectId(store: RecordStore): Observable<string | null> {
  return store
    .observeQuery(['projects'], async () => {
      const [project] = await store.executeSql<{ id: string }>(sql`
      SELECT id FROM projects WHERE NOT archived
      ORDER BY ${buildDraftCondition('issue', sql`projects.id`)} DESC,
        coalesce((SELECT max(updated_at) FROM issues WHERE project_id = projects.id), created_at) DESC LIMIT 1`);
      return project?.id ?? null;
    })
    .pipe(takeWhile((projectId) => projectId === null, true));
}
