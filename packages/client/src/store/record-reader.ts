import {
  type AnyRecord,
  type RecordOf,
  type RecordSource,
  type RecordType,
  type Relation,
  RuleViolationError,
} from '@tracker/domain';
import sql, { empty, raw, type Sql } from 'sql-template-tag';

import { createSqlList, type SqlExecutor } from '../sqlite/sqlite-connection.ts';
import type { RecordDocument } from './record-document.ts';
import { getFieldExpression } from './record-views.ts';

/** The reads that a store and a transaction share. `clause` is the SQL that follows `FROM <type>`. */
export class RecordReader implements SqlExecutor, RecordSource {
  private readonly executor: SqlExecutor;

  constructor(executor: SqlExecutor) {
    this.executor = executor;
  }

  executeSql<Row>(query: Sql): Promise<Row[]> {
    return this.executor.executeSql(query);
  }

  /** Runs a query that selects the `document` column, and returns the records. */
  async selectRecords<Selected extends AnyRecord>(query: Sql): Promise<Selected[]> {
    const rows = await this.executeSql<{ document: string }>(query);
    return rows.map((row) => this.parseDocument(row.document).record as Selected);
  }

  findRecords<Type extends RecordType>(type: Type, clause: Sql = empty): Promise<RecordOf<Type>[]> {
    return this.selectRecords(sql`SELECT ${raw(type)}.document FROM ${raw(type)} ${clause}`);
  }

  async countRecords(type: RecordType, clause: Sql = empty): Promise<number> {
    const [row] = await this.executeSql<{ count: number }>(sql`SELECT count(*) AS count FROM ${raw(type)} ${clause}`);
    return row?.count ?? 0;
  }

  /** Returns null when the record is deleted or has not arrived, or when `id` is an empty reference. */
  async findRecord<Type extends RecordType>(type: Type, id: string | null): Promise<RecordOf<Type> | null> {
    if (id === null) return null;
    const [record] = await this.findRecords(type, sql`WHERE id = ${id}`);
    return record ?? null;
  }

  async getRecord<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type>> {
    const record = await this.findRecord(type, id);
    if (!record) throw new RuleViolationError('record_not_found', { type, id });
    return record;
  }

  /** Includes deleted records. */
  findAnyRecordsByIds(ids: string[]): Promise<AnyRecord[]> {
    return this.selectRecords(sql`SELECT document FROM records WHERE id IN ${createSqlList(ids)}`);
  }

  /** Includes deleted records. */
  async findRecordsByIds<Type extends RecordType>(type: Type, ids: string[]): Promise<RecordOf<Type>[]> {
    const records = await this.findAnyRecordsByIds(ids);
    return records.filter((record): record is RecordOf<Type> => record.type === type);
  }

  async findDeletedRecords(type: RecordType, ids: string[]): Promise<AnyRecord[]> {
    const records = await this.selectRecords(
      sql`SELECT document FROM records WHERE id IN ${createSqlList(ids)} AND deleted`,
    );
    return records.filter((record) => record.type === type);
  }

  /** Includes deleted records. */
  findReferencingRecords({ type, field, onDelete, isArray }: Relation, targetIds: string[]): Promise<AnyRecord[]> {
    const idList = createSqlList(targetIds);

    function buildArrayCondition(path: string): Sql {
      return sql`EXISTS (SELECT 1 FROM json_each(document, ${path}) AS element WHERE element.value IN ${idList})`;
    }

    const fieldCondition = isArray
      ? buildArrayCondition(`$.record.${field}`)
      : sql`${raw(getFieldExpression(field))} IN ${idList}`;
    // A literal, because SQLite compiles a statement twice when a parameter decides whether a partial index applies.
    const typeCondition = raw(`type = '${type}'`);
    const currentRowIds = sql`SELECT row_id FROM records WHERE ${typeCondition} AND ${fieldCondition}`;
    const clearedRowIds = sql`
      SELECT row_id FROM records INDEXED BY records_with_cleared_references
      WHERE document -> '$.record.clearedReferences' <> '{}' AND ${typeCondition}
        AND ${buildArrayCondition(`$.record.clearedReferences.${field}`)}`;
    // A union, because SQLite uses no index for the two conditions joined by OR.
    const rowIds = onDelete === 'clear' ? sql`${currentRowIds} UNION ALL ${clearedRowIds}` : currentRowIds;
    return this.selectRecords(sql`SELECT document FROM records WHERE row_id IN (${rowIds})`);
  }

  protected parseDocument(json: string): RecordDocument {
    return JSON.parse(json);
  }
}
