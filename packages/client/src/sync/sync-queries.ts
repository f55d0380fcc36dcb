import { type AnyRecord, RECORD_TYPES } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordDocument } from '../store/record-document.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

export interface UnsyncedCounts {
  pendingCount: number;
  rejectedCount: number;
}

export interface SyncError {
  record: AnyRecord;
  /** In the server's words. */
  reason: string;
}

// SQLite uses a partial index only when the query repeats the index's condition.
const UNSYNCED_RECORDS = sql`records WHERE sync_state <> 'synced'`;

const PENDING_RECORDS = sql`${UNSYNCED_RECORDS} AND sync_state = 'pending'`;
export const REJECTED_RECORDS = sql`${UNSYNCED_RECORDS} AND sync_state = 'rejected'`;

export async function countUnsyncedRecords(reader: RecordReader): Promise<UnsyncedCounts> {
  const [counts] = await reader.executeSql<UnsyncedCounts>(sql`
    SELECT (SELECT count(*) FROM ${PENDING_RECORDS}) AS pendingCount,
      (SELECT count(*) FROM ${REJECTED_RECORDS}) AS rejectedCount`);
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}

export async function hasPendingRecords(reader: RecordReader): Promise<boolean> {
  const rows = await reader.executeSql(sql`SELECT 1 FROM ${PENDING_RECORDS} LIMIT 1`);
  return rows.length > 0;
}

export async function countRejectedRecords(reader: RecordReader): Promise<number> {
  const [row] = await reader.executeSql<{ count: number }>(sql`SELECT count(*) AS count FROM ${REJECTED_RECORDS}`);
  return row?.count ?? 0;
}

export function observeSyncErrorCount(store: RecordStore): Observable<number> {
  return store.observeQuery(RECORD_TYPES, () => countRejectedRecords(store));
}

/** Includes deleted records, whose deletion is what the server rejected. */
export function observeSyncErrors(store: RecordStore, limit: number): Observable<SyncError[]> {
  return store.observeQuery(RECORD_TYPES, async () => {
    const rows = await store.executeSql<{ document: string }>(
      sql`SELECT document FROM ${REJECTED_RECORDS} ORDER BY row_id LIMIT ${limit}`,
    );
    return rows.map((row) => {
      const { record, rejectionReason = '' }: RecordDocument = JSON.parse(row.document);
      return { record, reason: rejectionReason };
    });
  });
}
