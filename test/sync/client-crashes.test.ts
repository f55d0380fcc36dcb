import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { createFileSqliteDriver } from '@tracker/client/test';
import { createEmail, startTestServer } from '@tracker/server/test';

import { signInDevice, syncDevices } from '../support/devices.ts';
import { pullAllRecords } from '../support/test-device.ts';

const server = await startTestServer();
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tracker-crashes-'));
after(() => server.close());
after(() => rmSync(temporaryDirectory, { recursive: true }));

/** Returns the ids of the issues whose stage change the client had acknowledged. */
async function runClientUntilKilled(options, durationMs) {
  const child = fork(new URL('../support/client-process.ts', import.meta.url), [JSON.stringify(options)], {
    execArgv: [],
  });
  const exit = once(child, 'exit');
  const acknowledgedIds = [];
  child.on('message', (id) => acknowledgedIds.push(id));
  await Promise.race([once(child, 'message'), exit]);
  await setTimeout(durationMs);
  child.kill('SIGKILL');
  assert.deepEqual(await exit, [null, 'SIGKILL']);
  return acknowledgedIds;
}

for (const { activity, isOnline } of [
  { activity: 'commands', isOnline: false },
  { activity: 'sync', isOnline: true },
]) {
  test(`SIGKILL during ${activity} keeps every command whole`, async () => {
    const email = createEmail();
    const directory = mkdtempSync(join(temporaryDirectory, 'device-'));
    const device = await signInDevice(server, email, { sqlite: createFileSqliteDriver(directory) });
    const options = { directory, serverUrl: server.url, secret: await device.services.keychain.getSecret(), isOnline };
    await device.sessionManager.close();

    const acknowledgedIds = [];
    for (const durationMs of [40, 170, 300]) acknowledgedIds.push(...(await runClientUntilKilled(options, durationMs)));
    await device.start();
    await syncDevices(device);

    const records = await pullAllRecords(server, email);
    const movedIds = new Set(records.filter((record) => record.stage === 'data_gathering').map((issue) => issue.id));
    const stageChanges = records.filter((record) => record.type === 'stage_changes');
    assert.deepEqual(new Set(stageChanges.map((stageChange) => stageChange.issueId)), movedIds);
    assert.deepEqual(
      acknowledgedIds.filter((id) => !movedIds.has(id)),
      [],
    );
    assert.deepEqual(await device.getAllRecords(), records);
  });
}
