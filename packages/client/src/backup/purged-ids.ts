import { type AnyRecord, deriveId, type FieldValues, getFieldValue, RELATIONS } from '@tracker/domain';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';

export type IdMapper = (archivedId: string) => string;

/** A purge is terminal, so a purged record returns under an id derived from its own, the same on every device. */
export async function createIdMapper(store: RecordStore): Promise<IdMapper> {
  const rows = await store.executeSql<{ id: string }>(
    sql`SELECT id FROM records WHERE deleted AND document ->> '$.record.purgedAt' IS NOT NULL`,
  );
  const purgedIds = new Set(rows.map((row) => row.id));
  return (archivedId) => {
    let id = archivedId;
    while (purgedIds.has(id)) id = deriveId('restored', id);
    return id;
  };
}

function getReferencedIds(record: AnyRecord, field: string): string[] {
  return [(getFieldValue(record, field) as string | string[] | null | undefined) ?? []].flat();
}

/** Leaves a record that was deleted in the backup as it is, so that one stays purged. */
export function mapRecordIds(record: AnyRecord, mapId: IdMapper): AnyRecord {
  if (record.deleted) return record;

  const changes: FieldValues = { id: mapId(record.id) };
  if (record.type === 'text_conflicts') changes.recordId = mapId(record.recordId);
  for (const { field, isArray } of RELATIONS.filter(({ type }) => type === record.type)) {
    const ids = getReferencedIds(record, field).map(mapId);
    changes[field] = isArray ? ids : (ids[0] ?? null);
  }
  return { ...record, ...changes };
}

/** Returns the changes that point the cleared references of `stored` to the targets that return under a new id. */
export function getRelinkedFields(stored: AnyRecord, archived: AnyRecord, mapId: IdMapper): FieldValues {
  const changes: FieldValues = {};
  for (const [field, clearedIds] of Object.entries(stored.clearedReferences)) {
    const returningIds = clearedIds
      .map(mapId)
      .filter((id) => !clearedIds.includes(id) && getReferencedIds(archived, field).includes(id));
    if (returningIds.length === 0) continue;

    const value = getFieldValue(stored, field);
    // An edit forgets the field's cleared references, so the others are put back and cleared again.
    const otherIds = clearedIds.filter((id) => !returningIds.includes(mapId(id)));
    changes[field] = Array.isArray(value) ? [...value, ...returningIds, ...otherIds] : returningIds[0];
  }
  return changes;
}
