import type { AnyRecord } from '@tracker/domain';
import sql, { raw } from 'sql-template-tag';

import {
  createSqlList,
  type SqlExecutor,
  type SqliteConnection,
  type SqlTransaction,
} from '../sqlite/sqlite-connection.ts';

/** A draft's key ends in the id of its record, or of the parent that it is written under. */
export async function removePurgedDrafts(executor: SqlExecutor): Promise<void> {
  await executor.executeSql(sql`
    DELETE FROM local_values WHERE key GLOB 'draft/*' AND EXISTS (
      SELECT 1 FROM records WHERE id = substr(key, -36) AND document ->> '$.record.purgedAt' IS NOT NULL)`);
}

/** RxDB keeps each record's last known server state, and would replace it only at the next successful push. */
async function overwriteReplicationCopies(executor: SqlExecutor, ids: string[]): Promise<void> {
  const tables = await executor.executeSql<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB 'rx-replication-meta-*'`,
  );
  for (const { name } of tables) {
    await executor.executeSql(sql`
      UPDATE ${raw(`"${name}"`)} AS copy SET document = json_set(copy.document, '$.docData.record',
        json((SELECT document -> '$.record' FROM records WHERE id = copy.document ->> '$.itemId')))
      WHERE copy.id IN ${createSqlList(ids.map((id) => `${id}|0`))}`);
  }
}

/** Erases the other copies of the text of those `records` that are purged, in the transaction that wrote them. */
export async function erasePurgedText(
  connection: SqliteConnection,
  transaction: SqlTransaction,
  records: AnyRecord[],
): Promise<void> {
  const purgedIds = records.filter((record) => record.purgedAt).map((record) => record.id);
  if (purgedIds.length === 0) return;

  await removePurgedDrafts(transaction);
  await overwriteReplicationCopies(transaction, purgedIds);
  // The write-ahead log holds earlier versions of each page. After a failure they stay until SQLite reuses the log.
  transaction.addCommitListener(() => void connection.executeSql(sql`PRAGMA wal_checkpoint(TRUNCATE)`).catch(() => {}));
}
