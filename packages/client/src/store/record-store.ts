import type { AnyRecord, RecordOf, RecordType } from '@tracker/domain';
import type { RxCollection } from 'rxdb/plugins/core';
import { filter, map, type Observable, ReplaySubject, takeUntil } from 'rxjs';
import type { Sql } from 'sql-template-tag';
import { v7 as createUuidV7 } from 'uuid';

import type { SqliteConnection } from '../sqlite/sqlite-connection.ts';
import type { SqliteStorageInstance } from '../sqlite/sqlite-rx-storage.ts';
import { createLiveQuery } from './live-query.ts';
import type { RecordDocument } from './record-document.ts';
import { RecordReader } from './record-reader.ts';
import { RecordTransaction } from './record-transaction.ts';
import type { ServerClock } from './server-clock.ts';

interface RecordStoreOptions {
  connection: SqliteConnection;
  collection: RxCollection<RecordDocument>;
  clock: ServerClock;
  ownerId: string;
  deviceId: string;
  getRandomBytes(byteCount: number): Uint8Array;
}

/** One account's records on this device. Commands write through `runTransaction`, and screens read live queries. */
export class RecordStore extends RecordReader {
  readonly ownerId: string;
  readonly deviceId: string;
  readonly clock: ServerClock;
  readonly collection: RxCollection<RecordDocument>;
  /** The documents of each committed write, from a command or from sync. */
  readonly writtenDocuments$: Observable<RecordDocument[]>;
  readonly storageErrors$: Observable<unknown>;

  private readonly options: RecordStoreOptions;
  private readonly closed$ = new ReplaySubject<void>(1);
  private readonly editBases = new Set<AnyRecord>();

  constructor(options: RecordStoreOptions) {
    super(options.connection);
    this.options = options;
    this.ownerId = options.ownerId;
    this.deviceId = options.deviceId;
    this.clock = options.clock;
    this.collection = options.collection;
    this.storageErrors$ = options.connection.errors$;
    // Not `collection.$`, which retains every event.
    this.writtenDocuments$ = this.collection.eventBulks$.pipe(
      map(({ events }) => events.map((event) => event.documentData)),
    );
  }

  createId(): string {
    return createUuidV7({ msecs: this.clock.getTime(), random: this.options.getRandomBytes(16) });
  }

  /** Runs a command atomically. `runCommand` must read through `transaction`; awaiting the store would deadlock. */
  runTransaction<Result>(runCommand: (transaction: RecordTransaction) => Promise<Result> | Result): Promise<Result> {
    return this.options.connection.runTransaction(async (sqlTransaction) => {
      const transaction = new RecordTransaction(sqlTransaction, {
        storage: this.collection.internalStorageInstance as SqliteStorageInstance<RecordDocument>,
        ownerId: this.ownerId,
        deviceId: this.deviceId,
        timestamp: new Date(this.clock.getTime()).toISOString(),
        editBases: [...this.editBases],
        createId: () => this.createId(),
      });
      const result = await runCommand(transaction);
      await transaction.flushWrites();
      return result;
    });
  }

  /** See `SqliteConnection.deferWrite`. */
  deferWrite(query: Sql): Promise<void> {
    return this.options.connection.deferWrite(query);
  }

  /**
   * Declares that an open form started from `record`. If sync then changes its long text and a command overwrites
   * that, the text that the user never saw is kept as a text conflict. Returns the function that ends the declaration.
   */
  registerEditBase(record: AnyRecord): () => void {
    this.editBases.add(record);
    return () => void this.editBases.delete(record);
  }

  /** Reruns `runQuery` after each write to one of `types`. Completes when the store closes. */
  observeQuery<Result>(types: readonly RecordType[], runQuery: () => Promise<Result>): Observable<Result> {
    const changes$ = this.writtenDocuments$.pipe(
      filter((documents) => documents.some(({ record }) => types.includes(record.type))),
    );
    return createLiveQuery(changes$, runQuery).pipe(takeUntil(this.closed$));
  }

  observeRecord<Type extends RecordType>(type: Type, id: string | null): Observable<RecordOf<Type> | null> {
    return this.observeQuery([type], () => this.findRecord(type, id));
  }

  async close(): Promise<void> {
    this.closed$.next();
    await this.collection.database.close();
    await this.options.connection.close();
  }
}
