import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from '@tracker/domain';
import { snakeCase } from 'change-case';
import { raw, type Sql } from 'sql-template-tag';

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

function buildViewQuery(type: RecordType, source: string): string {
  const columns = Object.keys(RECORD_SCHEMAS[type].shape).map(
    (field) => `${getFieldExpression(field)} AS "${snakeCase(field)}"`,
  );
  return `SELECT row_id, document, ${columns.join(', ')} FROM ${source} WHERE type = '${type}' AND deleted = 0`;
}

/**
 * Queries read one view per record type, which holds the non-deleted records and has each field as a snake_case
 * column. The views are temporary, so that a new field needs no migration.
 */
export function buildViewsScript(): string {
  return RECORD_TYPES.map((type) => `CREATE TEMP VIEW ${type} AS ${buildViewQuery(type, 'records')};`).join('');
}

/**
 * Returns the view of `type`, read through one index. The planner never sees an index with generated columns as
 * covering, so it would choose a narrower one and parse each row's JSON.
 */
export function buildIndexedView(type: RecordType, indexName: string): Sql {
  return raw(`(${buildViewQuery(type, `records INDEXED BY ${indexName}`)}) AS ${type}`);
}
