import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { observeSyncErrors, retryAllSyncErrors, retrySyncError, updateProject } from '@tracker/client';
import { insertRecord } from '@tracker/client/test';
import { buildRecord } from '@tracker/domain/test';
import { startTestServer } from '@tracker/server/test';
import { firstValueFrom } from 'rxjs';

import { disconnectDevices, interceptOnce, signInTwoDevices, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

async function getSyncErrors({ store }) {
  return (await firstValueFrom(observeSyncErrors(store, 50))).map(({ record, reason }) => ({ id: record.id, reason }));
}

async function getProjectNames({ store }) {
  return (await store.findRecords('projects')).map((project) => project.name).sort();
}

function createRejection(id) {
  return Response.json({ rejected: [{ id, reason: 'refused' }] }, { status: 422 });
}

/** Leaves device A with a rejected rename of a project that both devices have. */
async function createRejectedEdit() {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const project = await insertRecord(deviceB.store, 'projects');
  await syncDevices(deviceB, deviceA);
  await disconnectDevices(deviceA);
  await updateProject(deviceA.store, project.id, { name: 'Renamed' });
  interceptOnce(deviceA, '/push', async () => createRejection(project.id));
  await syncDevices(deviceA);
  return { deviceA, deviceB, project };
}

/** Leaves device A with an invalid pending project between two valid ones. */
async function createInvalidProject() {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const project = { ...buildRecord('projects'), color: 'teal' };
  await disconnectDevices(deviceA);
  await insertRecord(deviceA.store, 'projects', { name: 'First' });
  await deviceA.store.runTransaction((transaction) => transaction.putRecord(project));
  await insertRecord(deviceA.store, 'projects', { name: 'Last' });
  return { deviceA, deviceB, project };
}

for (const { status, refuseRequest, reason } of [
  { status: 422, refuseRequest: fetch, reason: 'Unrecognized key: "color"' },
  { status: 400, refuseRequest: () => Response.json({ message: 'malformed' }, { status: 400 }), reason: 'malformed' },
  { status: 413, refuseRequest: () => new Response('<html></html>', { status: 413 }), reason: 'HTTP status 413' },
]) {
  const refuseInvalidProject = async (url, init) => (init.body?.includes('teal') ? refuseRequest : fetch)(url, init);

  test(`a record that gets a ${status} does not block the others`, async () => {
    const { deviceA, deviceB } = await createInvalidProject();
    deviceA.network.fetch = refuseInvalidProject;

    await syncDevices(deviceA, deviceB);

    assert.deepEqual(await getProjectNames(deviceB), ['First', 'Last']);
  });

  test(`a record that gets a ${status} is listed with the reason`, async () => {
    const { deviceA, project } = await createInvalidProject();
    deviceA.network.fetch = refuseInvalidProject;

    await syncDevices(deviceA);

    assert.deepEqual(await getSyncErrors(deviceA), [{ id: project.id, reason }]);
  });
}

test('a pull does not overwrite a rejected record', async () => {
  const { deviceA, deviceB, project } = await createRejectedEdit();
  await updateProject(deviceB.store, project.id, { archived: true });

  await syncDevices(deviceB, deviceA);

  assert.deepEqual(await getProjectNames(deviceA), ['Renamed']);
});

test('a rejected record is not sent again after a restart', async () => {
  const { deviceA } = await createRejectedEdit();

  await deviceA.sessionManager.close();
  await deviceA.start();
  await syncDevices(deviceA);

  assert.equal((await deviceA.getStatus()).rejectedCount, 1);
});

for (const [name, retryRecord] of Object.entries({
  retrySyncError,
  retryAllSyncErrors,
  'a new edit': (store, id) => updateProject(store, id, { description: 'Edited' }),
})) {
  test(`${name} merges a rejected record with the changes that it missed`, async () => {
    const { deviceA, deviceB, project } = await createRejectedEdit();
    await updateProject(deviceB.store, project.id, { archived: true });
    await syncDevices(deviceB, deviceA);

    await retryRecord(deviceA.store, project.id);
    await syncDevices(deviceA);

    assert.partialDeepStrictEqual(await deviceA.store.getRecord('projects', project.id), {
      name: 'Renamed',
      archived: true,
    });
  });
}

for (const { outcome, createResponse } of [
  { outcome: 'accepted', createResponse: (_, sendRequest) => sendRequest() },
  { outcome: 'rejected', createResponse: createRejection },
]) {
  test(`an edit made while the record's previous state is being ${outcome} is synced`, async () => {
    const [deviceA, deviceB] = await signInTwoDevices(server);
    await disconnectDevices(deviceA);
    const project = await insertRecord(deviceA.store, 'projects');
    interceptOnce(deviceA, '/push', async (sendRequest) => {
      await updateProject(deviceA.store, project.id, { name: 'Edited in flight' });
      return createResponse(project.id, sendRequest);
    });

    await syncDevices(deviceA, deviceB);

    assert.deepEqual(await getProjectNames(deviceB), ['Edited in flight']);
  });
}
