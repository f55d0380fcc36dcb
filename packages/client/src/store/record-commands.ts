import { RECORD_TYPES, type RecordType, RELATIONS } from '@tracker/domain';
import { snakeCase } from 'change-case';
import sql, { join, raw } from 'sql-template-tag';

import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordStore } from './record-store.ts';

const CASCADES = RELATIONS.filter(({ onDelete }) => onDelete === 'cascade');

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
    const conditions = CASCADES.filter((relation) => relation.type === type).flatMap(({ field, targetType }) => {
      const parentIds = idsByType.get(targetType);
      return parentIds ? [sql`${raw(snakeCase(field))} IN ${createSqlList(parentIds)}`] : [];
    });
    if (conditions.length === 0) continue;

    const clause = sql`WHERE ${join(conditions, ' OR ')}`;
    const count = await store.countRecords(type, clause);
    if (count === 0) continue;
    counts[type] = count;

    // A count reads only an index, so ids are read only for the types that have children.
    if (!CASCADES.some(({ targetType }) => targetType === type)) continue;
    const rows = await store.executeSql<{ id: string }>(sql`SELECT id FROM ${raw(type)} ${clause}`);
    idsByType.set(
      type,
      rows.map((row) => row.id),
    );
  }
  return counts;
}
