import { type AnyRecord, deriveCascades, mergeRecords, type RecordChange } from '@tracker/domain';

import { runTransaction } from '../database/database.ts';
import { OwnerRecords } from './owner-records.ts';
import type { SyncDependencies } from './sync-dependencies.ts';

async function mergeWithStoredRecords(
  ownerRecords: OwnerRecords,
  incomingRecords: AnyRecord[],
): Promise<RecordChange[]> {
  const storedRecords = new Map<string, AnyRecord>();
  for (const [type, records] of Map.groupBy(incomingRecords, (record) => record.type)) {
    const ids = records.map((record) => record.id);
    for (const record of await ownerRecords.findRecordsByIds(type, ids)) storedRecords.set(record.id, record);
  }

  const changes = new Map<string, RecordChange>();
  for (const incoming of incomingRecords) {
    const previous = storedRecords.get(incoming.id);
    // A batch may hold the same id twice.
    const current = changes.get(incoming.id)?.record ?? previous;
    changes.set(incoming.id, { previous, record: current ? mergeRecords(current, incoming) : incoming });
  }
  return [...changes.values()];
}

/** Merges and stores the records in one transaction. Returns the resulting state of each, by id. */
export function applyPush(
  { database, tables, clock }: SyncDependencies,
  ownerId: string,
  incomingRecords: AnyRecord[],
): Promise<Map<string, AnyRecord>> {
  return runTransaction(database, async (client) => {
    const ownerRecords = new OwnerRecords(client, tables, ownerId);
    const lastSyncedTime = await ownerRecords.lockOwner();

    const mergedChanges = await mergeWithStoredRecords(ownerRecords, incomingRecords);
    const changes = await deriveCascades(ownerRecords, mergedChanges);
    const changedRecords = changes.map((change) => change.record);
    await ownerRecords.writeRecords(changedRecords, Math.max(clock.getTime(), lastSyncedTime));

    return new Map([...mergedChanges, ...changes].map(({ record }) => [record.id, record]));
  });
}
