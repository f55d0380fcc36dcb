import type { Observable } from 'rxjs';

import type { FileStore } from './attachments/file-store.ts';
import type { AuthApi } from './auth/auth-api.ts';
import type { Fetch, HttpClient } from './http/http-client.ts';
import type { SqliteDriver } from './sqlite/sqlite-driver.ts';

export { type Fetch, hasHttpStatus, HttpError, NetworkError } from './http/http-client.ts';
export type { SqliteDatabase, SqliteDriver, SqlValue } from './sqlite/sqlite-driver.ts';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

/** Holds one secret. A rejection means that the keychain is unavailable, not that it is empty. */
export interface Keychain {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

/** What an entry point supplies to the client package. */
export interface ClientServices {
  sqlite: SqliteDriver;
  keychain: Keychain;
  fileStore: FileStore;
  clock: Clock;
  fetch: Fetch;
  createAuthApi(httpClient: HttpClient): AuthApi;
  getRandomBytes(byteCount: number): Uint8Array;
  isOnline$: Observable<boolean>;
  /** Emits the current state on subscription. */
  isForeground$: Observable<boolean>;
  /** The default, which the user can replace before signing in. */
  serverUrl: string;
  /** Lets the user enter a server without TLS. For development builds only. */
  isHttpAllowed?: boolean;
  deviceName: string;
}
