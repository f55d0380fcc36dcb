import { type AnyRecord, type Checkpoint, DEFAULT_BATCH_SIZE } from '@tracker/domain';
import { Mutex } from 'async-mutex';
import type { ReplicationPullHandlerResult, RxReplicationWriteToMasterRow, WithDeleted } from 'rxdb/plugins/core';
import { replicateRxCollection, type RxReplicationState } from 'rxdb/plugins/replication';
import { firstValueFrom, from, race, Subject, type Subscription } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordDocument } from '../store/record-document.ts';
import type { RecordStore } from '../store/record-store.ts';
import { pushInBatches } from './push-batches.ts';
import { purgeRejectedCopies } from './rejected-records.ts';
import type { SyncApi } from './sync-api.ts';
import { requeueRecords } from './sync-commands.ts';
import { hasPendingRecords } from './sync-queries.ts';

const REPLICATION_IDENTIFIER = 'server';

type PushRow = RxReplicationWriteToMasterRow<RecordDocument>;

function createSyncedDocument(record: AnyRecord): WithDeleted<RecordDocument> {
  return { id: record.id, syncState: 'synced', record, _deleted: false };
}

/**
 * One live RxDB replication. It cancels itself at the first error, because RxDB would otherwise skip the failed page
 * for good and retry without backoff. The sync engine then creates a new one.
 */
export class Replication {
  private readonly store: RecordStore;
  private readonly api: SyncApi;
  private readonly state: RxReplicationState<RecordDocument, Checkpoint>;
  private readonly requestMutex = new Mutex();
  /** Emits no values. Errors with the first failure, also for later subscribers. */
  private readonly failure$ = new Subject<never>();
  private readonly storageErrorSubscription: Subscription;
  private cancellation: Promise<void> | null = null;
  private startedPushCount = 0;
  private startedPullCount = 0;
  /** The ordinal of the latest pull request that reached the end of the server's changes. */
  private lastFinalPullNumber = 0;

  constructor(store: RecordStore, api: SyncApi) {
    this.store = store;
    this.api = api;
    this.state = replicateRxCollection<RecordDocument, Checkpoint>({
      replicationIdentifier: REPLICATION_IDENTIFIER,
      collection: store.collection,
      live: true,
      retryTime: 0,
      // That option calls `pause()`, which marks an unsent record as pushed.
      toggleOnDocumentVisible: false,
      pull: {
        batchSize: DEFAULT_BATCH_SIZE,
        handler: (checkpoint) => this.runHandler(() => this.pullPage(checkpoint)),
      },
      push: {
        batchSize: DEFAULT_BATCH_SIZE,
        handler: (rows) => this.runHandler(() => this.pushRows(rows)),
        // Writes of the same tick go out in one push.
        waitBeforePersist: () => new Promise((resolve) => setTimeout(resolve, 0)),
      },
    });
    this.state.error$.subscribe((error) => void this.cancel(error));
    // RxDB reports no failed read of a checkpoint or of the changes to push, and `awaitInSync` then never settles.
    this.storageErrorSubscription = store.storageErrors$.subscribe((error) => void this.cancel(error));
    // RxDB never removes the close hook that it has just added, which retains the replication and makes the store's
    // `close()` reject after a storage error. The sync engine cancels the replication before the store closes.
    store.collection.onClose.pop();
  }

  /** Resolves when nothing is pending and a pull that began after this call has reached the end. */
  async waitUntilInSync(): Promise<void> {
    const requiredPullNumber = this.startedPullCount + 1;
    let isPending = false;
    do {
      const previousPushCount = this.startedPushCount;
      const wasPending: boolean = isPending;
      // RxDB does not poll, and it stops at a page that is shorter than its own batch size.
      this.state.reSync();
      await this.waitUntilIdle();
      isPending = await hasPendingRecords(this.store);
      // A pending record behind the push checkpoint is never offered again, and would block every pull.
      if (wasPending && isPending && this.startedPushCount === previousPushCount)
        await requeueRecords(this.store, 'pending');
    } while (isPending || this.lastFinalPullNumber < requiredPullNumber);
    // The final page may have arrived without being stored yet.
    await this.waitUntilIdle();
  }

  isCancelled(): boolean {
    return this.cancellation !== null;
  }

  cancel(reason: unknown = new Error('replication was cancelled')): Promise<void> {
    this.failure$.error(reason);
    this.storageErrorSubscription.unsubscribe();
    // RxDB's `cancel()` rejects after a failed checkpoint write, by which point it has stopped the replication.
    this.cancellation ??= this.state.cancel().catch(() => {});
    return this.cancellation;
  }

  private async waitUntilIdle(): Promise<void> {
    // A failed checkpoint write never reaches `error$`; it rejects `awaitInSync` instead.
    const idle$ = from(this.state.awaitInSync().catch((error) => this.cancel(error)));
    await firstValueFrom(race(this.failure$, idle$));
  }

  /** Without the mutex push batches go out concurrently, and without the idle wait pulled pages pile up in memory. */
  private async runHandler<Result>(handler: () => Promise<Result>): Promise<Result> {
    try {
      return await this.requestMutex.runExclusive(async () => {
        await this.store.collection.database.requestIdlePromise();
        if (this.isCancelled()) throw new Error('replication was cancelled');
        return handler();
      });
    } catch (error) {
      void this.cancel(error);
      // Never settles. After a rejection RxDB would call the handler again if its `cancel()` has failed.
      return new Promise(() => {});
    }
  }

  private async pullPage(
    checkpoint: Checkpoint | undefined,
  ): Promise<ReplicationPullHandlerResult<RecordDocument, Checkpoint>> {
    // RxDB drops a pulled record whose local copy is unacknowledged, and still advances the checkpoint.
    if (await hasPendingRecords(this.store)) return { documents: [], checkpoint };

    const pullNumber = ++this.startedPullCount;
    const page = await this.api.pullRecords(checkpoint);
    await purgeRejectedCopies(this.store, page.records);
    if (page.isLast) this.lastFinalPullNumber = pullNumber;
    return { documents: page.records.map(createSyncedDocument), checkpoint: page.checkpoint };
  }

  /** Returns every pushed row as a conflict, which makes RxDB store it as `synced` or `rejected`. */
  private async pushRows(rows: PushRow[]): Promise<WithDeleted<RecordDocument>[]> {
    // RxDB also offers each resolved conflict, which is `synced` or `rejected` by now.
    const records = rows
      .map((row) => row.newDocumentState)
      .filter((document) => document.syncState === 'pending')
      .map((document) => document.record);
    if (records.length === 0) return [];

    this.startedPushCount++;
    return (await pushInBatches(this.api, records)).map((document) => ({ ...document, _deleted: false }));
  }
}

/** Makes the next replication push every record and pull from the start. No replication may be running. */
export async function resetReplication(store: RecordStore): Promise<void> {
  await store.collection.database.requestIdlePromise();
  // One statement, because reading every record into memory would not fit on a phone.
  await store.executeSql(sql`
    UPDATE records SET document = json_remove(json_set(document, '$.syncState', 'pending'), '$.rejectionReason')
    WHERE sync_state <> 'pending'`);
  await replicateRxCollection({
    replicationIdentifier: REPLICATION_IDENTIFIER,
    collection: store.collection,
    autoStart: false,
    toggleOnDocumentVisible: false,
    // RxDB requires a handler, also for a replication that never starts.
    push: { handler: async () => [] },
  }).remove();
}
