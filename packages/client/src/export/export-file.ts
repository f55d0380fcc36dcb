import { type AnyRecord, getCalendarDate } from '@tracker/domain';
import sql, { type Sql } from 'sql-template-tag';

import type { FileStore } from '../attachments/index.ts';
import type { ProgressReporter } from '../import/task-progress.ts';
import type { RecordStore } from '../store/record-store.ts';

const RECORDS_PER_PAGE = 50;

/**
 * Streams `chunks` to `<baseName>-<today>.<extension>` and returns its URI. The file replaces the previous export,
 * rather than being removed after sharing, because the receiving app may read it later.
 */
export async function writeExportFile(
  store: RecordStore,
  fileStore: FileStore,
  { baseName, extension }: { baseName: string; extension: string },
  chunks: AsyncIterable<Uint8Array>,
): Promise<string> {
  const directoryUri = `${fileStore.cacheDirectoryUri}/export`;
  const uri = `${directoryUri}/${baseName}-${getCalendarDate(store.clock.getTime())}.${extension}`;
  await fileStore.removePath(directoryUri);
  try {
    await fileStore.writeChunks(uri, chunks);
  } catch (error) {
    await fileStore.removePath(directoryUri);
    throw error;
  }
  return uri;
}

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
