import type { Reporter } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';

// SQLite reads a negative LIMIT as no limit.
const NO_LIMIT = -1;

export type ReporterContact = Pick<Reporter, 'id' | 'name' | 'email'>;

/** Sorted by name. */
export function observeReporters(store: RecordStore, limit = NO_LIMIT): Observable<ReporterContact[]> {
  return store.observeQuery(['reporters'], () =>
    store.executeSql<ReporterContact>(
      sql`SELECT id, name, email FROM reporters ORDER BY name COLLATE NOCASE, id LIMIT ${limit}`,
    ),
  );
}
