import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { addTextAttachment, deleteRecord, observeAttachments, purgeRecords } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';
import { startTestServer } from '@tracker/server/test';
import { firstValueFrom } from 'rxjs';

import { signInTwoDevices, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

function addLog({ store, services }, issueId) {
  return addTextAttachment(store, services.fileStore, issueId, { fileName: 'crash.log', text: 'TypeError' });
}

test('an attachment arrives on another device without its file', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const issue = await insertIssue(deviceA.store);
  await addLog(deviceA, issue.id);

  await syncDevices(deviceA, deviceB);

  const attachments = await firstValueFrom(observeAttachments(deviceB.store, deviceB.services.fileStore, issue.id, 50));
  assert.partialDeepStrictEqual(attachments, [{ fileName: 'crash.log', sizeBytes: 9, fileUri: null }]);
});

test('purging a project removes its files on another device', async (context) => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const issue = await insertIssue(deviceA.store);
  await addLog(deviceA, issue.id);
  await syncDevices(deviceA, deviceB);

  await deleteRecord(deviceB.store, 'projects', issue.projectId);
  await purgeRecords(deviceB.store, [issue.projectId]);
  await syncDevices(deviceB, deviceA);

  await context.waitFor(() => assert.deepEqual(deviceA.services.fileStore.getUris(), []), { timeout: 10_000 });
});

test('sync does not apply the limit of 20 files', async () => {
  const [deviceA, deviceB] = await signInTwoDevices(server);
  const issue = await insertIssue(deviceA.store);
  await syncDevices(deviceA, deviceB);
  for (let index = 0; index < 20; index++) await addLog(deviceA, issue.id);
  await addLog(deviceB, issue.id);

  await syncDevices(deviceA, deviceB, deviceA);

  assert.equal(await deviceA.store.countRecords('attachments'), 21);
});
