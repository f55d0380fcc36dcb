import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';

export interface UnsyncedCounts {
  pendingCount: number;
  rejectedCount: number;
}

export async function countUnsyncedRecords(reader: RecordReader): Promise<UnsyncedCounts> {
  const rows = await reader.executeSql<{ syncState: string; count: number }>(sql`
    SELECT sync_state AS syncState, count(*) AS count FROM records WHERE sync_state <> 'synced' GROUP BY sync_state`);
  const counts = new Map(rows.map((row) => [row.syncState, row.count]));
  return { pendingCount: counts.get('pending') ?? 0, rejectedCount: counts.get('rejected') ?? 0 };
}
