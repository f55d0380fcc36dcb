import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { updateProject } from '@tracker/client';
import { insertRecord } from '@tracker/client/test';
import { createEmail, startTestServer } from '@tracker/server/test';

import { disconnectDevices, interceptOnce, signInDevice, signInTwoDevices, syncDevices } from '../support/devices.ts';
import { ignoreInjectedRejections } from '../support/faulty-sqlite-driver.ts';

const server = await startTestServer();
after(() => server.close());
ignoreInjectedRejections();

const RECORD_WRITE = /INSERT INTO "records"/;
const CHECKPOINT_WRITE = /INSERT INTO "rx-replication-meta/;
const CHECKPOINT_READ = /SELECT id, document FROM "rx-replication-meta/;

function insertProjects({ store }, projectCount) {
  return store.runTransaction((transaction) => {
    for (let index = 0; index < projectCount; index++) transaction.insertRecord('projects', { name: 'Tidepool' });
  });
}

/** Leaves a project on the server that device B has yet to pull. */
async function createUnpulledProject() {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  await syncDevices(deviceB);
  const project = await insertRecord(deviceA.store, 'projects');
  await syncDevices(deviceA);
  return { deviceA, deviceB, project };
}

test('a device sends one request at a time', async () => {
  const device = await signInDevice(server, createEmail());
  await syncDevices(device);
  const concurrentCounts = new Set();
  let runningCount = 0;
  device.network.fetch = (url, init) => {
    concurrentCounts.add(++runningCount);
    return fetch(url, init).finally(() => runningCount--);
  };

  await insertProjects(device, 500);
  await syncDevices(device);

  assert.deepEqual([...concurrentCounts], [1]);
});

test('pulled pages do not accumulate in memory while storage is slow', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  await syncDevices(deviceB);
  await insertProjects(deviceA, 1200);
  await syncDevices(deviceA);
  const unstoredCounts = [];
  let unstoredCount = 0;
  deviceB.store.writtenDocuments$.subscribe((documents) => (unstoredCount -= documents.length));
  deviceB.sqlite.beforeStatement = (statement) => RECORD_WRITE.test(statement) && setTimeout(100);
  deviceB.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    unstoredCount += (await response.clone().json()).documents?.length ?? 0;
    unstoredCounts.push(unstoredCount);
    return response;
  };

  await syncDevices(deviceB);

  assert.ok(Math.max(...unstoredCounts) <= 400, String(unstoredCounts));
});

test('nothing is pulled while a record is pending', async (context) => {
  const device = await signInDevice(server, createEmail());
  await disconnectDevices(device);
  await insertProjects(device, 300);
  const { mock } = context.mock.method(device.network, 'fetch');

  await syncDevices(device);

  const paths = mock.calls.map((call) => new URL(call.arguments[0]).pathname);
  assert.deepEqual(paths.slice(0, 4), ['/health', '/push', '/push', '/pull']);
});

test('a record that is edited while a pull brings its remote change gets both changes', async () => {
  const { deviceA, deviceB, project } = await createUnpulledProject();
  await syncDevices(deviceB);
  await updateProject(deviceA.store, project.id, { archived: true });
  interceptOnce(deviceB, '/pull', async (sendRequest) => {
    await updateProject(deviceB.store, project.id, { name: 'Renamed' });
    return sendRequest();
  });

  await syncDevices(deviceA, deviceB);

  assert.partialDeepStrictEqual(await deviceB.store.getRecord('projects', project.id), {
    name: 'Renamed',
    archived: true,
  });
});

test('a pulled record still updates after a kill before its checkpoint was written', async () => {
  const { deviceA, deviceB, project } = await createUnpulledProject();
  deviceB.sqlite.beforeStatement = (statement) => (deviceB.sqlite.isKilled ||= CHECKPOINT_WRITE.test(statement));
  await syncDevices(deviceB);
  deviceB.sqlite.beforeStatement = () => {};
  await deviceB.restart();

  await updateProject(deviceA.store, project.id, { name: 'Renamed' });
  await syncDevices(deviceA, deviceB);

  assert.equal((await deviceB.store.getRecord('projects', project.id)).name, 'Renamed');
});

test('a pulled record still updates after its checkpoint could not be written', async () => {
  const { deviceA, deviceB, project } = await createUnpulledProject();
  deviceB.sqlite.failOnce(CHECKPOINT_WRITE);
  await syncDevices(deviceB);

  await updateProject(deviceA.store, project.id, { name: 'Renamed' });
  await syncDevices(deviceA, deviceB);

  assert.equal((await deviceB.store.getRecord('projects', project.id)).name, 'Renamed');
});

test('a device pulls when it enters the foreground', async (context) => {
  const { deviceB, project } = await createUnpulledProject();

  deviceB.services.isForeground$.next(true);

  await context.waitFor(() => deviceB.store.getRecord('projects', project.id), { timeout: 10_000 });
});

test('a device pulls after it has pushed a local write', async (context) => {
  const { deviceB, project } = await createUnpulledProject();

  await insertRecord(deviceB.store, 'reporters');

  await context.waitFor(() => deviceB.store.getRecord('projects', project.id), { timeout: 10_000 });
});

for (const [name, pattern] of Object.entries({
  'a checkpoint read': CHECKPOINT_READ,
  'a page write': RECORD_WRITE,
  'a checkpoint write': CHECKPOINT_WRITE,
})) {
  test(`a storage error in ${name} fails that sync only`, async () => {
    const { deviceB, project } = await createUnpulledProject();
    deviceB.sqlite.failOnce(pattern);
    await syncDevices(deviceB);
    assert.equal((await deviceB.getStatus()).failure, 'device_error');

    await syncDevices(deviceB);

    assert.deepEqual(await deviceB.store.findRecord('projects', project.id), project);
  });
}

test('a device can sign out after a checkpoint could not be read', async () => {
  const device = await signInDevice(server, createEmail());
  await syncDevices(device);
  device.sqlite.failOnce(CHECKPOINT_READ);
  await syncDevices(device);

  await assert.doesNotReject(device.sessionManager.signOut({ eraseData: true }));
});
