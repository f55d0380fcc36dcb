import { getLocalValue, removeLocalValue, setLocalValue } from '../sqlite/local-values.ts';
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

  async advance(value: string): Promise<void> {
    if (this.isValid() && value > (this.getValue() ?? '')) await this.saveValue(value);
  }

  /** Persisted, so that a reset that a kill interrupts runs again at the next start. */
  async invalidate(): Promise<void> {
    await removeLocalValue(this.store, WATERMARK_KEY);
    this.stored = null;
  }

  clear(): Promise<void> {
    return this.saveValue(null);
  }

  private async saveValue(value: string | null): Promise<void> {
    const stored = { deviceId: this.store.deviceId, value };
    await setLocalValue(this.store, WATERMARK_KEY, stored);
    this.stored = stored;
  }
}

export async function loadSyncWatermark(store: RecordStore): Promise<SyncWatermark> {
  return new SyncWatermark(store, await getLocalValue<StoredWatermark>(store, WATERMARK_KEY));
}
