import type { Dependency } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';

/** A project's dependencies by name. */
export function observeDependencies(store: RecordStore, projectId: string, limit: number): Observable<Dependency[]> {
  return store.observeQuery(['dependencies'], () =>
    store.findRecords(
      'dependencies',
      sql`WHERE project_id = ${projectId} ORDER BY name COLLATE NOCASE, id LIMIT ${limit}`,
    ),
  );
}
