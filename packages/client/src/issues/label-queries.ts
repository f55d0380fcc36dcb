import { removeDuplicateLabels } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql, { raw, type Sql } from 'sql-template-tag';

import { buildCaseInsensitivePattern } from '../search/glob-patterns.ts';
import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordStore } from '../store/record-store.ts';
import { getFieldExpression } from '../store/record-views.ts';

const LABELS = raw(getFieldExpression('labels'));

// Reads the table, because SQLite does not match a partial index on the expression through the `issues` view.
const LABELED_ISSUES = sql`records WHERE type = 'issues' AND deleted = 0 AND ${LABELS} <> '[]'`;

/** Returns a condition on `row_id` that holds for the issues that have `label`, in any case. */
export function buildLabelCondition(label: string): Sql {
  return sql`row_id IN (
    SELECT row_id FROM ${LABELED_ISSUES}
      AND EXISTS (SELECT 1 FROM json_each(${LABELS}) WHERE value GLOB ${buildCaseInsensitivePattern(label)}))`;
}

/** The labels of `issueIds`, or of all issues when that is null. Most used first. */
export function observeLabels(store: RecordStore, issueIds: string[] | null): Observable<string[]> {
  const source = issueIds ? sql`${createSqlList(issueIds)} CROSS JOIN issues ON id = value` : LABELED_ISSUES;
  return store.observeQuery(['issues'], async () => {
    // Grouped by the whole array first, so that each distinct array is parsed once.
    const rows = await store.executeSql<{ label: string }>(sql`
      WITH label_arrays AS (
        SELECT ${LABELS} AS labels, count(*) AS issue_count FROM ${source} GROUP BY labels
      )
      SELECT value AS label FROM label_arrays, json_each(labels)
      GROUP BY value COLLATE NOCASE ORDER BY sum(issue_count) DESC, value COLLATE NOCASE`);
    return removeDuplicateLabels(rows.map((row) => row.label));
  });
}
