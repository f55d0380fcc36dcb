import { type AnyRecord, getSearchTerms, normalizeSearchText, type RecordType } from '@tracker/domain';
import sql, { join, type Sql } from 'sql-template-tag';

import type { SqlExecutor } from '../sqlite/sqlite-connection.ts';

function getSearchableText(record: AnyRecord): string | null {
  switch (record.type) {
    case 'issues':
      return `#${record.number}\n${record.title}\n${record.description}`;
    case 'journal_entries':
      return `${record.title}\n${record.body}`;
    default:
      return null;
  }
}

/** Stores the normalized text of records that were just written. SQLite cannot normalize Unicode itself. */
export async function writeSearchEntries(transaction: SqlExecutor, records: AnyRecord[]): Promise<void> {
  const entries = records.flatMap((record) => {
    const text = getSearchableText(record);
    return text === null ? [] : [[record.id, normalizeSearchText(text)]];
  });
  if (entries.length === 0) return;

  await transaction.executeSql(sql`
    REPLACE INTO search_entries (row_id, type, text)
    SELECT records.row_id, records.type, entry.value
    FROM json_each(${JSON.stringify(Object.fromEntries(entries))}) AS entry JOIN records ON records.id = entry.key`);
}

/** Returns a condition on `row_id` that holds for the records of `type` that contain every word of `query`. */
export function buildSearchCondition(type: RecordType, query: string): Sql {
  const termConditions = getSearchTerms(query).map((term) => sql`instr(text, ${term})`);
  if (termConditions.length === 0) return sql`true`;
  return sql`row_id IN (SELECT row_id FROM search_entries WHERE type = ${type} AND ${join(termConditions, ' AND ')})`;
}
