import sql, { type Sql } from 'sql-template-tag';

import type { SqlExecutor } from './sqlite-connection.ts';

/** JSON values that stay on this device. */
export const LOCAL_VALUES_TABLE = 'CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);';

export async function getLocalValue<Value>(executor: SqlExecutor, key: string): Promise<Value | null> {
  const [row] = await executor.executeSql<{ value: string }>(sql`SELECT value FROM local_values WHERE key = ${key}`);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function buildLocalValueWrite(key: string, value: unknown): Sql {
  return sql`REPLACE INTO local_values (key, value) VALUES (${key}, ${JSON.stringify(value)})`;
}

export async function setLocalValue(executor: SqlExecutor, key: string, value: unknown): Promise<void> {
  await executor.executeSql(buildLocalValueWrite(key, value));
}

export async function removeLocalValue(executor: SqlExecutor, key: string): Promise<void> {
  await executor.executeSql(sql`DELETE FROM local_values WHERE key = ${key}`);
}
