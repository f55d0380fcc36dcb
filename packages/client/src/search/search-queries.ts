import {
  type AnyRecord,
  getEnabledSearchTypes,
  getSearchTerms,
  parseIssueNumber,
  SEARCHABLE_TYPES,
  type SearchableType,
} from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

import { getSettings } from '../settings/settings-queries.ts';
import type { RecordStore } from '../store/record-store.ts';
import { buildRankExpression } from './rank-expression.ts';
import {
  buildTermsCondition,
  buildTitleCondition,
  loadSearchableTexts,
  type SearchableRecord,
} from './search-entries.ts';

const CUTOFF_SCAN_ROW_COUNT = 2000;

export interface SearchResult extends SearchableRecord {
  projectName: string | null;
}

/** 0 for the issue whose number is `query`, 1 for a match in the title, and 2 for any other match. */
function buildRelevanceRank(query: string, terms: string[]): Sql {
  const issueNumber = parseIssueNumber(query);
  const numberCase =
    issueNumber === null ? empty : sql`WHEN type = 'issues' AND text GLOB ${`#${issueNumber} *`} THEN 0`;
  return sql`CASE ${numberCase} WHEN ${buildTitleCondition(terms)} THEN 1 ELSE 2 END`;
}

/**
 * Returns the `row_id` below which no issue can be on the page, because `limit` newer ones match in the title, or 0.
 * This spares a common term the ranking of every issue.
 */
async function findIssueCutoff(store: RecordStore, terms: string[], limit: number): Promise<number> {
  const [row] = await store.executeSql<{ rowId: number }>(sql`
    SELECT row_id AS rowId FROM (SELECT * FROM search_entries ORDER BY row_id DESC LIMIT ${CUTOFF_SCAN_ROW_COUNT})
    WHERE type = 'issues' AND ${buildTitleCondition(terms)} AND ${buildTermsCondition(terms)}
    ORDER BY row_id DESC LIMIT 1 OFFSET ${limit - 1}`);
  return row?.rowId ?? 0;
}

async function findMatchingRecords(
  store: RecordStore,
  query: string,
  onlyType: SearchableType | null,
  limit: number,
): Promise<AnyRecord[]> {
  const terms = getSearchTerms(query);
  const types = getEnabledSearchTypes(await getSettings(store)).filter((type) => !onlyType || type === onlyType);
  if (terms.length === 0 || types.length === 0) return [];

  const cutoffRowId = parseIssueNumber(query) === null ? await findIssueCutoff(store, terms, limit) : 0;
  // With `matches` newest first, the sorter rejects most rows at once. `LIMIT -1` stops SQLite dropping that order.
  return store.selectRecords(sql`
    WITH matches AS (
      SELECT row_id, ${buildRelevanceRank(query, terms)} AS relevance_rank,
        ${raw(buildRankExpression('type', SEARCHABLE_TYPES))} AS type_rank
      FROM search_entries
      WHERE (row_id >= ${cutoffRowId} OR type <> 'issues') AND ${buildTermsCondition(terms)} AND type IN (${join(types)})
      ORDER BY row_id DESC LIMIT -1
    ), page AS (SELECT * FROM matches ORDER BY relevance_rank, type_rank, row_id DESC LIMIT ${limit})
    SELECT document FROM page CROSS JOIN records USING (row_id) ORDER BY relevance_rank, type_rank, row_id DESC`);
}

/** The records that contain every word of `query`, best first. A null `onlyType` searches every enabled feature. */
export function observeSearchResults(
  store: RecordStore,
  query: string,
  onlyType: SearchableType | null,
  limit: number,
): Observable<SearchResult[]> {
  return store.observeQuery([...SEARCHABLE_TYPES, 'issue_notes', 'stage_changes', 'settings'], async () => {
    const results = await loadSearchableTexts(store, await findMatchingRecords(store, query, onlyType, limit));
    const projects = await store.executeSql<{ id: string; name: string }>(sql`SELECT id, name FROM projects`);
    return results.map((result) => {
      const projectId = 'projectId' in result.record ? result.record.projectId : null;
      return { ...result, projectName: projects.find(({ id }) => id === projectId)?.name ?? null };
    });
  });
}
