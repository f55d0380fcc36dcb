import {
  type AnyRecord,
  FEATURE_BY_RECORD_TYPE,
  getTargetIds,
  isFeatureEnabled,
  parseEditTimestamp,
  RECORD_TYPES,
  type RecordType,
  RELATIONS,
  UNPURGEABLE_TYPES,
} from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql, { type Sql } from 'sql-template-tag';

import { UNDONE_IMPORT_KEY_PREFIX } from '../import/issues/import-plan.ts';
import { getSettings } from '../settings/settings-queries.ts';
import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

export interface Deletion {
  /** The record that the user deleted. */
  record: AnyRecord;
  deletedAt: string;
  /** While this is deleted too, `record` cannot be restored. */
  parent: AnyRecord | null;
}

/** The user did not delete these as such. They expire like the others. */
const UNLISTED_TYPES: RecordType[] = ['text_conflicts', 'stage_changes'];

export const DELETION_TIMESTAMP = sql`document ->> '$.record.fieldTimestamps.deleted'`;

/** The roots that await their purge. SQLite uses a partial index only when the query repeats its condition. */
export const DELETION_ROOTS = sql`
  records INDEXED BY deletion_roots
  WHERE deleted AND id = document ->> '$.record.deletionRootId' AND document ->> '$.record.purgedAt' IS NULL
    AND type IN ${createSqlList(RECORD_TYPES.filter((type) => !UNPURGEABLE_TYPES.includes(type)))}`;

function getParentIds(record: AnyRecord): string[] {
  return RELATIONS.filter(({ type, onDelete }) => type === record.type && onDelete === 'cascade').flatMap((relation) =>
    getTargetIds(record, relation),
  );
}

function getDeletedAt({ fieldTimestamps, updatedAt }: AnyRecord): string {
  return fieldTimestamps.deleted ? parseEditTimestamp(fieldTimestamps.deleted).timestamp : updatedAt;
}

/** Returns the condition on `DELETION_ROOTS` that selects the deletions which the user can see. */
export async function buildListedCondition(reader: RecordReader): Promise<Sql> {
  const settings = await getSettings(reader);
  const listedTypes = RECORD_TYPES.filter((type) => {
    const feature = FEATURE_BY_RECORD_TYPE[type];
    return !UNLISTED_TYPES.includes(type) && (!feature || isFeatureEnabled(settings, feature));
  });
  return sql`type IN ${createSqlList(listedTypes)}
    AND coalesce(document ->> '$.record.importKey', '') NOT GLOB ${`${UNDONE_IMPORT_KEY_PREFIX}*`}`;
}

/** The deletions that can still be restored, newest first. */
export function observeRecentDeletions(store: RecordStore, limit: number): Observable<Deletion[]> {
  return store.observeQuery(RECORD_TYPES, async () => {
    const roots = await store.selectRecords(sql`
      SELECT document FROM ${DELETION_ROOTS} AND ${await buildListedCondition(store)}
      ORDER BY ${DELETION_TIMESTAMP} DESC LIMIT ${limit}`);
    const storedParents = await store.findAnyRecordsByIds(roots.flatMap(getParentIds));
    const parentsById = new Map(storedParents.map((parent) => [parent.id, parent]));

    return roots.map((record) => {
      const parents = getParentIds(record).flatMap((id) => parentsById.get(id) ?? []);
      return {
        record,
        deletedAt: getDeletedAt(record),
        parent: parents.find((parent) => parent.deleted) ?? parents[0] ?? null,
      };
    });
  });
}
