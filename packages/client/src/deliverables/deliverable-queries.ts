import type { Deliverable } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

/** A project's deliverables, oldest first. SQLite treats a negative `limit` as none. */
export function getDeliverables(reader: RecordReader, projectId: string, limit = -1): Promise<Deliverable[]> {
  return reader.findRecords(
    'deliverables',
    sql`WHERE project_id = ${projectId} ORDER BY created_at, name LIMIT ${limit}`,
  );
}

export function observeDeliverables(store: RecordStore, projectId: string, limit: number): Observable<Deliverable[]> {
  return store.observeQuery(['deliverables'], () => getDeliverables(store, projectId, limit));
}
