import {
  type BulkWriteRow,
  categorizeBulkWriteRows,
  ensureRxStorageInstanceParamsAreCorrect,
  type EventBulk,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type PreparedQuery,
  RXDB_VERSION,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorage,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { type Observable, Subject } from 'rxjs';
import sql, { raw, type Sql } from 'sql-template-tag';

import { createSqlList, type SqlExecutor, type SqliteConnection, type SqlTransaction } from './sqlite-connection.ts';

/** RxDB holds several pages of changes in memory, and records its push progress only after a whole page. */
const MAX_CHANGE_PAGE_BYTES = 1_000_000;

/** A write sequence rather than RxDB's default write time, which loses writes after the clock is set back. */
interface SequenceCheckpoint {
  sequence: number;
}

export interface SqliteStorageOptions<Document> {
  /** Maintains derived tables in the transaction that wrote `documents`. */
  writeDerivedRows?(transaction: SqlTransaction, documents: Document[]): Promise<void>;
}

type ChangeEventBulk<Document> = EventBulk<RxStorageChangeEvent<Document>, SequenceCheckpoint>;

/** One RxDB collection in one SQLite table. Attachments and multi-instance are not supported. */
export class SqliteStorageInstance<Document> implements RxStorageInstance<
  Document,
  object,
  SqliteStorageOptions<Document>,
  SequenceCheckpoint
> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Document>>;
  readonly options: SqliteStorageOptions<Document>;
  readonly internals = {};

  protected readonly connection: SqliteConnection;
  protected readonly table: Sql;
  private readonly primaryPath: StringKeys<Document>;
  private readonly changes$ = new Subject<ChangeEventBulk<Document>>();

  constructor(
    connection: SqliteConnection,
    parameters: RxStorageInstanceCreationParams<Document, SqliteStorageOptions<Document>>,
  ) {
    this.connection = connection;
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
    this.options = parameters.options ?? {};
    this.table = raw(`"${parameters.collectionName}"`);
    this.primaryPath = getPrimaryFieldOfPrimaryKey(parameters.schema.primaryKey) as StringKeys<Document>;
  }

  async createTable(): Promise<void> {
    await this.connection.executeSql(sql`
      CREATE TABLE IF NOT EXISTS ${this.table} (id TEXT NOT NULL UNIQUE, sequence INTEGER NOT NULL UNIQUE, document TEXT NOT NULL)`);
  }

  bulkWrite(rows: BulkWriteRow<Document>[], context: string): Promise<RxStorageBulkWriteResponse<Document>> {
    return this.connection.runTransaction(async (transaction) => {
      const ids = rows.map((row) => row.document[this.primaryPath] as string);
      return this.writeRows(transaction, rows, context, await this.readDocumentsById(transaction, ids));
    });
  }

  /**
   * `bulkWrite` inside the caller's transaction, which lets a command read and write atomically. `storedDocuments` must
   * hold, as read in that transaction, each document that `rows` replace.
   */
  async writeRows(
    transaction: SqlTransaction,
    rows: BulkWriteRow<Document>[],
    context: string,
    storedDocuments: Map<string, RxDocumentData<Document>>,
  ): Promise<RxStorageBulkWriteResponse<Document>> {
    const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows(
      this,
      this.primaryPath,
      storedDocuments,
      rows,
      context,
    );
    const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document);
    if (documents.length === 0) return { error: errors };

    const [lastRow] = await transaction.executeSql<SequenceCheckpoint>(
      sql`SELECT sequence FROM ${this.table} ORDER BY sequence DESC LIMIT 1`,
    );
    const lastSequence = lastRow?.sequence ?? 0;
    // `WHERE true` keeps SQLite from parsing ON CONFLICT as a join constraint.
    await transaction.executeSql(sql`
      INSERT INTO ${this.table} (id, sequence, document)
      SELECT value ->> ${this.primaryPath}, ${lastSequence} + key + 1, value FROM json_each(${JSON.stringify(documents)})
      WHERE true ON CONFLICT (id) DO UPDATE SET sequence = excluded.sequence, document = excluded.document`);
    await this.options.writeDerivedRows?.(transaction, documents);

    const checkpoint = { sequence: lastSequence + documents.length };
    if (eventBulk.events.length > 0)
      transaction.addCommitListener(() => this.changes$.next({ ...eventBulk, checkpoint }));
    return { error: errors };
  }

  protected async readDocumentsById(
    executor: SqlExecutor,
    ids: string[],
  ): Promise<Map<string, RxDocumentData<Document>>> {
    const rows = await executor.executeSql<{ id: string; document: string }>(
      sql`SELECT id, document FROM ${this.table} WHERE id IN ${createSqlList(ids)}`,
    );
    return new Map(rows.map((row) => [row.id, JSON.parse(row.document)]));
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Document>[]> {
    const documents = await this.readDocumentsById(this.connection, ids);
    return [...documents.values()].filter((document) => withDeleted || !document._deleted);
  }

  /** Scans the table. Only RxDB calls this, on its internal collection; `RecordReader` runs the app's queries in SQL. */
  async query({ query }: PreparedQuery<Document>): Promise<RxStorageQueryResult<Document>> {
    const rows = await this.connection.executeSql<{ document: string }>(sql`SELECT document FROM ${this.table}`);
    const documents = rows
      .map((row): RxDocumentData<Document> => JSON.parse(row.document))
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: documents.slice(query.skip, query.skip + (query.limit ?? Infinity)) };
  }

  async count(preparedQuery: PreparedQuery<Document>): Promise<RxStorageCountResult> {
    const { documents } = await this.query(preparedQuery);
    return { count: documents.length, mode: 'slow' };
  }

  async getChangedDocumentsSince(
    limit: number,
    checkpoint?: SequenceCheckpoint,
  ): Promise<{ documents: RxDocumentData<Document>[]; checkpoint: SequenceCheckpoint }> {
    const sinceSequence = checkpoint?.sequence ?? 0;
    const rows = await this.connection.executeSql<{ sequence: number; document: string }>(sql`
      WITH page AS (
        SELECT sequence, octet_length(document) AS size FROM ${this.table}
        WHERE sequence > ${sinceSequence} ORDER BY sequence LIMIT ${limit}
      ), offsets AS (SELECT sequence, sum(size) OVER (ORDER BY sequence) - size AS start_offset FROM page)
      SELECT sequence, document FROM offsets CROSS JOIN ${this.table} USING (sequence)
      WHERE start_offset < ${MAX_CHANGE_PAGE_BYTES} ORDER BY sequence`);
    return {
      documents: rows.map((row) => JSON.parse(row.document)),
      checkpoint: { sequence: rows.at(-1)?.sequence ?? sinceSequence },
    };
  }

  changeStream(): Observable<ChangeEventBulk<Document>> {
    return this.changes$.asObservable();
  }

  async getAttachmentData(): Promise<never> {
    throw new Error('the SQLite storage does not support RxDB attachments');
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    await this.connection.executeSql(sql`
      DELETE FROM ${this.table} WHERE document ->> '_deleted' AND document ->> '$._meta.lwt' < ${now() - minimumDeletedTime}`);
    return true;
  }

  async close(): Promise<void> {
    this.changes$.complete();
  }

  async remove(): Promise<void> {
    // A transaction, so that no deferred write follows the removal.
    await this.connection.runTransaction((transaction) => transaction.executeSql(sql`DELETE FROM ${this.table}`));
    await this.close();
  }
}

type InstanceFactory = <Document>(
  parameters: RxStorageInstanceCreationParams<Document, SqliteStorageOptions<Document>>,
) => SqliteStorageInstance<Document>;

/** The caller owns the instances' connection, and closes it after the RxDatabase. */
export function createSqliteRxStorage(createInstance: InstanceFactory): RxStorage<object, object> {
  return {
    name: 'tracker-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(parameters) {
      ensureRxStorageInstanceParamsAreCorrect(parameters);
      const instance = createInstance(parameters);
      await instance.createTable();
      return instance;
    },
  };
}
