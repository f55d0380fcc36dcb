import { bytesToHex } from '@noble/hashes/utils.js';
import type { Challenge } from '@tracker/domain';
import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';
import { BehaviorSubject } from 'rxjs';

import type { ClientServices } from '../client-services.ts';
import { createHttpClient } from '../http/http-client.ts';
import { getLocalValue, LOCAL_VALUES_TABLE, removeLocalValue, setLocalValue } from '../sqlite/local-values.ts';
import { openSqliteConnection, type SqliteConnection } from '../sqlite/sqlite-connection.ts';
import { computeSha256, openRecordStore } from '../store/open-record-store.ts';
import type { RecordStore } from '../store/record-store.ts';
import { startSyncEngine, type SyncEngine } from '../sync/sync-engine.ts';
import type { AuthApi } from './auth-api.ts';
import { AuthenticatedClient } from './authenticated-client.ts';
import { loadTokens, saveTokens } from './token-storage.ts';

const ACCOUNT_KEY = 'account';

/** Stored in SQLite rather than the keychain, whose items survive an uninstall on iOS. */
interface Account {
  serverUrl: string;
  ownerId: string;
  /** New at each sign-in. A phone restored from a backup has no tokens, so it signs in and gets its own. */
  deviceId: string;
}

export interface Session {
  store: RecordStore;
  syncEngine: SyncEngine;
  httpClient: AuthenticatedClient;
}

export type SessionState =
  { status: 'signed_in'; session: Session } | { status: 'signed_out'; reason: 'session_expired' | null };

function getDatabaseFileName({ serverUrl, ownerId }: Account): string {
  return `account-${computeSha256(`${serverUrl} ${ownerId}`).slice(0, 24)}.db`;
}

/** Signs in and out, and owns the open account's store and sync engine. */
export class SessionManager {
  readonly state$ = new BehaviorSubject<SessionState>({ status: 'signed_out', reason: null });

  private readonly services: ClientServices;
  private readonly deviceDatabase: SqliteConnection;
  private readonly transitionMutex = new Mutex();

  constructor(services: ClientServices, deviceDatabase: SqliteConnection) {
    this.services = services;
    this.deviceDatabase = deviceDatabase;
  }

  /** Reopens the account that was signed in, without the network. */
  async restoreSession(): Promise<void> {
    const account = await getLocalValue<Account>(this.deviceDatabase, ACCOUNT_KEY);
    if (!account) return;

    // An unavailable keychain does not mean signed out. Sync reads it again later.
    const isKeychainEmpty = await this.services.keychain.getSecret().then(
      (secret) => secret === null,
      () => false,
    );
    if (isKeychainEmpty) await this.removeAccount('session_expired');
    else await this.openSession(account);
  }

  requestCode(email: string): Promise<Challenge> {
    return this.createAuthApi(this.services.serverUrl).requestCode(email);
  }

  async verifyCode(challengeId: string, code: string): Promise<void> {
    const { serverUrl, deviceName, keychain, getRandomBytes } = this.services;
    const tokens = await this.createAuthApi(serverUrl).verifyCode({ challengeId, code, deviceName });
    const { sub: ownerId } = jwtDecode<{ sub: string }>(tokens.accessToken);
    const account: Account = { serverUrl, ownerId, deviceId: bytesToHex(getRandomBytes(8)) };

    await this.transitionMutex.runExclusive(async () => {
      if (this.state$.value.status !== 'signed_out') throw new Error('verifyCode requires the signed_out state');
      // A sign-in that failed halfway may have left its account, which must never pair with these tokens.
      await removeLocalValue(this.deviceDatabase, ACCOUNT_KEY);
      await saveTokens(keychain, tokens);
      await setLocalValue(this.deviceDatabase, ACCOUNT_KEY, account);
      await this.openSession(account);
    });
  }

  /** Works offline. The account's data stays on the device unless `eraseData` is set. */
  signOut({ eraseData }: { eraseData: boolean }): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const account = await getLocalValue<Account>(this.deviceDatabase, ACCOUNT_KEY);
      if (!account) return;

      const tokens = await loadTokens(this.services.keychain).catch(() => null);
      await this.removeAccount(null);
      if (eraseData) await this.services.sqlite.deleteDatabase(getDatabaseFileName(account));
      // Not awaited, and allowed to fail: the tokens have left this device either way.
      if (tokens)
        this.createAuthApi(account.serverUrl)
          .signOut(tokens.refreshToken)
          .catch(() => {});
    });
  }

  close(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      await this.closeSession({ status: 'signed_out', reason: null });
      await this.deviceDatabase.close();
    });
  }

  private createAuthApi(serverUrl: string): AuthApi {
    return this.services.createAuthApi(createHttpClient(this.services.fetch, serverUrl));
  }

  private async openSession(account: Account): Promise<void> {
    const store = await openRecordStore(this.services, { ...account, fileName: getDatabaseFileName(account) });
    const httpClient = new AuthenticatedClient({
      httpClient: createHttpClient(this.services.fetch, account.serverUrl),
      authApi: this.createAuthApi(account.serverUrl),
      keychain: this.services.keychain,
      onRefreshRefused: () => this.expireSession(),
    });
    const syncEngine = await startSyncEngine(store, httpClient, this.services);
    this.state$.next({ status: 'signed_in', session: { store, syncEngine, httpClient } });
  }

  private expireSession(): void {
    // After a storage error the session stays open, and its next refused refresh tries again.
    this.transitionMutex.runExclusive(() => this.removeAccount('session_expired')).catch(() => {});
  }

  private async removeAccount(reason: 'session_expired' | null): Promise<void> {
    await removeLocalValue(this.deviceDatabase, ACCOUNT_KEY);
    await this.closeSession({ status: 'signed_out', reason });
    await this.services.keychain.removeSecret();
  }

  private async closeSession(nextState: SessionState): Promise<void> {
    const state = this.state$.value;
    // Published first, so that screens stop using the store before it closes.
    this.state$.next(nextState);
    if (state.status !== 'signed_in') return;

    state.session.httpClient.close();
    await state.session.syncEngine.close();
    await state.session.store.close();
  }
}

export async function openSessionManager(services: ClientServices): Promise<SessionManager> {
  const deviceDatabase = await openSqliteConnection(services.sqlite, 'device.db', [LOCAL_VALUES_TABLE]);
  const sessionManager = new SessionManager(services, deviceDatabase);
  await sessionManager.restoreSession();
  return sessionManager;
}
