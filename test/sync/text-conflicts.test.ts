import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { deleteRecord, observeTextConflicts, resolveTextConflict, updateIssue } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';
import { startTestServer } from '@tracker/server/test';
import { firstValueFrom } from 'rxjs';

import { disconnectDevices, dropNextResponse, signInTwoDevices, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

async function getConflicts({ store }) {
  return (await firstValueFrom(observeTextConflicts(store, null, 50))).map(({ conflict }) => conflict);
}

async function getTexts(device, issue) {
  const { description } = await device.store.getRecord('issues', issue.id);
  return { description, conflictTexts: (await getConflicts(device)).map((conflict) => conflict.text) };
}

async function createSharedIssue() {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const issue = await insertIssue(deviceA.store, { description: 'Original' });
  await syncDevices(deviceA, deviceB);
  return { deviceA, deviceB, issue };
}

/** Edits one description offline on both devices. B's edit is the later one. */
async function editConcurrently(textOfA = 'From A') {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  await disconnectDevices(deviceA, deviceB);
  await updateIssue(deviceA.store, issue.id, { description: textOfA });
  deviceB.services.clock.offsetMs += 60_000;
  await updateIssue(deviceB.store, issue.id, { description: 'From B' });
  return { deviceA, deviceB, issue };
}

for (const firstName of ['deviceA', 'deviceB']) {
  test(`the earlier of two concurrent texts becomes a conflict when ${firstName} syncs first`, async () => {
    const { issue, ...devices } = await editConcurrently();

    await syncDevices(devices[firstName], devices.deviceB, devices.deviceA, devices.deviceB);

    for (const device of Object.values(devices)) {
      assert.deepEqual(await getTexts(device, issue), { description: 'From B', conflictTexts: ['From A'] });
    }
  });
}

test('an edit of a text that the device has pulled is no conflict', async () => {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  await updateIssue(deviceA.store, issue.id, { description: 'From A' });
  await syncDevices(deviceA, deviceB);

  await updateIssue(deviceB.store, issue.id, { description: 'From B' });
  await syncDevices(deviceB);

  assert.deepEqual(await getConflicts(deviceB), []);
});

test('a text that arrives while a form is open becomes a conflict when the form overwrites it', async () => {
  const { deviceA, deviceB, issue } = await createSharedIssue();
  deviceB.store.registerEditBase(issue);
  await updateIssue(deviceA.store, issue.id, { description: 'From A' });
  await syncDevices(deviceA, deviceB);

  await updateIssue(deviceB.store, issue.id, { description: 'From B' });
  await syncDevices(deviceB, deviceA);

  assert.deepEqual(await getTexts(deviceA, issue), { description: 'From B', conflictTexts: ['From A'] });
});

for (const { choice, expected } of [
  { choice: 'current', expected: 'From B' },
  { choice: 'other', expected: 'From A' },
  { choice: 'both', expected: 'From B\n\nFrom A' },
]) {
  test(`the choice "${choice}" resolves a conflict on the other device too`, async () => {
    const { deviceA, deviceB, issue } = await editConcurrently();
    await syncDevices(deviceA, deviceB, deviceA);
    const [conflict] = await getConflicts(deviceB);

    await resolveTextConflict(deviceB.store, conflict.id, choice);
    await syncDevices(deviceB, deviceA);

    assert.deepEqual(await getTexts(deviceA, issue), { description: expected, conflictTexts: [] });
  });
}

test('a conflict stays unresolved when both texts together exceed the length limit', async () => {
  const { deviceA, deviceB } = await editConcurrently('x'.repeat(100_000));
  await syncDevices(deviceA, deviceB);
  const [conflict] = await getConflicts(deviceB);

  await assert.rejects(resolveTextConflict(deviceB.store, conflict.id, 'both'));

  assert.deepEqual(await getConflicts(deviceB), [conflict]);
});

test('a repeated push does not bring back a resolved conflict', async () => {
  const { deviceA, deviceB } = await editConcurrently();
  dropNextResponse(deviceA, '/push');
  await syncDevices(deviceB, deviceA, deviceB);
  const [conflict] = await getConflicts(deviceB);
  await resolveTextConflict(deviceB.store, conflict.id, 'current');

  await syncDevices(deviceB, deviceA);

  assert.deepEqual(await getConflicts(deviceA), []);
});

test('the conflict of a deleted record is not listed', async () => {
  const { deviceA, deviceB, issue } = await editConcurrently();
  await syncDevices(deviceA, deviceB);

  await deleteRecord(deviceB.store, 'issues', issue.id);

  assert.deepEqual(await getConflicts(deviceB), []);
});
