import {
  type AnyRecord,
  findTextConflict,
  mergeRecords,
  RECORD_SCHEMAS,
  type RecordChange,
  type Rejection,
} from '@tracker/domain';

import type { OwnerRecords } from './owner-records.ts';
import { formatRejectionReason } from './parse-pushed-records.ts';

async function findStoredRecords(ownerRecords: OwnerRecords, records: AnyRecord[]): Promise<Map<string, AnyRecord>> {
  const storedRecords = new Map<string, AnyRecord>();
  if (records.length === 0) return storedRecords;

  const storedTypes = await ownerRecords.findRecordTypes(records.map((record) => record.id));
  for (const [type, rows] of Map.groupBy(storedTypes, (row) => row.type)) {
    const ids = rows.map((row) => row.id);
    for (const record of await ownerRecords.findRecordsByIds(type, ids)) storedRecords.set(record.id, record);
  }
  return storedRecords;
}

/** Returns the merged records and their new text conflicts, and rejects the records that cannot be merged. */
export async function mergePushedRecords(
  ownerRecords: OwnerRecords,
  incomingRecords: AnyRecord[],
): Promise<{ changes: RecordChange[]; rejected: Rejection[] }> {
  const storedRecords = await findStoredRecords(ownerRecords, incomingRecords);
  const changes = new Map<string, RecordChange>();
  const textConflicts: AnyRecord[] = [];
  const rejected: Rejection[] = [];

  for (const incoming of incomingRecords) {
    const { id, type } = incoming;
    const previous = storedRecords.get(id);
    // A batch may hold the same id twice.
    const current = changes.get(id)?.record ?? previous;
    if (!current) {
      changes.set(id, { previous, record: incoming });
      continue;
    }
    // A device keeps all types in one table, where the two records would overwrite each other.
    if (current.type !== type) {
      rejected.push({ id, reason: `id is already used by a record of type ${current.type}` });
      continue;
    }

    const record = mergeRecords(current, incoming);
    // Two maps within their size limit can merge into one beyond it.
    const { error } = RECORD_SCHEMAS[type].safeParse(record);
    if (error) rejected.push({ id, reason: formatRejectionReason(error) });
    changes.set(id, { previous, record });

    const textConflict = findTextConflict(current, incoming);
    if (textConflict) textConflicts.push(textConflict);
  }

  // A conflict that exists already may have been resolved, and must stay so.
  const storedConflicts = await findStoredRecords(ownerRecords, textConflicts);
  for (const record of textConflicts) {
    if (!storedConflicts.has(record.id) && !changes.has(record.id))
      changes.set(record.id, { previous: undefined, record });
  }
  return { changes: [...changes.values()], rejected };
}
