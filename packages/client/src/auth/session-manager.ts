import type { Challenge } from '@tracker/domain';
import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';
import { type BehaviorSubject, filter, firstValueFrom, race, type Subscription } from 'rxjs';

import { removeRestoreDirectory } from '../backup/restore-directory.ts';
import { removeExpiredExports } from '../export/export-file.ts';
import { createHttpClient, sendDeleteRequest } from '../http/http-client.ts';
import type { AuthApi } from './auth-api.ts';
import type { SessionEndReason } from './authenticated-client.ts';
import { type Account, type DeviceState, type DeviceStateStore, openDeviceStateStore } from './device-state.ts';
import { normalizeServerUrl, verifyServer } from './server-address.ts';
import { createDeviceId, SessionLifecycle, type SessionServices, type SessionState } from './session-lifecycle.ts';
import { getAccountIdentity, getLocalIdentity } from './stored-data.ts';
import { loadTokens, saveTokens } from './token-storage.ts';

/** Signs in and out, with or without an account. Runs one change of the session state at a time. */
export class SessionManager {
  readonly state$: BehaviorSubject<SessionState>;

  private readonly services: SessionServices;
  private readonly device: DeviceStateStore;
  private readonly lifecycle: SessionLifecycle;
  private readonly transitionMutex = new Mutex();
  private readonly exportExpiry: Subscription;

  constructor(services: SessionServices, device: DeviceStateStore) {
    this.services = services;
    this.device = device;
    this.lifecycle = new SessionLifecycle(services, device, (account, reason) => this.endSession(account, reason));
    this.state$ = this.lifecycle.state$;
    // Here rather than in a session, because an export outlives its account. A failure leaves it for the next run.
    this.exportExpiry = services.isForeground$.subscribe(
      () => void removeExpiredExports(services.fileStore).catch(() => {}),
    );
  }

  /** Reopens what was open before, without the network. */
  restoreSession(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const { name, account } = this.device.getState().mode;
      const needsTokens = account && name !== 'account_deleted';
      if (needsTokens && (await this.isKeychainEmpty())) await this.leaveSession('session_expired');
      else await this.lifecycle.resumeMode();
    });
  }

  /** The server of the account, or of the next sign-in. */
  getServerUrl(): string {
    const { mode, customServerUrl } = this.device.getState();
    if (mode.account && mode.name !== 'account_deleted') return mode.account.serverUrl;
    return customServerUrl ?? normalizeServerUrl(this.services.serverUrl);
  }

  /** Sets the server of the next sign-in; null selects the default. Rejects with a `ServerAddressError`. */
  async setServerAddress(address: string | null): Promise<void> {
    const customServerUrl = address === null ? null : normalizeServerUrl(address);
    if (customServerUrl) await verifyServer(this.services, customServerUrl);
    await this.runSignedOut(() => this.device.saveState({ customServerUrl }));
  }

  /** Whether this device holds data without an account. */
  hasLocalData(): boolean {
    return this.device.getState().localDeviceId !== null;
  }

  requestCode(email: string): Promise<Challenge> {
    return this.createAuthApi(this.getServerUrl()).requestCode(email);
  }

  async verifyCode(challengeId: string, code: string): Promise<void> {
    const { deviceName, keychain } = this.services;
    const serverUrl = this.getServerUrl();
    const tokens = await this.createAuthApi(serverUrl).verifyCode({ challengeId, code, deviceName });
    const { sub: ownerId } = jwtDecode<{ sub: string }>(tokens.accessToken);
    const account: Account = { serverUrl, ownerId, deviceId: createDeviceId(this.services) };

    await this.runSignedOut(async () => {
      await this.lifecycle.keepDeletedAccountData();
      // A sign-in that failed halfway may have left its account, which must never pair with these tokens.
      await this.lifecycle.enterMode({ name: 'signed_out' });
      await saveTokens(keychain, tokens);
      await this.lifecycle.enterMode({ name: this.hasLocalData() ? 'migration_offered' : 'signed_in', account });
    });
  }

  /** Opens the data without an account. After `account_deleted`, it first adds that account's copy to it. */
  continueWithoutAccount(): Promise<void> {
    return this.runSignedOut(async () => {
      await this.lifecycle.keepDeletedAccountData();
      await this.lifecycle.enterMode({ name: 'without_account' });
    });
  }

  /** Moves the data without an account into the account, at sign-in or at any later time. */
  acceptMigration(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const { account } = this.device.getState().mode;
      const isSignedOut = this.state$.value.status === 'signed_out';
      if (account && !isSignedOut && this.hasLocalData())
        await this.lifecycle.enterMode({ name: 'migrating', account });
    });
  }

  /** Opens the account. The data without an account stays on the device. */
  declineMigration(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const { account } = this.device.getState().mode;
      const isOffered = this.state$.value.status === 'migration_offered';
      if (account && isOffered) await this.lifecycle.enterMode({ name: 'signed_in', account });
    });
  }

  /**
   * Leaves an account, a deleted account's copy or the data without an account. Works offline. That data stays on the
   * device unless `eraseData` is set.
   */
  signOut({ eraseData }: { eraseData: boolean }): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const { account } = this.device.getState().mode;
      const tokens = await loadTokens(this.services.keychain).catch(() => null);
      await (eraseData ? this.leaveAndErase() : this.leaveSession(null));
      if (!account || !tokens) return;

      const authApi = this.createAuthApi(account.serverUrl);
      // Not awaited, and allowed to fail: the tokens have left this device either way.
      authApi.signOut(tokens.refreshToken).catch(() => {});
    });
  }

  /** Deletes the account on the server, then its data on this device. Changes nothing when the request fails. */
  deleteAccount(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const state = this.state$.value;
      if (state.status !== 'signed_in') throw new Error('deleteAccount requires the signed_in state');

      await sendDeleteRequest(state.session.httpClient, '/account');
      await this.leaveAndErase();
    });
  }

  close(): Promise<void> {
    this.exportExpiry.unsubscribe();
    return this.transitionMutex.runExclusive(async () => {
      await this.lifecycle.publishState({ status: 'signed_out', reason: null });
      await this.device.close();
    });
  }

  private createAuthApi(serverUrl: string): AuthApi {
    return this.services.createAuthApi(createHttpClient(this.services.fetch, serverUrl));
  }

  /** An unavailable keychain does not mean signed out. Sync reads it again later. */
  private isKeychainEmpty(): Promise<boolean> {
    return this.services.keychain.getSecret().then(
      (secret) => secret === null,
      () => false,
    );
  }

  private runSignedOut(runTransition: () => Promise<void>): Promise<void> {
    return this.transitionMutex.runExclusive(() => {
      const { status } = this.state$.value;
      if (status !== 'signed_out') throw new Error(`expected the status signed_out, received ${status}`);
      return runTransition();
    });
  }

  private endSession(account: Account, reason: SessionEndReason): void {
    const transition = this.transitionMutex.runExclusive(async () => {
      // The user may have left the account while the refused request was running.
      if (this.device.getState().mode.account !== account) return;
      if (reason === 'account_deleted') await this.leaveSession(reason, { mode: { name: reason, account } });
      else await this.leaveSession(reason);
    });
    // After a storage error the session stays open, and its next refused request tries again.
    transition.catch(() => {});
  }

  private async leaveAndErase(): Promise<void> {
    const { mode, localDeviceId } = this.device.getState();
    if (mode.account) {
      await this.leaveSession(null, { mode: { name: 'erasing', identity: getAccountIdentity(mode.account) } });
    } else if (mode.name === 'without_account' && localDeviceId) {
      const identity = getLocalIdentity(localDeviceId);
      await this.leaveSession(null, { mode: { name: 'erasing', identity }, localDeviceId: null });
    }
    await this.lifecycle.resumeMode();
  }

  private async leaveSession(
    reason: SessionEndReason | null,
    changes: Partial<DeviceState> = { mode: { name: 'signed_out' } },
  ): Promise<void> {
    await this.device.saveState(changes);
    await this.lifecycle.publishState({ status: 'signed_out', reason });
    await this.services.keychain.removeSecret();
  }
}

/** Resolves once the state is known. A migration that a kill interrupted goes on from there, and reports its progress. */
export async function openSessionManager(services: SessionServices): Promise<SessionManager> {
  // Not awaited, because it may hold thousands of files. A failure leaves it for the next start.
  void removeRestoreDirectory(services.fileStore).catch(() => {});

  const sessionManager = new SessionManager(services, await openDeviceStateStore(services.sqlite));
  const migrationStart$ = sessionManager.state$.pipe(filter(({ status }) => status === 'migrating'));
  await firstValueFrom(race(migrationStart$, sessionManager.restoreSession()));
  return sessionManager;
}
