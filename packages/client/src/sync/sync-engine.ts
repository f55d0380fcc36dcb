import { DEFAULT_BATCH_SIZE, RECORD_TYPES } from '@tracker/domain';
import { BehaviorSubject, combineLatest, map, type Observable, type Subscription } from 'rxjs';

import { type HttpClient, HttpError, NetworkError } from '../http/http-client.ts';
import { getLocalValue, setLocalValue } from '../sqlite/local-values.ts';
import type { RecordStore } from '../store/record-store.ts';
import { Replication } from './replication.ts';
import { createSyncApi, type SyncApi } from './sync-api.ts';
import { countUnsyncedRecords, type UnsyncedCounts } from './sync-queries.ts';
import { type DeviceSignals, observeSyncTriggers } from './sync-triggers.ts';

const LAST_SYNCED_AT_KEY = 'lastSyncedAt';
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SyncActivity {
  isSyncing: boolean;
  /** Why the last attempt failed, or null when it succeeded. */
  failure: 'offline' | 'server_error' | 'device_error' | null;
  lastSyncedAt: string | null;
}

export type SyncStatus = SyncActivity & UnsyncedCounts;

function classifyFailure(error: unknown): SyncActivity['failure'] {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof HttpError ? 'server_error' : 'device_error';
}

/** Runs one sync at a time, retries with backoff, and reports the status. */
export class SyncEngine {
  private readonly store: RecordStore;
  private readonly api: SyncApi;
  private readonly activity$: BehaviorSubject<SyncActivity>;
  private readonly triggerSubscription: Subscription;
  private replication: Replication | null = null;
  private batchSize = DEFAULT_BATCH_SIZE;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastRun = Promise.resolve();
  private isRunQueued = false;
  private isClosed = false;

  constructor(store: RecordStore, api: SyncApi, signals: DeviceSignals, lastSyncedAt: string | null) {
    this.store = store;
    this.api = api;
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
      // The live replication pushes between runs too, and may have failed there.
      if (this.replication?.isCancelled()) await this.discardReplication();
      if (this.isClosed) return;
      this.replication ??= new Replication(this.store, this.api, this.batchSize);
      await this.replication.waitUntilInSync();

      const lastSyncedAt = new Date(this.store.clock.getTime()).toISOString();
      await setLocalValue(this.store, LAST_SYNCED_AT_KEY, lastSyncedAt);
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.activity$.next({ isSyncing: false, failure: null, lastSyncedAt });
    } catch (error) {
      await this.handleFailure(error);
    }
  }

  private async discardReplication(): Promise<void> {
    await this.replication?.cancel();
    this.replication = null;
  }

  private async handleFailure(error: unknown): Promise<void> {
    await this.discardReplication();
    // On a slow link, a smaller batch may fit within the timeout.
    if (error instanceof NetworkError && error.reason === 'timeout') this.batchSize = Math.ceil(this.batchSize / 2);

    this.retryTimer = setTimeout(() => void this.syncNow(), this.retryDelayMs);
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
  return new SyncEngine(store, createSyncApi(httpClient, store.clock), signals, lastSyncedAt);
}
