import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { addTextAttachment, deleteRecord, purgeRecords, restoreRecords, saveDraft, updateIssue } from '@tracker/client';
import { createFileSqliteDriver, insertIssue, insertRecord } from '@tracker/client/test';
import { createEmail, dumpDatabase, startTestServer } from '@tracker/server/test';

import { disconnectDevices, interceptOnce, signInDevice, signInTwoDevices, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tracker-purge-'));
after(() => server.close());
after(() => rmSync(temporaryDirectory, { recursive: true }));

async function signInDeviceOnDisk(email) {
  const directory = mkdtempSync(join(temporaryDirectory, 'device-'));
  const device = await signInDevice(server, email, { sqlite: createFileSqliteDriver(directory) });

  async function findFilesWithText(text) {
    // Waits for the statements that are queued.
    await device.store.countRecords('projects');
    return readdirSync(directory).filter((fileName) => readFileSync(join(directory, fileName)).includes(text));
  }
  return Object.assign(device, { findFilesWithText });
}

/** Both devices hold `text` in an issue, its earlier version, a note, a text conflict and two drafts. */
async function createDeletedProject(text) {
  const email = createEmail();
  const devices = [await signInDeviceOnDisk(email), await signInDeviceOnDisk(email)];
  const issue = await insertIssue(devices[0].store, { title: text, description: text.repeat(2000), importKey: text });
  await insertRecord(devices[0].store, 'issue_notes', { issueId: issue.id, body: text });
  await syncDevices(...devices);
  await disconnectDevices(...devices);
  for (const { store } of devices) {
    await updateIssue(store, issue.id, { description: `${text} ${store.deviceId}` });
    await saveDraft(store, issue, { description: text });
    await saveDraft(store, { kind: 'note', parentId: issue.id }, { body: text });
  }
  await deleteRecord(devices[0].store, 'projects', issue.projectId);
  await syncDevices(...devices, devices[0]);
  return { devices, projectId: issue.projectId };
}

test('an offline purge leaves no text in the database files', async () => {
  const {
    devices: [device],
    projectId,
  } = await createDeletedProject('first-secret');
  await disconnectDevices(device);
  assert.notDeepEqual(await device.findFilesWithText('first-secret'), []);

  await purgeRecords(device.store, [projectId]);

  assert.deepEqual(await device.findFilesWithText('first-secret'), []);
});

test('a synced purge leaves no text anywhere', async () => {
  const { devices, projectId } = await createDeletedProject('second-secret');

  await purgeRecords(devices[0].store, [projectId]);
  await syncDevices(...devices);

  for (const device of devices) assert.deepEqual(await device.findFilesWithText('second-secret'), []);
  assert.doesNotMatch(JSON.stringify(await dumpDatabase(server.database)), /second-secret/);
});

for (const [name, writeText] of Object.entries({
  'a rejected edit': (store, issueId, description) => updateIssue(store, issueId, { description }),
  'a rejected new child': (store, issueId, body) => insertRecord(store, 'issue_notes', { issueId, body }),
})) {
  test(`a purge on another device erases the text of ${name}`, async () => {
    const email = createEmail();
    const [deviceA, deviceB] = [await signInDeviceOnDisk(email), await signInDevice(server, email)];
    const issue = await insertIssue(deviceB.store);
    await syncDevices(deviceB, deviceA);
    await disconnectDevices(deviceA);
    await writeText(deviceA.store, issue.id, 'rejected-secret');
    interceptOnce(deviceA, '/push', async () => new Response('', { status: 413 }));
    await syncDevices(deviceA);
    assert.equal((await deviceA.getStatus()).rejectedCount, 1);
    await deleteRecord(deviceB.store, 'issues', issue.id);

    await purgeRecords(deviceB.store, [issue.id]);
    await syncDevices(deviceB, deviceA);

    assert.deepEqual(await deviceA.findFilesWithText('rejected-secret'), []);
  });
}

test('a restore includes an issue that another device added offline, with its file', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const { id: projectId } = await insertRecord(deviceA.store, 'projects');
  await syncDevices(deviceA, deviceB);
  await disconnectDevices(deviceB);
  const { id: issueId } = await insertIssue(deviceB.store, { projectId });
  await addTextAttachment(deviceB.store, deviceB.services.fileStore, issueId, { fileName: 'a.log', text: 'a' });
  const issue = await deviceB.store.getRecord('issues', issueId);
  await deleteRecord(deviceA.store, 'projects', projectId);
  await syncDevices(deviceA, deviceB);

  await restoreRecords(deviceA.store, [projectId]);
  await syncDevices(deviceA, deviceB);

  for (const { store } of [deviceA, deviceB]) assert.deepEqual(await store.findRecords('issues'), [issue]);
  assert.equal(deviceB.services.fileStore.getUris().length, 1);
});
