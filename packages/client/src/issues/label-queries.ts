import type { Observable } from 'rxjs';
import sql, { type Sql } from 'sql-template-tag';

import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordStore } from '../store/record-store.ts';

/** The labels of `issueIds`, or of all issues when that is null. Most used first. */
export function observeLabels(store: RecordStore, issueIds: string[] | null): Observable<string[]> {
  const source: Sql = issueIds
    ? sql`${createSqlList(issueIds)} AS selected CROSS JOIN issues ON issues.id = selected.value`
    : sql`issues`;
  return store.observeQuery(['issues'], async () => {
    // Grouped by the whole array first, so that each distinct array is parsed once.
    const rows = await store.executeSql<{ label: string }>(sql`
      SELECT label.value AS label
      FROM (SELECT labels, count(*) AS issue_count FROM ${source} WHERE labels <> '[]' GROUP BY labels),
        json_each(labels) AS label
      GROUP BY label.value COLLATE NOCASE ORDER BY sum(issue_count) DESC, label.value COLLATE NOCASE`);
    return rows.map((row) => row.label);
  });
}
