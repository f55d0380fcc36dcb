import { bytesToHex } from '@noble/hashes/utils.js';
import { BehaviorSubject } from 'rxjs';

import type { CaptureQueue } from '../capture/capture-queue.ts';
import type { ClientServices } from '../client-services.ts';
import type { StoreIdentity } from '../store/open-record-store.ts';
import type { RecordCounts } from '../store/record-commands.ts';
import type { SessionEndReason } from './authenticated-client.ts';
import type { Account, DeviceMode, DeviceStateStore } from './device-state.ts';
import { type AccountSession, type LocalSession, openAccountSession, openLocalSession } from './session.ts';
import {
  countWrittenRecords,
  eraseStoredData,
  eraseTemporaryData,
  getAccountIdentity,
  getLocalIdentity,
  moveStoredData,
} from './stored-data.ts';

export type SessionState =
  | { status: 'signed_out'; reason: SessionEndReason | null }
  | { status: 'without_account'; session: LocalSession }
  | { status: 'migration_offered'; recordCounts: RecordCounts; hasFailed: boolean }
  | { status: 'migrating'; fraction: number }
  | { status: 'signed_in'; session: AccountSession };

export interface SessionServices extends ClientServices {
  /** Emptied when the user erases the device's data. */
  captureQueue?: CaptureQueue;
}

type SessionEndListener = (account: Account, reason: SessionEndReason) => void;

export function createDeviceId({ getRandomBytes }: ClientServices): string {
  return bytesToHex(getRandomBytes(8));
}

/**
 * Turns the stored mode into the session state, opening and closing stores as needed. A mode is stored before its work
 * starts, so a restart resumes that work. The caller runs one method at a time.
 */
export class SessionLifecycle {
  readonly state$ = new BehaviorSubject<SessionState>({ status: 'signed_out', reason: null });

  private readonly services: SessionServices;
  private readonly device: DeviceStateStore;
  private readonly onSessionEnded: SessionEndListener;

  constructor(services: SessionServices, device: DeviceStateStore, onSessionEnded: SessionEndListener) {
    this.services = services;
    this.device = device;
    this.onSessionEnded = onSessionEnded;
  }

  async enterMode(mode: DeviceMode): Promise<void> {
    await this.device.saveState({ mode });
    await this.resumeMode();
  }

  async resumeMode(): Promise<void> {
    const { mode } = this.device.getState();
    switch (mode.name) {
      case 'erasing':
        return this.eraseData(mode.identity).finally(() => this.enterMode({ name: 'signed_out' }));
      case 'signed_out':
        return this.publishState({ status: 'signed_out', reason: null });
      case 'account_deleted':
        return this.publishState({ status: 'signed_out', reason: 'account_deleted' });
      case 'without_account': {
        const session = await openLocalSession(this.services, await this.reserveLocalIdentity());
        return this.publishState({ status: 'without_account', session });
      }
      case 'migration_offered':
        return this.offerMigration(mode.account);
      case 'migrating':
        return this.migrateIntoAccount(mode.account);
      case 'signed_in': {
        const session = await openAccountSession(this.services, mode.account, (reason) =>
          this.onSessionEnded(mode.account, reason),
        );
        return this.publishState({ status: 'signed_in', session });
      }
    }
  }

  async publishState(state: SessionState): Promise<void> {
    const previousState = this.state$.value;
    // Published first, so that screens stop using the store before it closes.
    this.state$.next(state);
    if ('session' in previousState) await previousState.session.close();
  }

  /** Turns this device's copy of a deleted account into data without an account. Does nothing in any other mode. */
  async keepDeletedAccountData(): Promise<void> {
    const { name, account } = this.device.getState().mode;
    if (name !== 'account_deleted') return;
    try {
      await this.moveData(getAccountIdentity(account), await this.reserveLocalIdentity());
    } catch (error) {
      await this.resumeMode();
      throw error;
    }
  }

  private async reserveLocalIdentity(): Promise<StoreIdentity> {
    const storedId = this.device.getState().localDeviceId;
    const localDeviceId = storedId ?? createDeviceId(this.services);
    if (storedId === null) await this.device.saveState({ localDeviceId });
    return getLocalIdentity(localDeviceId);
  }

  private async eraseData(identity: StoreIdentity): Promise<void> {
    await eraseStoredData(this.services, identity);
    await eraseTemporaryData(this.services.fileStore, this.services.captureQueue);
  }

  private async moveData(source: StoreIdentity, target: StoreIdentity): Promise<void> {
    await this.publishState({ status: 'migrating', fraction: 0 });
    const options = { onProgress: (fraction: number) => this.state$.next({ status: 'migrating', fraction }) };
    await moveStoredData(this.services, { source, target }, options);
  }

  private async offerMigration(account: Account): Promise<void> {
    const recordCounts = await countWrittenRecords(this.services, await this.reserveLocalIdentity());
    if (recordCounts) await this.publishState({ status: 'migration_offered', recordCounts, hasFailed: false });
    // There is nothing to ask about.
    else await this.enterMode({ name: 'migrating', account });
  }

  private async migrateIntoAccount(account: Account): Promise<void> {
    try {
      await this.moveData(await this.reserveLocalIdentity(), getAccountIdentity(account));
      await this.device.saveState({ mode: { name: 'signed_in', account }, localDeviceId: null });
      await this.resumeMode();
    } catch {
      // On a full disk, for example. The user can try again, or go on to the account.
      await this.publishState({ status: 'migration_offered', recordCounts: {}, hasFailed: true });
    }
  }
}
