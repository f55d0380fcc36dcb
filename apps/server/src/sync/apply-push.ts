import { type AnyRecord, deriveCascades, type Rejection, resolveConstraintViolations } from '@tracker/domain';

import { runTransaction } from '../database/database.ts';
import { mergePushedRecords } from './merge-pushed-records.ts';
import { createConstraintSource } from './owner-constraints.ts';
import { OwnerRecords } from './owner-records.ts';
import type { SyncDependencies } from './sync-dependencies.ts';
import { advanceSessionWatermark } from './watermarks.ts';

/** `results` holds the resulting state of each pushed record, by id. */
type PushOutcome = { results: Map<string, AnyRecord>; watermark: string } | { rejected: Rejection[] };

/** Merges and stores the records in one transaction. Stores nothing when it rejects one. */
export function applyPush(
  { database, tables, clock }: SyncDependencies,
  { ownerId, sessionId }: { ownerId: string; sessionId: string },
  incomingRecords: AnyRecord[],
): Promise<PushOutcome> {
  return runTransaction(database, async (client) => {
    const ownerRecords = new OwnerRecords(client, tables, ownerId);
    // A connection runs its statements in order, so the merge reads only after the lock is held.
    const [lastSyncedTime, { changes, rejected }] = await Promise.all([
      ownerRecords.lockOwner(),
      mergePushedRecords(ownerRecords, incomingRecords),
    ]);
    if (rejected.length > 0) return { rejected };

    const currentTime = clock.getTime();
    const changedRecords = await resolveConstraintViolations(
      createConstraintSource(client, tables, ownerId),
      await deriveCascades(ownerRecords, changes),
      new Date(currentTime).toISOString(),
    );
    const startTime = changedRecords.length > 0 ? Math.max(currentTime, lastSyncedTime) : lastSyncedTime;
    const watermark = new Date(startTime + changedRecords.length).toISOString();
    const newIds = new Set(changes.filter(({ previous }) => !previous).map(({ record }) => record.id));
    await Promise.all([
      advanceSessionWatermark(client, sessionId, watermark),
      ownerRecords.writeRecords(changedRecords, newIds, startTime),
    ]);

    const records = [...changes.map(({ record }) => record), ...changedRecords];
    return { results: new Map(records.map((record) => [record.id, record])), watermark };
  });
}
