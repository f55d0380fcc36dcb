import type { JournalCategory, JournalEntry } from '@tracker/domain';
import { type Observable, take } from 'rxjs';
import sql, { join, type Sql } from 'sql-template-tag';

import { buildSearchCondition } from '../search/search-entries.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import { buildIndexedView } from '../store/record-views.ts';

const EXCERPT_LENGTH = 200;

const ENTRIES_BY_TIME = buildIndexedView('journal_entries', 'journal_entries_by_time');

export type JournalLinks = Partial<Pick<JournalEntry, 'projectId' | 'versionId' | 'issueId'>>;

/** An absent property does not filter. */
export interface JournalFilter extends JournalLinks {
  category?: JournalCategory;
  searchText?: string;
}

export interface JournalListItem extends Pick<JournalEntry, 'id' | 'title' | 'category'> {
  /** The start of the body, without leading white space. */
  excerpt: string;
  writtenOn: string;
  projectName: string | null;
  versionLabel: string | null;
  issueNumber: number | null;
}

/** A linked issue or version decides the project. */
export async function findLinkedProjectId(
  reader: RecordReader,
  { projectId = null, versionId = null, issueId = null }: JournalLinks,
): Promise<string | null> {
  const linkedRecord = (await reader.findRecord('issues', issueId)) ?? (await reader.findRecord('versions', versionId));
  return linkedRecord?.projectId ?? projectId;
}

/** The project of a new entry that starts with `links`. Emits once. */
export function observeLinkedProjectId(store: RecordStore, links: JournalLinks): Observable<string | null> {
  return store.observeQuery([], () => findLinkedProjectId(store, links)).pipe(take(1));
}

function buildFilterCondition({ projectId, versionId, issueId, category, searchText = '' }: JournalFilter): Sql {
  const conditions = [buildSearchCondition('journal_entries', searchText)];
  if (projectId) conditions.push(sql`project_id = ${projectId}`);
  if (versionId) conditions.push(sql`version_id = ${versionId}`);
  if (issueId) conditions.push(sql`issue_id = ${issueId}`);
  if (category) conditions.push(sql`category = ${category}`);
  return join(conditions, ' AND ');
}

/** Newest first. An entry without `writtenOn` is listed under the local date of `writtenAt`. */
export function observeJournalList(
  store: RecordStore,
  filter: JournalFilter,
  limit: number,
): Observable<JournalListItem[]> {
  const source = filter.versionId || filter.issueId ? sql`journal_entries` : ENTRIES_BY_TIME;
  const query = sql`
    WITH page AS (
      SELECT row_id, coalesce(written_on, date(written_at, 'localtime')) AS writtenOn FROM ${source}
      WHERE ${buildFilterCondition(filter)} ORDER BY writtenOn DESC, written_at DESC, id DESC LIMIT ${limit}
    )
    SELECT id, title, category, writtenOn, substr(ltrim(body, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH}) AS excerpt,
      (SELECT name FROM projects WHERE id = journal_entries.project_id) AS projectName,
      (SELECT label FROM versions WHERE id = journal_entries.version_id) AS versionLabel,
      (SELECT number FROM issues WHERE id = journal_entries.issue_id) AS issueNumber
    FROM page CROSS JOIN journal_entries USING (row_id) ORDER BY writtenOn DESC, written_at DESC, id DESC`;
  return store.observeQuery(['journal_entries', 'projects', 'versions', 'issues'], () =>
    store.executeSql<JournalListItem>(query),
  );
}

/** A project's entries of the category `lesson`, with their whole text. Newest first. */
export function observeLessons(store: RecordStore, projectId: string, limit: number): Observable<JournalEntry[]> {
  return store.observeQuery(['journal_entries'], () =>
    store.selectRecords<JournalEntry>(sql`
      SELECT document FROM ${ENTRIES_BY_TIME}
      WHERE project_id = ${projectId} AND category = 'lesson' ORDER BY written_at DESC, id DESC LIMIT ${limit}`),
  );
}
