import { debounceTime, EMPTY, filter, merge, type Observable, switchMap, timer } from 'rxjs';

import type { ClientServices } from '../client-services.ts';
import type { RecordStore } from '../store/record-store.ts';

const WRITE_DEBOUNCE_MS = 500;
const POLL_INTERVAL_MS = 30_000;

export type DeviceSignals = Pick<ClientServices, 'isOnline$' | 'isForeground$'>;

/** Emits after a local write, on a connectivity change, on entering the foreground, and periodically while in it. */
export function observeSyncTriggers(
  store: RecordStore,
  { isOnline$, isForeground$ }: DeviceSignals,
): Observable<unknown> {
  const localWrites$ = store.writtenDocuments$.pipe(
    filter((documents) => documents.some((document) => document.syncState === 'pending')),
    debounceTime(WRITE_DEBOUNCE_MS),
  );
  const polls$ = isForeground$.pipe(switchMap((isForeground) => (isForeground ? timer(0, POLL_INTERVAL_MS) : EMPTY)));
  // Going offline is a trigger too: only a request tells whether the server is reachable, so its result is the status.
  return merge(localWrites$, polls$, isOnline$);
}
