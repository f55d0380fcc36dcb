import { type AnyRecord, RECORD_TYPES, type RecordSource, type RecordType, type Relation } from '@tracker/domain';
import type pg from 'pg';

import { createAccountGoneError } from '../http-error.ts';
import { runPreparedQuery } from './prepared-query.ts';
import { getColumnValues } from './record-sql.ts';
import type { RecordTables } from './record-tables.ts';
import { buildReferenceStatement } from './reference-sql.ts';

// PostgreSQL writes one chunk while Node serializes the next.
const RECORDS_PER_STATEMENT = 100;

// The range test skips a table with one index lookup, which is the usual case for time-ordered ids. LIMIT keeps the
// lateral subquery a primary key lookup per id, whatever the table statistics say.
const FIND_RECORD_TYPES_STATEMENT = RECORD_TYPES.map(
  (type) => `
    SELECT '${type}' AS type, pushed.id
    FROM unnest($2::uuid[]) AS pushed (id), LATERAL (SELECT FROM ${type} WHERE owner_id = $1 AND id = pushed.id LIMIT 1) AS stored
    WHERE (SELECT id FROM ${type} WHERE owner_id = $1 AND id >= $3 ORDER BY id LIMIT 1) <= $4`,
).join(' UNION ALL ');

/** One owner's records, inside a push transaction. Every statement is scoped by `owner_id`. */
export class OwnerRecords implements RecordSource {
  private readonly client: pg.PoolClient;
  private readonly tables: RecordTables;
  private readonly ownerId: string;

  constructor(client: pg.PoolClient, tables: RecordTables, ownerId: string) {
    this.client = client;
    this.tables = tables;
    this.ownerId = ownerId;
  }

  /** Serializes this owner's pushes, so that `synced_at` order is commit order. Returns the last `synced_at` in ms. */
  async lockOwner(): Promise<number> {
    const { rows } = await this.client.query<{ last_synced_at: Date }>({
      name: 'lock_owner',
      text: 'SELECT last_synced_at FROM owners WHERE id = $1 FOR NO KEY UPDATE',
      values: [this.ownerId],
    });
    // The account was deleted after this request was authenticated.
    if (!rows[0]) throw createAccountGoneError();
    return rows[0].last_synced_at.getTime();
  }

  /** Returns the type of each of `ids` that is stored, in any table. */
  async findRecordTypes(ids: string[]): Promise<{ id: string; type: RecordType }[]> {
    if (ids.length === 0) return [];
    const sortedIds = ids.toSorted();
    const { rows } = await this.client.query<{ id: string; type: RecordType }>({
      name: 'find_record_types',
      text: FIND_RECORD_TYPES_STATEMENT,
      values: [this.ownerId, sortedIds, sortedIds[0], sortedIds.at(-1)],
    });
    return rows;
  }

  findDeletedRecords(type: RecordType, ids: string[]): Promise<AnyRecord[]> {
    return this.selectRecordsByIds(type, ids, 'deleted');
  }

  findRecordsByIds(type: RecordType, ids: string[]): Promise<AnyRecord[]> {
    return this.selectRecordsByIds(type, ids, 'true');
  }

  findReferencingRecords(relation: Relation, targetIds: string[]): Promise<AnyRecord[]> {
    return this.selectRecords(buildReferenceStatement(this.tables, relation), targetIds);
  }

  /** Gives each record its own `synced_at`, in steps of 1 ms after `startTime`. No stored record has one of `newIds`. */
  async writeRecords(records: AnyRecord[], newIds: Set<string>, startTime: number): Promise<void> {
    const ownerStatement = 'UPDATE owners SET last_synced_at = $2 WHERE id = $1';
    const writes = [
      runPreparedQuery(this.client, ownerStatement, [this.ownerId, new Date(startTime + records.length)]),
    ];

    let syncedTime = startTime;
    for (const [type, typeRecords] of Map.groupBy(records, (record) => record.type)) {
      const { columns, insertStatement, upsertStatement } = this.tables[type];
      for (let offset = 0; offset < typeRecords.length; offset += RECORDS_PER_STATEMENT) {
        const chunk = typeRecords.slice(offset, offset + RECORDS_PER_STATEMENT);
        const statement = chunk.every((record) => newIds.has(record.id)) ? insertStatement : upsertStatement;
        const values = [new Date(syncedTime), chunk.length, ...getColumnValues(columns, chunk)];
        writes.push(runPreparedQuery(this.client, statement, values));
        syncedTime += chunk.length;
      }
    }
    await Promise.all(writes);
  }

  private selectRecordsByIds(type: RecordType, ids: string[], condition: string): Promise<AnyRecord[]> {
    const lookup = `
      SELECT ${this.tables[type].jsonExpression}::json AS record FROM ${type}
      WHERE owner_id = $1 AND id = requested_id AND ${condition} LIMIT 1`;
    return this.selectRecords(
      `SELECT record FROM unnest($2::uuid[]) AS requested_id, LATERAL (${lookup}) AS stored`,
      ids,
    );
  }

  private async selectRecords(text: string, ids: string[]): Promise<AnyRecord[]> {
    const rows = await runPreparedQuery<{ record: AnyRecord }>(this.client, text, [this.ownerId, ids]);
    return rows.map((row) => row.record);
  }
}
