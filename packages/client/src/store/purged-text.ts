import type { AnyRecord } from '@tracker/domain';
import sql from 'sql-template-tag';

import { getLocalValue, setLocalValue } from '../sqlite/local-values.ts';
import type { SqlExecutor, SqliteConnection, SqlTransaction } from '../sqlite/sqlite-connection.ts';

const WAL_TRUNCATION_KEY = 'isWalTruncationPending';

/** The write-ahead log holds earlier versions of each page. */
async function truncateWal(connection: SqliteConnection): Promise<void> {
  try {
    await connection.executeSql(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
    await connection.deferWrite(sql`DELETE FROM local_values WHERE key = ${WAL_TRUNCATION_KEY}`);
  } catch {
    // The key remains, so `resumeWalTruncation` tries again.
  }
}

/** Erases the purged text that a kill or a storage error left in the write-ahead log. */
export async function resumeWalTruncation(connection: SqliteConnection): Promise<void> {
  if (await getLocalValue(connection, WAL_TRUNCATION_KEY)) await truncateWal(connection);
}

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
  await setLocalValue(transaction, WAL_TRUNCATION_KEY, true);
  transaction.addCommitListener(() => void truncateWal(connection));
}
