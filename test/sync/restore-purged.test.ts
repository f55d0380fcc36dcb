import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import {
  addTextAttachment,
  createBackup,
  deleteRecord,
  getStoredFileUris,
  purgeRecords,
  restoreBackup,
} from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import { startTestServer } from '@tracker/server/test';

import { signInTwoDevices, syncDevices } from '../support/devices.ts';

const server = await startTestServer();
after(() => server.close());

let devices, backupUri;

function restoreOnFirstDevice() {
  return restoreBackup(devices[0].store, devices[0].services.fileStore, backupUri);
}

// A project is backed up, purged and restored. Its version 0.9 and one attachment were deleted before the backup.
beforeEach(async () => {
  devices = await signInTwoDevices(server);
  const [
    {
      store,
      services: { fileStore },
    },
  ] = devices;
  const { id: versionId, projectId } = await insertVersion(store);
  const { id: affectedVersionId } = await insertVersion(store, { projectId, label: '0.9' });
  const { id: issueId } = await insertIssue(store, {
    projectId,
    versionId,
    affectedVersionId,
    number: 7,
    title: 'Crash',
  });
  await insertRecord(store, 'journal_entries', { projectId, issueId });
  await addTextAttachment(store, fileStore, issueId, { fileName: 'crash.log', text: 'a' });
  const oldAttachment = await addTextAttachment(store, fileStore, issueId, { fileName: 'old.log', text: 'b' });
  await deleteRecord(store, 'attachments', oldAttachment.id);
  await deleteRecord(store, 'versions', affectedVersionId);
  backupUri = await createBackup(store, fileStore);

  await deleteRecord(store, 'projects', projectId);
  await purgeRecords(store, [projectId]);
  await syncDevices(...devices);
  await restoreOnFirstDevice();
  await syncDevices(...devices);
});

test('the project returns with its issue on every device', async () => {
  for (const { store } of devices) {
    const [[project], [version]] = [await store.findRecords('projects'), await store.findRecords('versions')];

    assert.partialDeepStrictEqual(await store.findRecords('issues'), [
      { title: 'Crash', number: 7, projectId: project.id, versionId: version.id, affectedVersionId: null },
    ]);
  }
});

test('a journal entry is linked again on every device', async () => {
  for (const { store } of devices) {
    const [{ id: issueId, projectId }] = await store.findRecords('issues');

    assert.partialDeepStrictEqual(await store.findRecords('journal_entries'), [{ projectId, issueId }]);
  }
});

test('only the file of the attachment that was not deleted returns', async () => {
  const [{ store, services }] = devices;
  const [attachment] = await store.findRecords('attachments');

  assert.deepEqual([...(await getStoredFileUris(store, services.fileStore)).keys()], [attachment.id]);
});

test('restoring twice adds nothing', async () => {
  assert.deepEqual(await restoreOnFirstDevice(), { recordCount: 0, fileCount: 0 });
});

test('restoring on another device too adds no record', async () => {
  const { recordCount } = await restoreBackup(devices[1].store, devices[0].services.fileStore, backupUri);

  assert.equal(recordCount, 0);
});
