import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  completeDraft,
  convertIssueFile,
  createBackup,
  createIssueNote,
  deleteRecord,
  importIssues,
  purgeRecords,
  readIssueFile,
  restoreBackup,
  saveDraft,
  undoLastImport,
  updateIssue,
} from '@tracker/client';
import { insertIssue } from '@tracker/client/test';
import { startTestServer } from '@tracker/server/test';

import { disconnectDevices, signInTwoDevices, syncDevices } from '../support/devices.ts';

const HOUR_MS = 3_600_000;

const server = await startTestServer();
after(() => server.close());

/** Both devices have the issue, and are offline. */
async function createSharedIssue() {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const issue = await insertIssue(deviceA.store, { description: 'Original', updatedAt: '2020-01-01T00:00:00.000Z' });
  await syncDevices(deviceA, deviceB);
  await disconnectDevices(deviceA, deviceB);
  return { deviceA, deviceB, issue };
}

function addNote(device, issue, clockOffsetMs = HOUR_MS) {
  device.services.clock.offsetMs += clockOffsetMs;
  return createIssueNote(device.store, issue.id, 'Found it');
}

async function assertIssueFields(devices, issue, expected) {
  for (const { store } of devices)
    assert.partialDeepStrictEqual(await store.findAnyRecordsByIds([issue.id]), [expected]);
}

test("a note advances the issue's updatedAt on the other device", async () => {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  const note = await addNote(deviceB, issue);

  await syncDevices(deviceB, deviceA);

  assert.deepEqual(await deviceA.store.getRecord('issues', issue.id), { ...issue, updatedAt: note.createdAt });
});

for (const [clockName, clockOffsetMs] of Object.entries({ fast: HOUR_MS, slow: -HOUR_MS })) {
  for (const firstName of ['deviceA', 'deviceB']) {
    test(`a note from a ${clockName} clock keeps a concurrent edit when ${firstName} syncs first`, async () => {
      const { issue, ...devices } = await createSharedIssue();
      const editedIssue = await updateIssue(devices.deviceA.store, issue.id, { description: 'From A' });
      const note = await addNote(devices.deviceB, issue, clockOffsetMs);

      await syncDevices(devices[firstName], devices.deviceB, devices.deviceA, devices.deviceB);

      const updatedAt = clockOffsetMs > 0 ? note.createdAt : editedIssue.updatedAt;
      await assertIssueFields(Object.values(devices), issue, { description: 'From A', updatedAt });
    });
  }
}

test('a later note does not undelete an issue', async () => {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  await deleteRecord(deviceA.store, 'issues', issue.id);
  await addNote(deviceB, issue);

  await syncDevices(deviceA, deviceB, deviceA);

  await assertIssueFields([deviceA, deviceB], issue, { deleted: true });
});

test("a later note does not bring back a purged issue's text", async () => {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  await deleteRecord(deviceA.store, 'issues', issue.id);
  await purgeRecords(deviceA.store, [issue.id]);
  await addNote(deviceB, issue);

  await syncDevices(deviceA, deviceB, deviceA);

  await assertIssueFields([deviceA, deviceB], issue, { deleted: true, description: '' });
});

test("a note that arrives during an editor's draft causes no text conflict", async () => {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  await saveDraft(deviceA.store, issue, { description: 'Typed' });
  await addNote(deviceB, issue);
  await syncDevices(deviceB, deviceA);
  const loadedIssue = await deviceA.store.getRecord('issues', issue.id);

  await updateIssue(deviceA.store, issue.id, { description: 'Typed' });
  await completeDraft(deviceA.store, loadedIssue);
  await syncDevices(deviceA, deviceB);

  assert.equal(await deviceB.store.countRecords('text_conflicts'), 0);
});

test('restoring a backup with a later note keeps an edit that the backup lacks', async () => {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  await updateIssue(deviceA.store, issue.id, { description: 'From A' });
  const note = await addNote(deviceB, issue);
  const { fileStore } = deviceB.services;

  await restoreBackup(deviceA.store, fileStore, await createBackup(deviceB.store, fileStore));

  await assertIssueFields([deviceA], issue, { description: 'From A', updatedAt: note.createdAt });
});

test('undoing an import keeps an issue that got a note on another device', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const { issues } = await convertIssueFile(await readIssueFile(Buffer.from('Title\nCrash\nIcon\n'), 'issues.csv'));
  await importIssues(deviceA.store, deviceA.services.fileStore, { newProjectName: 'Imported' }, issues);
  await syncDevices(deviceA, deviceB);
  const [issue] = await deviceB.store.findRecords('issues');
  await addNote(deviceB, issue, -HOUR_MS);
  await syncDevices(deviceB, deviceA);

  assert.deepEqual(await undoLastImport(deviceA.store), { removedCount: 1, editedCount: 1 });
});
