import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { deleteRecord, updateIssue, updateJournalEntry } from '@tracker/client';
import { insertIssue, insertRecord } from '@tracker/client/test';
import { SEED_KIND_IDS } from '@tracker/domain';
import { createEmail, startTestServer } from '@tracker/server/test';

import {
  disconnectDevices,
  dropNextResponse,
  signInDevice,
  signInTwoDevices,
  syncDevices,
} from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

const HOUR_MS = 3_600_000;

test('a fresh install does not bring back the name of a renamed kind', async () => {
  const email = createEmail();
  const deviceA = await signInDevice(server, email);
  await deviceA.store.runTransaction(async (transaction) => {
    transaction.updateRecord(await transaction.getRecord('issue_kinds', SEED_KIND_IDS.bug), { name: 'Defect' });
  });
  await syncDevices(deviceA);
  const deviceB = await signInDevice(server, email);

  await syncDevices(deviceB, deviceA);

  for (const { store } of [deviceA, deviceB]) {
    const kinds = await store.findRecords('issue_kinds');
    assert.deepEqual(kinds.map((kind) => kind.name).sort(), ['Defect', 'Feature request', 'Task']);
  }
});

test("a record written offline before another device's checkpoint still reaches that device", async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  await disconnectDevices(deviceA);
  deviceA.services.clock.offsetMs = -2 * HOUR_MS;
  const entry = await insertRecord(deviceA.store, 'journal_entries');
  await insertRecord(deviceB.store, 'journal_entries');
  await syncDevices(deviceB);
  server.clock.offsetMs += HOUR_MS;

  await syncDevices(deviceA, deviceB);

  assert.deepEqual(await deviceB.store.findRecord('journal_entries', entry.id), entry);
});

test('an edit wins over an earlier one from a clock that is four years fast', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  await disconnectDevices(deviceA);
  deviceA.services.clock.offsetMs = 4 * 365 * 24 * HOUR_MS;
  const issue = await insertIssue(deviceA.store);
  await updateIssue(deviceA.store, issue.id, { title: 'From A' });
  await syncDevices(deviceA, deviceB);

  await updateIssue(deviceB.store, issue.id, { title: 'From B' });
  await syncDevices(deviceB, deviceA);

  for (const { store } of [deviceA, deviceB]) assert.equal((await store.getRecord('issues', issue.id)).title, 'From B');
});

test('250 records that share one updatedAt all arrive', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  await deviceA.store.runTransaction((transaction) => {
    for (let index = 0; index < 250; index++)
      transaction.insertRecord('projects', { name: 'Tidepool', updatedAt: transaction.timestamp });
  });

  await syncDevices(deviceA, deviceB);

  assert.equal(await deviceB.store.countRecords('projects'), 250);
});

test('a journal entry edited while its project is deleted elsewhere survives unlinked', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const project = await insertRecord(deviceA.store, 'projects');
  const entry = await insertRecord(deviceA.store, 'journal_entries', { projectId: project.id });
  await syncDevices(deviceA, deviceB);
  await disconnectDevices(deviceB);
  await deleteRecord(deviceA.store, 'projects', project.id);
  await updateJournalEntry(deviceB.store, entry.id, { body: 'What I learned' });

  await syncDevices(deviceA, deviceB, deviceA);

  for (const { store } of [deviceA, deviceB]) {
    assert.partialDeepStrictEqual(await store.findRecord('journal_entries', entry.id), {
      body: 'What I learned',
      projectId: null,
    });
  }
});

test('a refresh that is retried an hour after its response was lost keeps the user signed in', async () => {
  const device = await signInDevice(server, createEmail());
  server.clock.offsetMs += HOUR_MS;
  dropNextResponse(device, '/auth/refresh');
  await syncDevices(device);
  assert.equal((await device.getStatus()).failure, 'offline');

  server.clock.offsetMs += HOUR_MS;
  await syncDevices(device);

  assert.equal((await device.getStatus()).failure, null);
});

async function switchAccountWithPendingProject(nextEmail) {
  const device = await signInDevice(server, createEmail());
  await disconnectDevices(device);
  await insertRecord(device.store, 'projects');
  await device.sessionManager.signOut({ eraseData: false });
  device.network.isOnline = true;
  await device.signIn(nextEmail);
  await syncDevices(device);
  return device;
}

test('a second account on a device sees nothing of the first', async () => {
  const device = await switchAccountWithPendingProject(createEmail());

  assert.equal(await device.store.countRecords('projects'), 0);
});

test('a second account on a device uploads nothing of the first', async () => {
  const email = createEmail();

  await switchAccountWithPendingProject(email);

  assert.deepEqual(await (await server.signIn(email)).pullDocuments('projects'), []);
});

for (const status of [200, 401]) {
  test(`a captive portal that answers ${status} with HTML leaves the changes pending`, async () => {
    const device = await signInDevice(server, createEmail());
    await syncDevices(device);
    device.network.fetch = async () => new Response('<html>Hotel Wi-Fi</html>', { status });
    await insertRecord(device.store, 'projects');

    await syncDevices(device);

    assert.partialDeepStrictEqual(await device.getStatus(), { failure: 'offline', pendingCount: 1 });
  });
}
