import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addTextAttachment, fetchAuthSessions, getStoredFileUris, revokeAuthSession } from '@tracker/client';
import { getSession, insertIssue, startWithoutAccount } from '@tracker/client/test';
import { createEmail, startTestServer } from '@tracker/server/test';

import { interceptOnce, signInDevice, signInTwoDevices, syncDevices } from '../support/devices.ts';
import { syncUntilSignedOut } from './session-end.ts';

const server = await startTestServer();
after(() => server.close());

/** Returns a device with an issue and a file, whose account another device has deleted. */
async function createOrphanedDevice(email = createEmail()) {
  const [deviceA, deviceB] = await signInTwoDevices(server, email);
  const issue = await insertIssue(deviceB.store);
  await addTextAttachment(deviceB.store, deviceB.services.fileStore, issue.id, { fileName: 'a.log', text: 'a' });
  await syncDevices(deviceB);
  deviceB.network.isOnline = false;
  await deviceA.sessionManager.deleteAccount();
  return deviceB;
}

for (const [tokenState, elapsedMs] of Object.entries({ valid: 0, expired: 3_600_000 })) {
  test(`a device whose access token is ${tokenState} learns of the account's deletion`, async () => {
    const device = await createOrphanedDevice();
    server.clock.offsetMs += elapsedMs;

    assert.equal((await syncUntilSignedOut(device)).reason, 'account_deleted');
  });
}

test("a deleted account's copy can be kept without an account, also after a restart", async () => {
  const device = await createOrphanedDevice();
  await syncUntilSignedOut(device);
  await device.restart();

  const store = await startWithoutAccount(device.sessionManager);

  assert.equal(await store.countRecords('issues'), 1);
  assert.equal((await getStoredFileUris(store, device.services.fileStore)).size, 1);
});

test("a deleted account's copy is offered to the next account", async () => {
  const email = createEmail();
  const device = await createOrphanedDevice(email);
  await syncUntilSignedOut(device);

  await device.signIn(email);

  assert.partialDeepStrictEqual(device.sessionManager.state$.value, {
    status: 'migration_offered',
    recordCounts: { issues: 1 },
  });
});

test("a captive portal's 200 does not count as a deleted account", async () => {
  const device = await signInDevice(server, createEmail());
  interceptOnce(device, '/account', async () => new Response('<html>'));

  await assert.rejects(device.sessionManager.deleteAccount());

  assert.equal(device.sessionManager.state$.value.status, 'signed_in');
});

test('a revoked device is signed out as expired', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const { httpClient } = getSession(deviceA.sessionManager);
  const [, otherSession] = await fetchAuthSessions(httpClient);

  await revokeAuthSession(httpClient, otherSession.id);

  assert.equal((await syncUntilSignedOut(deviceB)).reason, 'session_expired');
});

test("after a change of server, no request goes to the first one or holds that one's tokens", async (context) => {
  const ownServer = await startTestServer();
  context.after(() => ownServer.close());
  const email = createEmail();
  const device = await signInDevice(server, email, { isHttpAllowed: true });
  const firstTokens = Object.values(JSON.parse(await device.services.keychain.getSecret()));
  await device.sessionManager.signOut({ eraseData: false });
  const { mock } = context.mock.method(device.network, 'fetch');

  await device.sessionManager.setServerAddress(ownServer.url);
  const { challengeId } = await device.sessionManager.requestCode(email);
  await device.sessionManager.verifyCode(challengeId, ownServer.codesByEmail.get(email));
  await syncDevices(device);

  const requests = mock.calls.map((call) => call.arguments);
  assert.deepEqual(new Set(requests.map(([url]) => new URL(url).origin)), new Set([ownServer.url]));
  for (const token of firstTokens) assert.ok(!JSON.stringify(requests).includes(token));
});

test('a restart finishes an erasure that a kill interrupted', async () => {
  const device = await signInDevice(server, createEmail());
  const { fileStore } = device.services;
  await addTextAttachment(device.store, fileStore, (await insertIssue(device.store)).id, {
    fileName: 'a.log',
    text: 'a',
  });
  device.sessionManager.state$.subscribe(({ status }) => (device.sqlite.isKilled = status === 'signed_out'));
  await assert.rejects(device.sessionManager.deleteAccount());

  await device.restart();

  assert.deepEqual(fileStore.getUris(), []);
});
