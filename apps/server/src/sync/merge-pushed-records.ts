import {
  type AnyRecord,
  findTextConflict,
  mergeRecords,
  type RecordChange,
  type RecordType,
  type Rejection,
} from '@tracker/domain';

import type { OwnerRecords } from './owner-records.ts';
import { validateRecord } from './validate-record.ts';

/** Returns the stored record, of any type, for each id in `records`. */
async function findStoredRecords(ownerRecords: OwnerRecords, records: AnyRecord[]): Promise<Map<string, AnyRecord>> {
  const storedRecords = new Map<string, AnyRecord>();

  async function loadRecords(keys: { id: string; type: RecordType }[]): Promise<void> {
    const lookups = [...Map.groupBy(keys, (key) => key.type)].map(([type, typeKeys]) =>
      ownerRecords.findRecordsByIds(
        type,
        typeKeys.map((key) => key.id),
      ),
    );
    for (const record of (await Promise.all(lookups)).flat()) storedRecords.set(record.id, record);
  }

  // An edited record is usually in its own table, which saves the search through all of them.
  await loadRecords(records.filter((record) => record.updatedAt !== record.createdAt));
  const remainingIds = records.map((record) => record.id).filter((id) => !storedRecords.has(id));
  await loadRecords(await ownerRecords.findRecordTypes(remainingIds));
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
    const validation = validateRecord(type, record);
    if ('reason' in validation) rejected.push({ id, reason: validation.reason });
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
