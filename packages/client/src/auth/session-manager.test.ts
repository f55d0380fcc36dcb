import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { filter, firstValueFrom } from 'rxjs';

import {
  createPickedFile,
  createTestClientServices,
  FakeServer,
  insertIssue,
  insertRecord,
  signIn,
  startWithoutAccount,
} from '../../test/index.ts';
import { createTestSessionManager } from '../../test/test-store.ts';
import { addTextAttachment, createBackup, openSessionManager, restoreBackup } from '../index.ts';

async function createSignedInServices() {
  const services = createTestClientServices();
  const sessionManager = await openSessionManager(services);
  await signIn(sessionManager);
  await sessionManager.close();
  return services;
}

test('a restart restores the session', async () => {
  const sessionManager = await createTestSessionManager(await createSignedInServices());

  assert.equal(sessionManager.state$.value.status, 'signed_in');
});

test('an unavailable keychain does not sign the user out', async () => {
  const services = await createSignedInServices();
  services.keychain.getSecret = () => Promise.reject(new Error('keychain is locked'));

  const sessionManager = await createTestSessionManager(services);

  assert.equal(sessionManager.state$.value.status, 'signed_in');
});

test('a phone restored from a backup without its tokens starts signed out', async () => {
  const services = await createSignedInServices();
  await services.keychain.removeSecret();

  const sessionManager = await createTestSessionManager(services);

  assert.equal(sessionManager.state$.value.status, 'signed_out');
});

test('tokens that survived an uninstall do not sign the user in', async () => {
  const { keychain } = await createSignedInServices();

  const sessionManager = await createTestSessionManager({ ...createTestClientServices(), keychain });

  assert.equal(sessionManager.state$.value.status, 'signed_out');
});

for (const { eraseData, expectedCount } of [
  { eraseData: false, expectedCount: 1 },
  { eraseData: true, expectedCount: 0 },
]) {
  test(`an offline signOut with eraseData ${eraseData} leaves ${expectedCount} unsynced projects`, async () => {
    const server = new FakeServer();
    const sessionManager = await createTestSessionManager(createTestClientServices(server));
    const { store } = await signIn(sessionManager);
    server.setReachable(false);
    await insertRecord(store, 'projects');

    await sessionManager.signOut({ eraseData });

    server.setReachable(true);
    assert.equal(await (await signIn(sessionManager)).store.countRecords('projects'), expectedCount);
  });
}

test('a refused refresh signs the user out', async () => {
  const server = new FakeServer();
  const sessionManager = await createTestSessionManager(createTestClientServices(server));
  const { syncEngine } = await signIn(sessionManager);
  server.authApi.revokeSessions();

  await syncEngine.syncNow();

  const state = await firstValueFrom(sessionManager.state$.pipe(filter(({ status }) => status === 'signed_out')));
  assert.equal(state.reason, 'session_expired');
});

for (const [name, openStore] of Object.entries({
  'an account': async (sessionManager) => (await signIn(sessionManager)).store,
  'the data without an account': startWithoutAccount,
})) {
  test(`signOut with eraseData removes the files of ${name}`, async () => {
    const services = createTestClientServices();
    const sessionManager = await createTestSessionManager(services);
    const store = await openStore(sessionManager);
    await addTextAttachment(store, services.fileStore, (await insertIssue(store)).id, { fileName: 'a.log', text: 'a' });

    await sessionManager.signOut({ eraseData: true });

    assert.deepEqual(services.fileStore.getUris(), []);
  });

  test(`erasing ${name} removes a picked file from the cache`, async () => {
    const services = createTestClientServices();
    const { fileStore } = services;
    const sessionManager = await createTestSessionManager(services);
    await openStore(sessionManager);
    createPickedFile(fileStore);

    await sessionManager.signOut({ eraseData: true });

    assert.deepEqual(fileStore.getUris(fileStore.cacheDirectoryUri), []);
  });
}

/** Backs an account up, then deletes it. */
async function deleteBackedUpAccount() {
  const services = createTestClientServices();
  const sessionManager = await createTestSessionManager(services);
  const backupUri = await createBackup((await signIn(sessionManager)).store, services.fileStore);
  await sessionManager.deleteAccount();
  return { ...services, backupUri };
}

test('deleting the account keeps the backup that was just shared', async () => {
  const { fileStore, backupUri } = await deleteBackedUpAccount();

  assert.deepEqual(fileStore.getUris(fileStore.cacheDirectoryUri), [backupUri]);
});

for (const [name, offsetHours] of [
  ['a day later', 25],
  ['after the clock was set back', -25],
]) {
  test(`returning to the app ${name} removes a deleted account's backup`, async (context) => {
    const { fileStore, isForeground$ } = await deleteBackedUpAccount();
    context.mock.timers.enable({ apis: ['Date'], now: Date.now() + offsetHours * 3_600_000 });

    isForeground$.next(true);
    await setImmediate();

    assert.deepEqual(fileStore.getUris(fileStore.cacheDirectoryUri), []);
  });
}

test('a restart removes what an interrupted restore had extracted', async (context) => {
  const services = createTestClientServices();
  const { fileStore } = services;
  const previousManager = await openSessionManager(services);
  const store = await startWithoutAccount(previousManager);
  const backupUri = await createBackup(store, fileStore);
  // A killed process never runs the restore's own cleanup.
  context.mock.method(fileStore, 'removePath', async () => {}, { times: 1 });
  await restoreBackup(store, fileStore, backupUri);
  await previousManager.close();

  await createTestSessionManager(services);

  assert.deepEqual(fileStore.getUris(fileStore.cacheDirectoryUri), [backupUri]);
});

test('a restart reopens the data without an account', async () => {
  const services = createTestClientServices();
  const previousManager = await openSessionManager(services);
  await insertRecord(await startWithoutAccount(previousManager), 'projects');
  await previousManager.close();

  const sessionManager = await createTestSessionManager(services);

  assert.equal(await sessionManager.state$.value.session.store.countRecords('projects'), 1);
});

test('signing in asks about no migration when nothing was written without an account', async () => {
  const sessionManager = await createTestSessionManager(createTestClientServices());
  await startWithoutAccount(sessionManager);
  await sessionManager.signOut({ eraseData: false });

  await signIn(sessionManager);

  assert.equal(sessionManager.hasLocalData(), false);
});
