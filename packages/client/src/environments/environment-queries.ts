import type { Environment } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

/** A project's environments, oldest first. SQLite treats a negative `limit` as none. */
export function getEnvironments(reader: RecordReader, projectId: string, limit = -1): Promise<Environment[]> {
  return reader.findRecords(
    'environments',
    sql`WHERE project_id = ${projectId} ORDER BY created_at, name LIMIT ${limit}`,
  );
}

export function observeEnvironments(store: RecordStore, projectId: string, limit?: number): Observable<Environment[]> {
  return store.observeQuery(['environments'], () => getEnvironments(store, projectId, limit));
}
