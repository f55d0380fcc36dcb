import { buildLocalValueWrite, getLocalValue, removeLocalValue, setLocalValue } from '../sqlite/local-values.ts';
import type { RecordStore } from '../store/record-store.ts';

const WATERMARK_KEY = 'syncWatermark';

interface StoredWatermark {
  /** Identifies the auth session, since each sign-in creates a device id. */
  deviceId: string;
  value: string | null;
}

/** The highest `synced_at` that this auth session has seen. While it is invalid, the replication needs a reset. */
export class SyncWatermark {
  private readonly store: RecordStore;
  private stored: StoredWatermark | null;

  constructor(store: RecordStore, stored: StoredWatermark | null) {
    this.store = store;
    this.stored = stored;
  }

  isValid(): boolean {
    return this.stored?.deviceId === this.store.deviceId;
  }

  getValue(): string | null {
    return this.stored?.value ?? null;
  }

  /** Commits no later than the records of the response that carried `value`, since a transaction writes those. */
  async advance(value: string): Promise<void> {
    if (!this.isValid() || value <= (this.getValue() ?? '')) return;
    this.stored = { deviceId: this.store.deviceId, value };
    await this.store.deferWrite(buildLocalValueWrite(WATERMARK_KEY, this.stored));
  }

  /** Persisted, so that a reset that a kill interrupts runs again at the next start. */
  async invalidate(): Promise<void> {
    // A transaction, so that no deferred `advance` follows the removal.
    await this.store.runTransaction((transaction) => removeLocalValue(transaction, WATERMARK_KEY));
    this.stored = null;
  }

  async clear(): Promise<void> {
    const stored = { deviceId: this.store.deviceId, value: null };
    await this.store.runTransaction((transaction) => setLocalValue(transaction, WATERMARK_KEY, stored));
    this.stored = stored;
  }
}

export async function loadSyncWatermark(store: RecordStore): Promise<SyncWatermark> {
  return new SyncWatermark(store, await getLocalValue<StoredWatermark>(store, WATERMARK_KEY));
}
