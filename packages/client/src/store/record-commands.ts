import { RECORD_TYPES, type RecordType, RELATIONS } from '@tracker/domain';
import { snakeCase } from 'change-case';
import sql, { join, raw } from 'sql-template-tag';

import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordStore } from './record-store.ts';

/** Deletes a record and, by the relation table, everything under it. */
export function deleteRecord(store: RecordStore, type: RecordType, id: string): Promise<void> {
  return store.runTransaction(async (transaction) => transaction.deleteRecord(await transaction.getRecord(type, id)));
}

export type RecordCounts = Partial<Record<RecordType, number>>;

/** Counts, by type, the other records that `deleteRecord` would delete. */
export async function countDescendants(
  store: RecordStore,
  rootType: RecordType,
  rootId: string,
): Promise<RecordCounts> {
  const idsByType = new Map<RecordType, string[]>([[rootType, [rootId]]]);
  const counts: RecordCounts = {};

  for (const type of RECORD_TYPES) {
    const conditions = RELATIONS.filter(
      (relation) => relation.type === type && relation.onDelete === 'cascade',
    ).flatMap(({ field, targetType }) => {
      const parentIds = idsByType.get(targetType);
      return parentIds ? [sql`${raw(snakeCase(field))} IN ${createSqlList(parentIds)}`] : [];
    });
    if (conditions.length === 0) continue;

    const rows = await store.executeSql<{ id: string }>(
      sql`SELECT id FROM ${raw(type)} WHERE ${join(conditions, ' OR ')}`,
    );
    if (rows.length === 0) continue;
    idsByType.set(
      type,
      rows.map((row) => row.id),
    );
    counts[type] = rows.length;
  }
  return counts;
}
