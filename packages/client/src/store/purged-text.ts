import type { AnyRecord } from '@tracker/domain';
import sql from 'sql-template-tag';

import { type SqlExecutor, type SqliteConnection, type SqlTransaction } from '../sqlite/sqlite-connection.ts';

/** A draft's key ends in the id of its record, or of the parent that it is written under. */
export async function removePurgedDrafts(executor: SqlExecutor): Promise<void> {
  await executor.executeSql(sql`
    DELETE FROM local_values WHERE key GLOB 'draft/*' AND EXISTS (
      SELECT 1 FROM records WHERE id = substr(key, -36) AND document ->> '$.record.purgedAt' IS NOT NULL)`);
}

/** Erases the other copies of the text of those `records` that are purged, in the transaction that wrote them. */
export async function erasePurgedText(
  connection: SqliteConnection,
  transaction: SqlTransaction,
  records: AnyRecord[],
): Promise<void> {
  if (!records.some((record) => record.purgedAt)) return;

  await removePurgedDrafts(transaction);
  // The write-ahead log holds earlier versions of each page. After a failure they stay until SQLite reuses the log.
  transaction.addCommitListener(() => void connection.executeSql(sql`PRAGMA wal_checkpoint(TRUNCATE)`).catch(() => {}));
}
