import type { AnyRecord } from '@tracker/domain';
import sql, { type Sql } from 'sql-template-tag';

import type { ProgressReporter } from '../import/task-progress.ts';
import type { RecordStore } from '../store/record-store.ts';

const RECORDS_PER_PAGE = 50;

/** Yields, in pages and in order, the records whose `row_id` the query selects. */
export async function* readRecordPages<Selected extends AnyRecord>(
  store: RecordStore,
  rowIdQuery: Sql,
  reportProgress: ProgressReporter,
): AsyncGenerator<Selected[]> {
  const [row] = await store.executeSql<{ rowIds: string }>(
    sql`SELECT json_group_array(row_id) AS rowIds FROM (${rowIdQuery})`,
  );
  const rowIds: number[] = JSON.parse(row?.rowIds ?? '[]');

  for (let startIndex = 0; startIndex < rowIds.length; startIndex += RECORDS_PER_PAGE) {
    await reportProgress(startIndex / rowIds.length);
    const pageRowIds = JSON.stringify(rowIds.slice(startIndex, startIndex + RECORDS_PER_PAGE));
    yield store.selectRecords<Selected>(
      sql`SELECT document FROM json_each(${pageRowIds}) AS page JOIN records ON row_id = page.value ORDER BY page.key`,
    );
  }
}
