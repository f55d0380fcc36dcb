import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { insertIssue, MemoryFileStore } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import {
  addTextAttachment,
  deleteRecord,
  eraseStoredFiles,
  getAttachmentDirectoryUri,
  getStoredFileUris,
  purgeRecords,
  removeFilesByRecordState,
} from '../index.ts';

let store, fileStore;

beforeEach(async () => {
  store = await createTestStore();
  fileStore = new MemoryFileStore();
});

async function addStoredFile(accountStore) {
  const { id: issueId, projectId } = await insertIssue(accountStore);
  const { id } = await addTextAttachment(accountStore, fileStore, issueId, { fileName: 'a.log', text: 'a' });
  const uri = (await getStoredFileUris(accountStore, fileStore)).get(id);
  return { uri, idsByType: { attachments: id, issues: issueId, projects: projectId } };
}

for (const type of ['attachments', 'issues', 'projects']) {
  test(`the cleanup after a purge in ${type} removes only the purged attachment's file`, async () => {
    const retainedFile = await addStoredFile(store);
    const { idsByType } = await addStoredFile(store);
    await deleteRecord(store, type, idsByType[type]);
    await deleteRecord(store, type, retainedFile.idsByType[type]);
    await purgeRecords(store, [idsByType[type]]);

    await removeFilesByRecordState(store, fileStore, 'purged');

    assert.deepEqual(fileStore.getUris(), [retainedFile.uri]);
  });
}

for (const { state, expectedFileCount } of [
  { state: 'missing', expectedFileCount: 0 },
  { state: 'purged', expectedFileCount: 1 },
]) {
  test(`the cleanup of ${state} records leaves ${expectedFileCount} files without a record`, async () => {
    await fileStore.writeChunks(`${await getAttachmentDirectoryUri(store, fileStore)}/${store.createId()}.txt`, []);

    await removeFilesByRecordState(store, fileStore, state);

    assert.equal(fileStore.getUris().length, expectedFileCount);
  });
}

test("the cleanup leaves another account's files", async () => {
  const otherFile = await addStoredFile(await createTestStore());

  await removeFilesByRecordState(store, fileStore, 'missing');

  assert.deepEqual(fileStore.getUris(), [otherFile.uri]);
});

test("eraseStoredFiles removes only this account's files", async () => {
  await addStoredFile(store);
  const otherFile = await addStoredFile(await createTestStore());

  await eraseStoredFiles(store, fileStore);

  assert.deepEqual(fileStore.getUris(), [otherFile.uri]);
});
