import { randomBytes } from 'node:crypto';

import { BehaviorSubject, Subject } from 'rxjs';

import type { ClientServices, Keychain, SessionManager } from '../src/index.ts';
import { openRecordStore } from '../src/store/open-record-store.ts';
import { FakeServer, VALID_CODE } from './fake-server.ts';
import { MemoryFileStore } from './memory-file-store.ts';
import { createMemorySqliteDriver } from './node-sqlite-driver.ts';

function createMemoryKeychain(): Keychain {
  let storedSecret: string | null = null;
  return {
    getSecret: async () => storedSecret,
    setSecret: async (secret) => void (storedSecret = secret),
    removeSecret: async () => void (storedSecret = null),
  };
}

/** One device. It starts in the background, so that it does not poll. */
export function createTestClientServices(server = new FakeServer()) {
  const clock = { offsetMs: 0, getTime: (): number => Date.now() + clock.offsetMs };
  return {
    sqlite: createMemorySqliteDriver(),
    keychain: createMemoryKeychain(),
    fileStore: new MemoryFileStore(),
    clock,
    fetch: server.fetch,
    createAuthApi: () => server.authApi,
    getRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    isOnline$: new Subject<boolean>(),
    isForeground$: new BehaviorSubject(false),
    serverUrl: 'https://sync.example.com',
    deviceName: 'Test phone',
  } satisfies ClientServices;
}

/** Opens a store without sync. The caller closes it, because RxDB limits the open collections of a process. */
export function openTestStore(services: ClientServices = createTestClientServices(), deviceId = 'device-a') {
  return openRecordStore(services, { fileName: 'test.db', ownerId: 'owner', deviceId });
}

export function getSession(sessionManager: SessionManager) {
  const state = sessionManager.state$.value;
  if (state.status !== 'signed_in') throw new Error(`expected status signed_in, received ${state.status}`);
  return state.session;
}

/** Signs in against the auth fake. */
export async function signIn(sessionManager: SessionManager, email = 'developer@example.com') {
  const { challengeId } = await sessionManager.requestCode(email);
  await sessionManager.verifyCode(challengeId, VALID_CODE);
  return getSession(sessionManager);
}

/** Returns the store of the data without an account. */
export async function startWithoutAccount(sessionManager: SessionManager) {
  await sessionManager.continueWithoutAccount();
  const state = sessionManager.state$.value;
  if (state.status !== 'without_account') throw new Error(`expected status without_account, received ${state.status}`);
  return state.session.store;
}
