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

// RxDB's name for the metadata table of the replication `server` on the collection `records`.
const METADATA_TABLE = '"rx-replication-meta-94ef49679de8a91d376b0e317d1aad00603422f32a7fbdf7458e955495e87d45"';

// Format 1 held a second copy of each record. A synced record beyond the push checkpoint may have lost its copy to a
// kill and missed a pull for it, so it is pushed once more.
const REMOVE_RECORD_METADATA = `
  CREATE TABLE IF NOT EXISTS ${METADATA_TABLE} (id TEXT NOT NULL UNIQUE, sequence INTEGER NOT NULL UNIQUE, document TEXT NOT NULL);
  UPDATE records SET document = json_set(document, '$.syncState', 'pending')
  WHERE sync_state = 'synced' AND sequence > coalesce(
    (SELECT document ->> '$.checkpointData.sequence' FROM ${METADATA_TABLE} WHERE id = 'up|1'), 0);
  DELETE FROM ${METADATA_TABLE} WHERE id GLOB '*|0';`;

// `records_by_issue` gains what the charts read of a stage change. Each new index holds one type, so a write of another
// type pays only a comparison.
const ADD_LIST_INDEXES = `
  DROP INDEX records_by_issue;
  CREATE INDEX records_by_issue ON records (
    issue_id, type, deleted, document ->> '$.record.at', document ->> '$.record.from', document ->> '$.record.to'
  ) WHERE issue_id IS NOT NULL;
  CREATE INDEX versions_by_project ON records (
    project_id, id, document ->> '$.record.label', document ->> '$.record.status', document ->> '$.record.targetDate'
  ) WHERE type = 'versions' AND deleted = 0;
  CREATE INDEX journal_entries_by_time ON records (
    document ->> '$.record.writtenAt' DESC, id DESC, document ->> '$.record.writtenOn', document ->> '$.record.category',
    project_id
  ) WHERE type = 'journal_entries' AND deleted = 0;
  CREATE INDEX deployments_by_build ON records (document ->> '$.record.buildId', type, deleted)
    WHERE type = 'deployments';
  CREATE INDEX issues_by_priority ON records (
    CASE priority WHEN 'low' THEN 0 WHEN 'normal' THEN 1 WHEN 'high' THEN 2 WHEN 'critical' THEN 3 END,
    updated_at, stage, kind_id, project_id
  ) WHERE type = 'issues' AND deleted = 0;
  CREATE INDEX stage_changes_with_notes ON records (issue_id)
    WHERE type = 'stage_changes' AND deleted = 0 AND document ->> '$.record.note' IS NOT NULL;`;

/** Append only: a migration that has been released never changes. The count is the database format version. */
export const MIGRATIONS = [INITIAL_SCHEMA, REMOVE_RECORD_METADATA + ADD_LIST_INDEXES];
