import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createBackup, deleteRecord, restoreBackup, updateIssue } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';
import { createEmail, startTestServer } from '@tracker/server/test';

import { signInDevice, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

/** Returns a synced device with one issue, a new phone of the same account, and a function that restores on it. */
async function createBackedUpAccount() {
  const email = createEmail();
  const device = await signInDevice(server, email);
  const issue = await insertIssue(device.store);
  const { fileStore } = device.services;
  const uri = await createBackup(device.store, fileStore);
  const newPhone = await signInDevice(server, email);
  return { device, issue, newPhone, restoreOnNewPhone: () => restoreBackup(newPhone.store, fileStore, uri) };
}

for (const hasSynced of [true, false]) {
  test(`a restore on a phone that ${hasSynced ? 'has' : 'has not'} synced undeletes on every device`, async () => {
    const { device, issue, newPhone, restoreOnNewPhone } = await createBackedUpAccount();
    await deleteRecord(device.store, 'projects', issue.projectId);
    await syncDevices(...(hasSynced ? [device, newPhone] : [device]));

    await restoreOnNewPhone();

    await syncDevices(newPhone, device);
    assert.equal((await device.store.findRecord('issues', issue.id))?.title, issue.title);
  });
}

test('a restore keeps a newer edit that only the server has', async () => {
  const { device, issue, newPhone, restoreOnNewPhone } = await createBackedUpAccount();
  await updateIssue(device.store, issue.id, { title: 'Newer' });
  await syncDevices(device);

  await restoreOnNewPhone();

  await syncDevices(newPhone);
  assert.equal((await newPhone.store.getRecord('issues', issue.id)).title, 'Newer');
});
