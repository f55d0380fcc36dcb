import {
  type AnyRecord,
  getSearchableText,
  getSearchTerms,
  type IssueNote,
  normalizeSearchText,
  type SearchableText,
  type SearchableType,
  type StageChange,
} from '@tracker/domain';
import sql, { join, type Sql } from 'sql-template-tag';

import { createSqlList, type SqlExecutor } from '../sqlite/sqlite-connection.ts';
import { RecordReader } from '../store/record-reader.ts';
import { escapeGlobPattern } from './glob-patterns.ts';

// SQLite limits an expression's depth and a pattern's length, so other terms go through a slower subquery.
const MAX_PATTERN_COUNT = 20;
const MAX_PATTERN_LENGTH = 200;

export interface SearchableRecord extends SearchableText {
  record: AnyRecord;
}

/** Pairs each record of a searchable type with its text, which for an issue includes every note in its history. */
export async function loadSearchableTexts(executor: SqlExecutor, records: AnyRecord[]): Promise<SearchableRecord[]> {
  const issues = records.filter((record) => record.type === 'issues' && !record.deleted);
  const noteBodiesByIssueId = new Map(issues.map(({ id }): [string, string[]] => [id, []]));
  if (issues.length > 0) {
    const idList = createSqlList(issues.map(({ id }) => id));
    const notes = await executor.executeSql<{ issueId: string; body: string }>(sql`
      SELECT issue_id AS issueId, body FROM ${idList} AS issue CROSS JOIN issue_notes ON issue_id = issue.value
      UNION ALL
      SELECT issue_id, document ->> '$.record.note' FROM records INDEXED BY stage_changes_with_notes
      WHERE type = 'stage_changes' AND deleted = 0 AND document ->> '$.record.note' IS NOT NULL AND issue_id IN ${idList}`);
    for (const { issueId, body } of notes) noteBodiesByIssueId.get(issueId)?.push(body);
  }
  return records.flatMap((record) => {
    const text = getSearchableText(record, noteBodiesByIssueId.get(record.id));
    return text ? [{ record, ...text }] : [];
  });
}

/** True for a note, and for a stage change that has or once had one. */
function isNoteSource(record: AnyRecord): record is IssueNote | StageChange {
  if (record.type === 'stage_changes') return record.note !== null || 'note' in record.fieldTimestamps;
  return record.type === 'issue_notes';
}

/** Returns the non-deleted issues that own one of the notes in `records` and are not in `records` themselves. */
async function findIssuesOfNotes(executor: SqlExecutor, records: AnyRecord[]): Promise<AnyRecord[]> {
  const issueIds = new Set(records.filter(isNoteSource).map((record) => record.issueId));
  for (const { id } of records) issueIds.delete(id);
  if (issueIds.size === 0) return [];
  return new RecordReader(executor).selectRecords(
    sql`SELECT document FROM ${createSqlList([...issueIds])} AS list CROSS JOIN issues ON issues.id = list.value`,
  );
}

/**
 * Stores the normalized text of records that were just written, as a title line and a body line. SQLite cannot
 * normalize Unicode itself. The text of a deleted record is empty.
 */
export async function writeSearchEntries(transaction: SqlExecutor, records: AnyRecord[]): Promise<void> {
  const affectedRecords = [...records, ...(await findIssuesOfNotes(transaction, records))];
  const entries = (await loadSearchableTexts(transaction, affectedRecords)).map(({ record, title, body }) => [
    record.id,
    record.deleted ? '' : normalizeSearchText([title, body].map((text) => text.replaceAll('\n', ' ')).join('\n')),
  ]);
  if (entries.length === 0) return;

  await transaction.executeSql(sql`
    REPLACE INTO search_entries (row_id, type, text)
    SELECT records.row_id, records.type, entry.value
    FROM json_each(${JSON.stringify(Object.fromEntries(entries))}) AS entry JOIN records ON records.id = entry.key`);
}

function selectPatternTerms(terms: string[]): string[] {
  return terms.filter((term) => term.length <= MAX_PATTERN_LENGTH).slice(0, MAX_PATTERN_COUNT);
}

// GLOB skips ahead with `strcspn`, which makes it faster than `instr`.
function buildGlobPattern(term: string): string {
  return `*${escapeGlobPattern(term)}*`;
}

/** Returns a condition on `search_entries` that holds when `terms` occur before the line break, in the title. */
export function buildTitleCondition(terms: string[]): Sql {
  const conditions = selectPatternTerms(terms).map((term) => sql`text GLOB ${`${buildGlobPattern(term)}\n*`}`);
  return join([sql`true`, ...conditions], ' AND ');
}

/** Returns a condition on `search_entries` that holds when `text` contains all of `terms`, which must not be empty. */
export function buildTermsCondition(terms: string[]): Sql {
  const patternTerms = selectPatternTerms(terms);
  const otherTerms = terms.filter((term) => !patternTerms.includes(term));
  const conditions = patternTerms.map((term) => sql`text GLOB ${buildGlobPattern(term)}`);
  if (otherTerms.length > 0)
    conditions.push(sql`NOT EXISTS (SELECT 1 FROM ${createSqlList(otherTerms)} WHERE NOT instr(text, value))`);
  return join(conditions, ' AND ');
}

/** Returns a condition on `row_id` that holds for the records of `type` that contain every word of `query`. */
export function buildSearchCondition(type: SearchableType, query: string): Sql {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return sql`true`;
  return sql`row_id IN (SELECT row_id FROM search_entries WHERE type = ${type} AND ${buildTermsCondition(terms)})`;
}
