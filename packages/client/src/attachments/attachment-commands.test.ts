import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { firstValueFrom } from 'rxjs';

import { createPickedFile, insertIssue, insertRecord, MemoryFileStore } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import {
  addFileAttachments,
  addTextAttachment,
  createIssueWithTextAttachment,
  deleteRecord,
  getAttachmentDirectoryUri,
  observeAttachments,
  updateIssueWithTextAttachment,
} from '../index.ts';

const TEXT_FILE = { fileName: 'notes.txt', text: 'Résumé 🐛' };

let store, fileStore, issue;

beforeEach(async () => {
  store = await createTestStore();
  fileStore = new MemoryFileStore();
  issue = await insertIssue(store);
});

function getAttachments() {
  return firstValueFrom(observeAttachments(store, fileStore, issue.id, 50));
}

/** Returns the error code of each file that was not added. */
async function addFiles(filesOverrides, options?) {
  const files = filesOverrides.map((overrides) => createPickedFile(fileStore, overrides));
  const failures = await addFileAttachments(store, fileStore, issue.id, files, options);
  return failures.map(({ error }) => error.code);
}

test('an attachment has the measured size of its file', async () => {
  await addFiles([{ sizeBytes: 2048 }]);

  assert.partialDeepStrictEqual(await getAttachments(), [{ sizeBytes: 2048 }]);
});

test("a stored file is named after the attachment's id rather than the picked name", async () => {
  await addFiles([{ fileName: '../../device.log' }]);

  const [{ id }] = await getAttachments();
  assert.deepEqual(fileStore.getUris(), [`${await getAttachmentDirectoryUri(store, fileStore)}/${id}.txt`]);
});

test('a file without metadata is described by the extension of its URI', async () => {
  await addFiles([{ uri: 'file:///cache/A1.heic', fileName: null, mimeType: null }]);

  assert.partialDeepStrictEqual(await getAttachments(), [{ fileName: 'Attachment.heic', mimeType: 'image/heic' }]);
});

test('a picked file is never read into memory', async (context) => {
  const readChunks = context.mock.method(fileStore, 'readChunks');

  await addFiles([{}]);

  assert.equal(readChunks.mock.callCount(), 0);
});

test('a file over the size limit does not stop the next one', async () => {
  const errorCodes = await addFiles([{ sizeBytes: 100_000_001 }, { fileName: 'small.log' }]);

  assert.deepEqual(errorCodes, ['file_too_large']);
  assert.deepEqual(
    (await getAttachments()).map(({ fileName }) => fileName),
    ['small.log'],
  );
});

test('concurrent additions stop at 20 files', async () => {
  const results = await Promise.all(Array.from({ length: 21 }, () => addFiles([{}])));

  assert.deepEqual(results.flat(), ['too_many_files']);
  assert.equal(fileStore.getUris().length, 20);
});

test('a missing source is reported as unreadable', async () => {
  const file = { uri: 'file:///cache/missing', fileName: 'a.log', mimeType: null };

  const [failure] = await addFileAttachments(store, fileStore, issue.id, [file]);

  assert.equal(failure.error.code, 'file_unreadable');
});

test('a file larger than the free space is refused without a copy', async (context) => {
  const copyFile = context.mock.method(fileStore, 'copyFile');
  fileStore.capacityByteCount = 150;

  assert.deepEqual(await addFiles([{ sizeBytes: 100 }]), ['insufficient_storage']);
  assert.equal(copyFile.mock.callCount(), 0);
});

test('a copy that fails midway leaves nothing behind', async (context) => {
  context.mock.method(fileStore, 'getFreeByteCount', async () => 1000);
  fileStore.capacityByteCount = 150;

  assert.deepEqual(await addFiles([{ sizeBytes: 100 }]), ['insufficient_storage']);
  assert.deepEqual(await getAttachments(), []);
  assert.deepEqual(fileStore.getUris(), []);
});

test('a file for a deleted issue is not kept', async () => {
  await deleteRecord(store, 'issues', issue.id);

  assert.deepEqual(await addFiles([{}]), ['record_not_found']);
  assert.deepEqual(fileStore.getUris(), []);
});

test('an abort skips the files that have not been started', async () => {
  const controller = new AbortController();

  await addFiles([{}, {}], { signal: controller.signal, onFileStart: () => controller.abort() });

  assert.equal((await getAttachments()).length, 1);
});

for (const { outcome, overrides, options } of [
  { outcome: 'added', overrides: {} },
  { outcome: 'refused', overrides: { sizeBytes: 100_000_001 } },
  { outcome: 'skipped', overrides: {}, options: { signal: AbortSignal.abort() } },
]) {
  test(`the picker's copy is removed when a file is ${outcome}`, async () => {
    await addFiles([overrides], options);

    assert.deepEqual(fileStore.getUris(fileStore.cacheDirectoryUri), []);
  });
}

test('a text attachment is stored as UTF-8', async () => {
  await addTextAttachment(store, fileStore, issue.id, TEXT_FILE);

  const [{ fileUri, sizeBytes }] = await getAttachments();
  assert.equal(new TextDecoder().decode(fileStore.getContent(fileUri)), TEXT_FILE.text);
  assert.equal(sizeBytes, 13);
});

test('createIssueWithTextAttachment creates no issue when the file cannot be saved', async () => {
  const fields = { projectId: issue.projectId, kindId: issue.kindId, title: 'Second' };
  fileStore.capacityByteCount = 0;

  await assert.rejects(createIssueWithTextAttachment(store, fileStore, fields, TEXT_FILE), {
    code: 'insufficient_storage',
  });
  assert.equal(await store.countRecords('issues'), 1);
});

test('updateIssueWithTextAttachment changes nothing when the issue has 20 files', async () => {
  await addFiles(Array(20).fill({}));

  await assert.rejects(updateIssueWithTextAttachment(store, fileStore, issue.id, { title: 'Changed' }, TEXT_FILE), {
    code: 'too_many_files',
  });
  assert.equal((await store.getRecord('issues', issue.id)).title, issue.title);
});

test("a synced `localUri` does not select another attachment's file", async () => {
  const { localUri } = await addTextAttachment(store, fileStore, issue.id, TEXT_FILE);

  await insertRecord(store, 'attachments', { issueId: issue.id, localUri, originDeviceId: store.deviceId });

  const [newest] = await getAttachments();
  assert.equal(newest.fileUri, null);
});
