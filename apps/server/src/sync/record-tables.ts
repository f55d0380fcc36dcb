import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from '@tracker/domain';
import { snakeCase } from 'change-case';

import type { Database } from '../database/database.ts';
import { buildInsertStatement, buildJsonExpression, buildUpsertStatement, type Column } from './record-sql.ts';

/** The SQL that converts between an entity table's rows and records. */
interface RecordTable {
  columns: Column[];
  jsonExpression: string;
  insertStatement: string;
  upsertStatement: string;
}

export type RecordTables = Record<RecordType, RecordTable>;

/** Pairs each field of the record schemas with its snake_case column. Throws when a migration lacks one. */
export async function loadRecordTables({ kysely }: Database): Promise<RecordTables> {
  const tables = await kysely.introspection.getTables();

  function getColumn(type: RecordType, field: string): Column {
    const name = snakeCase(field);
    const column = tables.find((table) => table.name === type)?.columns.find((candidate) => candidate.name === name);
    if (!column) throw new Error(`table ${type} has no column ${name} for the field ${field}`);
    return { field, name, sqlType: column.dataType, isNullable: column.isNullable };
  }

  function buildRecordTable(type: RecordType): RecordTable {
    const fields = Object.keys(RECORD_SCHEMAS[type].shape).filter((field) => field !== 'type');
    const columns = fields.map((field) => getColumn(type, field));
    return {
      columns,
      jsonExpression: buildJsonExpression(type, columns),
      insertStatement: buildInsertStatement(type, columns),
      upsertStatement: buildUpsertStatement(type, columns),
    };
  }

  return Object.fromEntries(RECORD_TYPES.map((type) => [type, buildRecordTable(type)])) as RecordTables;
}
