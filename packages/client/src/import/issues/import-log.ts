import type { AnyRecord } from '@tracker/domain';
import sql from 'sql-template-tag';

import { setLocalValue } from '../../sqlite/local-values.ts';
import { createSqlList, type SqlExecutor } from '../../sqlite/sqlite-connection.ts';

const KEY_PATTERN = 'importLog/*';

/** What one transaction of the last import wrote. It stays on this device, so that undo survives a restart. */
export interface ImportLogEntry {
  /** By issue id, the issue's fingerprint right after the import. */
  issueFingerprints: Record<string, string>;
  /** The project, versions, reporters and kinds that the import created. */
  createdRecords: Pick<AnyRecord, 'type' | 'id' | 'updatedAt'>[];
}

/** A fingerprint changes when the issue is edited, or when a record that refers to it is added, edited or deleted. */
export async function getIssueFingerprints(executor: SqlExecutor, issueIds: string[]): Promise<Record<string, string>> {
  const rows = await executor.executeSql<{ id: string; fingerprint: string }>(sql`
    SELECT id, updated_at || (
      SELECT ' ' || count(*) || ' ' || coalesce(max(updated_at), '') FROM records WHERE issue_id = issue.id
    ) AS fingerprint
    FROM records AS issue WHERE id IN ${createSqlList(issueIds)}`);
  return Object.fromEntries(rows.map(({ id, fingerprint }) => [id, fingerprint]));
}

/** Entry 0 replaces the log of the previous import. */
export async function writeImportLogEntry(
  executor: SqlExecutor,
  index: number,
  issueIds: string[],
  createdRecords: AnyRecord[],
): Promise<void> {
  if (index === 0) await clearImportLog(executor);
  const entry: ImportLogEntry = {
    issueFingerprints: await getIssueFingerprints(executor, issueIds),
    createdRecords: createdRecords.map(({ type, id, updatedAt }) => ({ type, id, updatedAt })),
  };
  await setLocalValue(executor, KEY_PATTERN.replace('*', String(index)), entry);
}

export async function readImportLog(executor: SqlExecutor): Promise<ImportLogEntry[]> {
  const rows = await executor.executeSql<{ value: string }>(
    sql`SELECT value FROM local_values WHERE key GLOB ${KEY_PATTERN} ORDER BY rowid`,
  );
  return rows.map((row) => JSON.parse(row.value));
}

export async function clearImportLog(executor: SqlExecutor): Promise<void> {
  await executor.executeSql(sql`DELETE FROM local_values WHERE key GLOB ${KEY_PATTERN}`);
}
