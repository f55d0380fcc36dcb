import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MAX_LONG_TEXT_LENGTH } from '@tracker/domain';
import { startTestServer } from '@tracker/server/test';

import { signInTwoDevices, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

for (const { name, recordCount, character } of [
  { name: '1,000 records of the longest text', recordCount: 1000, character: 'x' },
  // JSON takes six bytes for a control character.
  { name: "records that exceed a page's byte limit", recordCount: 60, character: '\u0001' },
]) {
  test(`${name} sync from one device to another`, async () => {
    const [deviceA, deviceB] = await signInTwoDevices(server);
    const description = character.repeat(MAX_LONG_TEXT_LENGTH);
    await deviceA.store.runTransaction((transaction) => {
      for (let index = 0; index < recordCount; index++)
        transaction.insertRecord('projects', { name: 'Tidepool', description });
    });

    await syncDevices(deviceA, deviceB);

    const projects = await deviceB.store.findRecords('projects');
    assert.equal(projects.filter((project) => project.description === description).length, recordCount);
  });
}
