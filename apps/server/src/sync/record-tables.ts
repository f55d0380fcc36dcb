import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from '@tracker/domain';
import { snakeCase } from 'change-case';

import type { Database } from '../database/database.ts';

interface Column {
  field: string;
  name: string;
  sqlType: string;
}

/** The SQL that converts between an entity table's rows and records. */
interface RecordTable {
  /** An expression for the current row as a JSON record. */
  jsonExpression: string;
  /** Inserts or updates the JSON array of records in $1. The nth record gets `synced_at` = $2 + n ms. */
  upsertStatement: string;
}

export type RecordTables = Record<RecordType, RecordTable>;

export function formatTimestampSql(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

// PostgreSQL builds the JSON, because pg would shift `date` values by time zone and return `bigint` as a string.
function buildJsonExpression(type: RecordType, columns: Column[]): string {
  const outputs = columns.map(({ field, name, sqlType }) => {
    const value = sqlType === 'timestamptz' ? formatTimestampSql(`"${name}"`) : `"${name}"`;
    return `${value} AS "${field}"`;
  });
  return `(SELECT row_to_json(record) FROM (SELECT '${type}' AS type, ${outputs.join(', ')}) AS record)`;
}

function buildUpsertStatement(type: RecordType, columns: Column[]): string {
  const names = columns.map(({ name }) => `"${name}"`);
  const fields = columns.map(({ field }) => `"${field}"`);
  const definitions = columns.map(({ field, sqlType }) => `"${field}" ${sqlType}`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  return `
    INSERT INTO ${type} (synced_at, ${names.join(', ')})
    SELECT $2::timestamptz + ordinality * interval '1 ms', ${fields.join(', ')}
    FROM ROWS FROM (json_to_recordset($1) AS (${definitions.join(', ')})) WITH ORDINALITY
    ON CONFLICT (owner_id, id) DO UPDATE SET synced_at = excluded.synced_at, ${assignments.join(', ')}`;
}

/** Pairs each field of the record schemas with its snake_case column. Throws when a migration lacks one. */
export async function loadRecordTables({ kysely }: Database): Promise<RecordTables> {
  const tables = await kysely.introspection.getTables();

  function getColumn(type: RecordType, field: string): Column {
    const name = snakeCase(field);
    const column = tables.find((table) => table.name === type)?.columns.find((candidate) => candidate.name === name);
    if (!column) throw new Error(`table ${type} has no column ${name} for the field ${field}`);
    return { field, name, sqlType: column.dataType };
  }

  const entries = RECORD_TYPES.map((type): [RecordType, RecordTable] => {
    const fields = Object.keys(RECORD_SCHEMAS[type].shape).filter((field) => field !== 'type');
    const columns = fields.map((field) => getColumn(type, field));
    return [
      type,
      { jsonExpression: buildJsonExpression(type, columns), upsertStatement: buildUpsertStatement(type, columns) },
    ];
  });
  return Object.fromEntries(entries) as RecordTables;
}
