import { RECORD_TYPES } from '@tracker/domain';
import {
  BehaviorSubject,
  combineLatest,
  firstValueFrom,
  map,
  type Observable,
  race,
  Subject,
  type Subscription,
} from 'rxjs';

import { hasHttpStatus, type HttpClient, HttpError, NetworkError } from '../http/http-client.ts';
import { getLocalValue, setLocalValue } from '../sqlite/local-values.ts';
import type { RecordStore } from '../store/record-store.ts';
import { deriveRejectedCascades } from './rejected-records.ts';
import { Replication, resetReplication } from './replication.ts';
import { ServerOutdatedError, SyncApi } from './sync-api.ts';
import { countUnsyncedRecords, type UnsyncedCounts } from './sync-queries.ts';
import { type DeviceSignals, observeSyncTriggers } from './sync-triggers.ts';
import { loadSyncWatermark, type SyncWatermark } from './sync-watermark.ts';

const LAST_SYNCED_AT_KEY = 'lastSyncedAt';
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SyncActivity {
  isSyncing: boolean;
  /** Why the last attempt failed, or null when it succeeded. */
  failure: 'offline' | 'server_error' | 'server_outdated' | 'device_error' | null;
  lastSyncedAt: string | null;
}

export type SyncStatus = SyncActivity & UnsyncedCounts;

interface SyncEngineOptions {
  store: RecordStore;
  httpClient: HttpClient;
  signals: DeviceSignals;
  watermark: SyncWatermark;
  lastSyncedAt: string | null;
}

function classifyFailure(error: unknown): SyncActivity['failure'] {
  if (error instanceof NetworkError) return 'offline';
  if (error instanceof ServerOutdatedError) return 'server_outdated';
  return error instanceof HttpError ? 'server_error' : 'device_error';
}

/** Runs one sync at a time, retries with backoff, and reports the status. */
export class SyncEngine {
  /** Emits after each sync that pushed and pulled everything. */
  readonly completedSyncs$ = new Subject<void>();

  private readonly store: RecordStore;
  private readonly api: SyncApi;
  private readonly watermark: SyncWatermark;
  private readonly activity$: BehaviorSubject<SyncActivity>;
  private readonly triggerSubscription: Subscription;
  /** Ends the wait for `/health`, so that `close` does not wait for the network. */
  private readonly closed$ = new Subject<void>();
  private replication: Replication | null = null;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastRun = Promise.resolve();
  private isSchemaVersionVerified = false;
  private isRunQueued = false;
  private isClosed = false;

  constructor({ store, httpClient, signals, watermark, lastSyncedAt }: SyncEngineOptions) {
    this.store = store;
    this.api = new SyncApi(httpClient, store.clock, watermark);
    this.watermark = watermark;
    this.activity$ = new BehaviorSubject<SyncActivity>({ isSyncing: false, failure: null, lastSyncedAt });
    this.triggerSubscription = observeSyncTriggers(store, signals).subscribe(() => void this.syncNow());
  }

  observeStatus(): Observable<SyncStatus> {
    const counts$ = this.store.observeQuery(RECORD_TYPES, () => countUnsyncedRecords(this.store));
    return combineLatest([this.activity$, counts$]).pipe(map(([activity, counts]) => ({ ...activity, ...counts })));
  }

  /** Resolves after a sync that starts after this call. Never rejects: a failure appears in the status. */
  syncNow(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runSync());
    }
    return this.lastRun;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.closed$.next();
    this.triggerSubscription.unsubscribe();
    await this.replication?.cancel();
    await this.lastRun;
    clearTimeout(this.retryTimer);
  }

  private async runSync(): Promise<void> {
    this.isRunQueued = false;
    if (this.isClosed) return;

    clearTimeout(this.retryTimer);
    this.activity$.next({ ...this.activity$.value, isSyncing: true });
    try {
      await this.replicateRecords().catch((error: unknown) => {
        // The server was restored from a backup. The watermark is now invalid, so the second attempt resets.
        if (!hasHttpStatus(error, 409)) throw error;
        return this.replicateRecords();
      });

      const lastSyncedAt = new Date(this.store.clock.getTime()).toISOString();
      // A transaction, which also commits the deferred checkpoints.
      await this.store.runTransaction((transaction) => setLocalValue(transaction, LAST_SYNCED_AT_KEY, lastSyncedAt));
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.api.batchLimits.reset();
      this.activity$.next({ isSyncing: false, failure: null, lastSyncedAt });
      this.completedSyncs$.next();
    } catch (error) {
      await this.handleFailure(error);
    }
  }

  private async replicateRecords(): Promise<void> {
    // The live replication pushes between runs too, and may have failed there.
    if (this.replication?.isCancelled()) await this.discardReplication();
    if (!this.watermark.isValid()) {
      await this.discardReplication();
      await resetReplication(this.store);
      await this.watermark.clear();
      // A restore may come with a downgrade.
      this.isSchemaVersionVerified = false;
    }
    if (!this.isSchemaVersionVerified) await firstValueFrom(race(this.closed$, this.api.verifySchemaVersion()));
    this.isSchemaVersionVerified = true;
    if (this.isClosed) throw new Error('the sync engine is closed');

    this.replication ??= new Replication(this.store, this.api);
    await this.replication.waitUntilInSync();
    await deriveRejectedCascades(this.store);
  }

  private async discardReplication(): Promise<void> {
    await this.replication?.cancel();
    this.replication = null;
  }

  private async handleFailure(error: unknown): Promise<void> {
    await this.discardReplication();
    const delayMs = Math.max(this.retryDelayMs, this.api.getRemainingRetryAfterMs());
    this.retryTimer = setTimeout(() => void this.syncNow(), delayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    this.activity$.next({ ...this.activity$.value, isSyncing: false, failure: classifyFailure(error) });
  }
}

export async function startSyncEngine(
  store: RecordStore,
  httpClient: HttpClient,
  signals: DeviceSignals,
): Promise<SyncEngine> {
  const lastSyncedAt = await getLocalValue<string>(store, LAST_SYNCED_AT_KEY);
  return new SyncEngine({ store, httpClient, signals, watermark: await loadSyncWatermark(store), lastSyncedAt });
}
