import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { countUnsyncedRecords, createProject, deleteRecord, updateIssue } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';
import { createEmail, startTestServer } from '@tracker/server/test';

import { signInDevice, signInTwoDevices, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

test('a record created on one device arrives unchanged on another', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const issue = await insertIssue(deviceA.store);

  await syncDevices(deviceA, deviceB);

  assert.deepEqual(await deviceB.store.findRecord('issues', issue.id), issue);
});

test('a sync leaves no pending record', async () => {
  const device = await signInDevice(server, createEmail());
  await insertIssue(device.store);

  await syncDevices(device);

  assert.deepEqual(await countUnsyncedRecords(device.store), { pendingCount: 0, rejectedCount: 0 });
});

test('a sync transfers more records than one batch holds', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  await deviceA.store.runTransaction((transaction) => {
    for (let index = 0; index < 2100; index++) transaction.insertRecord('projects', { name: `Project ${index}` });
  });

  await syncDevices(deviceA, deviceB);

  assert.equal(await deviceB.store.countRecords('projects'), 2100);
});

test('offline edits of different fields both survive', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const issue = await insertIssue(deviceA.store);
  await syncDevices(deviceA, deviceB);
  deviceB.network.isOnline = false;
  await updateIssue(deviceA.store, issue.id, { description: 'Steps to reproduce' });
  await updateIssue(deviceB.store, issue.id, { priority: 'high' });

  await syncDevices(deviceA, deviceB, deviceA);

  for (const { store } of [deviceA, deviceB]) {
    assert.partialDeepStrictEqual(await store.findRecord('issues', issue.id), {
      description: 'Steps to reproduce',
      priority: 'high',
    });
  }
});

test('deleting a project also deletes an issue that another device added offline', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const project = await createProject(deviceA.store, { name: 'Tidepool' });
  await syncDevices(deviceA, deviceB);
  deviceB.network.isOnline = false;
  await insertIssue(deviceB.store, { projectId: project.id });
  await deleteRecord(deviceA.store, 'projects', project.id);

  await syncDevices(deviceA, deviceB, deviceA);

  for (const { store } of [deviceA, deviceB]) assert.equal(await store.countRecords('issues'), 0);
});

test('sync continues after the access token expires', async (context) => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  server.clock.offsetMs = 16 * 60_000;
  context.after(() => (server.clock.offsetMs = 0));
  await createProject(deviceA.store, { name: 'Tidepool' });

  await syncDevices(deviceA, deviceB);

  assert.equal(await deviceB.store.countRecords('projects'), 1);
});

test("an edit after a sync is timestamped by the server's clock", async () => {
  const device = await signInDevice(server, createEmail(), { clock: { getTime: () => Date.now() + 3_600_000 } });
  await syncDevices(device);

  const project = await createProject(device.store, { name: 'Tidepool' });

  assert.ok(Math.abs(Date.parse(project.updatedAt) - Date.now()) < 60_000, project.updatedAt);
});
