import type { AnyRecord } from '@tracker/domain';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';
import { countRejectedRecords, REJECTED_RECORDS } from './sync-queries.ts';

// A pull never overwrites a rejected record, so a purge or a parent's deletion has to reach it another way.

/** Replaces each rejected record that `pulledRecords` holds as purged. Must finish before the checkpoint advances. */
export async function purgeRejectedCopies(store: RecordStore, pulledRecords: AnyRecord[]): Promise<void> {
  const purgedRecords = pulledRecords.filter((record) => record.purgedAt);
  if (purgedRecords.length === 0) return;

  await store.runTransaction(async (transaction) => {
    const rows = await transaction.executeSql<{ id: string }>(sql`SELECT id FROM ${REJECTED_RECORDS}`);
    const rejectedIds = new Set(rows.map((row) => row.id));
    for (const record of purgedRecords) if (rejectedIds.has(record.id)) transaction.putRecord(record);
  });
}

/** Makes each rejected record follow its parents. The server cannot do that for one that it has never accepted. */
export async function deriveRejectedCascades(store: RecordStore): Promise<void> {
  if ((await countRejectedRecords(store)) === 0) return;

  await store.runTransaction(async (transaction) => {
    // The write stores only the records that a cascade changes, so the others stay rejected.
    for (const record of await transaction.selectRecords(sql`SELECT document FROM ${REJECTED_RECORDS}`))
      transaction.putRecord(record);
  });
}
