import { RECORD_SCHEMAS, RECORD_TYPES } from '@tracker/domain';
import { snakeCase } from 'change-case';

import { LOCAL_VALUES_TABLE } from '../sqlite/local-values.ts';

// `records` is the table of the RxDB collection. The generated columns precede `document`, so that reading them
// never walks the overflow pages of a long text.
const INITIAL_SCHEMA = `
  CREATE TABLE records (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    sequence INTEGER NOT NULL UNIQUE,
    sync_state TEXT AS (document ->> '$.syncState') STORED,
    type TEXT AS (document ->> '$.record.type') STORED,
    deleted INTEGER AS (document ->> '$.record.deleted') STORED,
    updated_at TEXT AS (document ->> '$.record.updatedAt') STORED,
    project_id TEXT AS (document ->> '$.record.projectId') STORED,
    version_id TEXT AS (document ->> '$.record.versionId') STORED,
    issue_id TEXT AS (document ->> '$.record.issueId') STORED,
    reporter_id TEXT AS (document ->> '$.record.reporterId') STORED,
    kind_id TEXT AS (document ->> '$.record.kindId') STORED,
    stage TEXT AS (document ->> '$.record.stage') STORED,
    priority TEXT AS (document ->> '$.record.priority') STORED,
    number AS (document ->> '$.record.number') STORED,
    document TEXT NOT NULL
  );
  CREATE INDEX records_by_type ON records (type, deleted, updated_at, stage, priority, number, kind_id, project_id);
  CREATE INDEX records_by_project ON records (project_id, type, deleted, updated_at, stage, priority, number, kind_id)
    WHERE project_id IS NOT NULL;
  CREATE INDEX records_by_version ON records (version_id, type, deleted, stage) WHERE version_id IS NOT NULL;
  CREATE INDEX records_by_issue ON records (issue_id, type, deleted) WHERE issue_id IS NOT NULL;
  CREATE INDEX records_by_reporter ON records (reporter_id, type, deleted) WHERE reporter_id IS NOT NULL;
  CREATE INDEX issues_by_number ON records (type, project_id, number) WHERE type = 'issues';
  CREATE INDEX open_issues ON records (project_id, type, deleted) WHERE stage <> 'closed';
  CREATE INDEX issues_by_labels ON records (type, deleted, document ->> '$.record.labels')
    WHERE document ->> '$.record.labels' <> '[]';
  CREATE INDEX issues_by_original ON records (document ->> '$.record.duplicateOfIssueId', type, deleted, project_id)
    WHERE document ->> '$.record.duplicateOfIssueId' IS NOT NULL;
  CREATE INDEX issues_by_affected_version ON records (document ->> '$.record.affectedVersionId', type)
    WHERE document ->> '$.record.affectedVersionId' IS NOT NULL;
  CREATE INDEX records_with_cleared_references ON records (type) WHERE document -> '$.record.clearedReferences' <> '{}';
  CREATE INDEX unsynced_records ON records (sync_state) WHERE sync_state <> 'synced';
  CREATE INDEX deletion_roots
    ON records (document ->> '$.record.fieldTimestamps.deleted', type, id, document ->> '$.record.importKey')
    WHERE deleted AND id = document ->> '$.record.deletionRootId' AND document ->> '$.record.purgedAt' IS NULL;

  CREATE TABLE search_entries (row_id INTEGER PRIMARY KEY, type TEXT NOT NULL, text TEXT NOT NULL);
  CREATE TABLE retention_periods (id TEXT PRIMARY KEY, deletion_timestamp TEXT NOT NULL, start_time INTEGER NOT NULL)
    WITHOUT ROWID;
  ${LOCAL_VALUES_TABLE}`;

/** Append only: a migration that has been released never changes. The count is the database format version. */
export const MIGRATIONS = [INITIAL_SCHEMA];

const COLUMN_FIELDS = [
  'id',
  'deleted',
  'updatedAt',
  'projectId',
  'versionId',
  'issueId',
  'reporterId',
  'kindId',
  'stage',
  'priority',
  'number',
  'type',
];

/** Returns the SQL expression for a record field in the `records` table. */
export function getFieldExpression(field: string): string {
  return COLUMN_FIELDS.includes(field) ? snakeCase(field) : `document ->> '$.record.${field}'`;
}

/**
 * Queries read one view per record type, which holds the non-deleted records and has each field as a snake_case
 * column. The views are temporary, so that a new field needs no migration.
 */
export function buildViewsScript(): string {
  return RECORD_TYPES.map((type) => {
    const columns = Object.keys(RECORD_SCHEMAS[type].shape).map(
      (field) => `${getFieldExpression(field)} AS "${snakeCase(field)}"`,
    );
    return `
      CREATE TEMP VIEW ${type} AS
      SELECT row_id, document, ${columns.join(', ')} FROM records WHERE type = '${type}' AND deleted = 0;`;
  }).join('');
}
