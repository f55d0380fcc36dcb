import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { deleteRecord, updateProject } from '@tracker/client';
import { insertRecord } from '@tracker/client/test';
import { createEmail, dumpDatabase, restoreDatabase, startTestServer } from '@tracker/server/test';

import { signInDevice, signInTwoDevices, syncDevices } from '../support/devices.ts';
import { pullAllRecords } from '../support/test-device.ts';
import { syncUntilSignedOut } from './session-end.ts';

const server = await startTestServer();
after(() => server.close());

for (const [name, writeRecord] of Object.entries({
  'an insert': (store) => insertRecord(store, 'reporters'),
  'an edit': (store, projectId) => updateProject(store, projectId, { description: 'After the backup' }),
  'a delete': (store, projectId) => deleteRecord(store, 'projects', projectId),
})) {
  test(`a device that only pulled ${name} returns it to a restored server`, async () => {
    const email = createEmail();
    const [deviceA, deviceB] = await signInTwoDevices(server, email);
    const project = await insertRecord(deviceA.store, 'projects');
    await syncDevices(deviceA, deviceB);
    const backup = await dumpDatabase(server.database);
    await writeRecord(deviceA.store, project.id);
    await syncDevices(deviceA, deviceB);
    deviceA.network.isOnline = false;
    await restoreDatabase(server.database, backup);

    await syncDevices(deviceB);

    assert.deepEqual(await pullAllRecords(server, email), await deviceA.getAllRecords());
  });
}

test("a restore is detected after another device's writes have passed the watermark", async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  await syncDevices(deviceA, deviceB);
  const backup = await dumpDatabase(server.database);
  await insertRecord(deviceA.store, 'projects');
  await syncDevices(deviceA);
  deviceA.network.isOnline = false;
  await restoreDatabase(server.database, backup);
  await insertRecord(deviceB.store, 'projects');

  await syncDevices(deviceB, deviceA, deviceB);

  for (const { store } of [deviceA, deviceB]) assert.equal(await store.countRecords('projects'), 2);
});

test('a device whose session is newer than the backup returns its records after a new sign-in', async () => {
  const email = createEmail();
  const session = await server.signIn(email);
  const backup = await dumpDatabase(server.database);
  const device = await signInDevice(server, email);
  const project = await insertRecord(device.store, 'projects');
  await syncDevices(device);
  await restoreDatabase(server.database, backup);
  await syncDevices(device);

  await device.signIn(email);
  await syncDevices(device);

  assert.deepEqual(await session.pullDocuments('projects'), [project]);
});

/** Returns two devices that share a project, in an account that a restore has removed. */
async function createAccountAfterBackup(email = createEmail()) {
  const backup = await dumpDatabase(server.database);
  const devices = await signInTwoDevices(server, email);
  const project = await insertRecord(devices[0].store, 'projects');
  await syncDevices(...devices);
  for (const device of devices) device.network.isOnline = false;
  await restoreDatabase(server.database, backup);
  return { devices, project };
}

test('an account that is newer than the backup counts as deleted on its devices', async () => {
  const { devices } = await createAccountAfterBackup();

  for (const device of devices) assert.equal((await syncUntilSignedOut(device)).reason, 'account_deleted');
});

test('the devices of an account that is newer than the backup bring one copy into the new account', async () => {
  const email = createEmail();
  const { devices, project } = await createAccountAfterBackup(email);

  for (const device of devices) {
    await syncUntilSignedOut(device);
    await device.signIn(email);
    await device.sessionManager.acceptMigration();
    await syncDevices(device);
  }

  const session = await server.signIn(email);
  assert.deepEqual(await session.pullDocuments('projects'), [{ ...project, ownerId: session.ownerId }]);
});

test('a restart without a restore pushes nothing', async (context) => {
  const device = await signInDevice(server, createEmail());
  await syncDevices(device);
  await device.sessionManager.close();
  await device.start();
  const { mock } = context.mock.method(device.network, 'fetch');

  await syncDevices(device);

  assert.deepEqual(
    mock.calls.filter((call) => call.arguments[0].endsWith('/push')),
    [],
  );
});
