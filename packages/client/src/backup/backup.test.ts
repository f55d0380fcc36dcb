import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RECORD_TYPES } from '@tracker/domain';
import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sql from 'sql-template-tag';

import { insertIssue, insertRecord, MemoryFileStore, openTestStore } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import {
  addFileAttachments,
  createBackup,
  deleteRecord,
  getStoredFileUris,
  moveToRestoreDirectory,
  restoreBackup,
  updateIssue,
} from '../index.ts';

async function createDevice(openStore = createTestStore) {
  return { store: await openStore(), fileStore: new MemoryFileStore() };
}

async function getArchiveBytes({ store, fileStore }) {
  return fileStore.getContent(await createBackup(store, fileStore));
}

async function restoreBytes({ store, fileStore }, bytes) {
  await fileStore.writeChunks('file:///cache/picked.zip', [bytes]);
  return restoreBackup(store, fileStore, 'file:///cache/picked.zip');
}

async function attachBytes({ store, fileStore }, issueId, bytes) {
  await fileStore.writeChunks('file:///cache/picked', [bytes]);
  await addFileAttachments(store, fileStore, issueId, [
    { uri: 'file:///cache/picked', fileName: 'logs.zip', mimeType: null },
  ]);
}

/** Every record without the timestamp that a restore renews, and every file by attachment id. */
async function getSnapshot({ store, fileStore }) {
  const records = await store.selectRecords(sql`SELECT document FROM records ORDER BY id`);
  const fileUris = await getStoredFileUris(store, fileStore);
  return {
    records: records.map((record) => ({ ...record, fieldTimestamps: { ...record.fieldTimestamps, deleted: null } })),
    files: new Map([...fileUris].map(([id, uri]) => [id, fileStore.getContent(uri)])),
  };
}

const NESTED_ZIP = zipSync({ 'crash.log': strToU8('TypeError') });

test('a restore on a new phone reproduces the backed-up device', async () => {
  const issueArbitrary = fc.record({
    description: fc.string({ unit: 'binary' }),
    files: fc.array(fc.oneof(fc.uint8Array(), fc.constantFrom(NESTED_ZIP, new Uint8Array(600_000).fill(7))), {
      maxLength: 2,
    }),
    isDeleted: fc.boolean(),
  });
  const typesArbitrary = fc.array(fc.constantFrom(...RECORD_TYPES), { maxLength: 70, size: 'max' });
  const property = fc.asyncProperty(
    fc.array(issueArbitrary, { maxLength: 4 }),
    typesArbitrary,
    async (issues, types) => {
      const [source, target] = [await createDevice(openTestStore), await createDevice(openTestStore)];
      for (const [index, type] of types.entries()) {
        const uniqueFields = {
          versions: { label: String(index) },
          builds: { number: String(index) },
          issues: { number: index + 1 },
        };
        await insertRecord(source.store, type, uniqueFields[type]);
      }
      for (const { description, files, isDeleted } of issues) {
        const issue = await insertIssue(source.store);
        await updateIssue(source.store, issue.id, { description });
        for (const bytes of files) await attachBytes(source, issue.id, bytes);
        if (isDeleted) await deleteRecord(source.store, 'projects', issue.projectId);
      }

      await restoreBytes(target, await getArchiveBytes(source));

      const snapshots = [await getSnapshot(target), await getSnapshot(source)];
      await Promise.all([source.store.close(), target.store.close()]);
      assert.deepEqual(...snapshots);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('a restore brings back a project that was deleted since the backup', async () => {
  const device = await createDevice();
  const issue = await insertIssue(device.store);
  const bytes = await getArchiveBytes(device);
  await deleteRecord(device.store, 'projects', issue.projectId);

  await restoreBytes(device, bytes);

  assert.equal((await device.store.findRecord('issues', issue.id))?.title, issue.title);
});

test('a restore keeps a newer edit', async () => {
  const device = await createDevice();
  const issue = await insertIssue(device.store);
  await updateIssue(device.store, issue.id, { title: 'Older' });
  const bytes = await getArchiveBytes(device);
  await updateIssue(device.store, issue.id, { title: 'Newer' });

  await restoreBytes(device, bytes);

  assert.equal((await device.store.getRecord('issues', issue.id)).title, 'Newer');
});

async function createSampleArchive() {
  const device = await createDevice();
  await attachBytes(device, (await insertIssue(device.store)).id, NESTED_ZIP);
  return getArchiveBytes(device);
}

function renameEntries(bytes, getName) {
  return zipSync(
    Object.fromEntries(Object.entries(unzipSync(bytes)).map(([name, content]) => [getName(name), content])),
  );
}

test('a backup that was compressed again inside a directory is restored', async () => {
  const bytes = renameEntries(await createSampleArchive(), (name) => `backup/${name}`);

  assert.deepEqual(await restoreBytes(await createDevice(), bytes), { recordCount: 3, fileCount: 1 });
});

test("an entry's name does not decide the path of its file", async () => {
  const device = await createDevice();

  await restoreBytes(
    device,
    renameEntries(await createSampleArchive(), (name) => name.replace('attachments/', 'attachments/../../')),
  );

  assert.match(device.fileStore.getUris().join(), /^file:\/\/\/documents\/attachments\/[\w-]+\/[\w-]+\.zip$/);
});

function replaceEntry(bytes, name, text) {
  return zipSync({ ...unzipSync(bytes), [name]: strToU8(text) });
}

function replaceText(bytes, text, replacement) {
  return Buffer.from(Buffer.from(bytes).toString('latin1').replace(text, replacement), 'latin1');
}

function setDeclaredManifestSize(bytes, size) {
  const archive = Buffer.from(replaceEntry(bytes, 'manifest.json', ' '.repeat(1_000_000)));
  archive.writeUInt32LE(size, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

for (const [fault, corruptArchive, expectedMessage] of [
  ['is not a ZIP file', () => strToU8('Title\nCrash\n'), /not a ZIP file/],
  ['is another ZIP file', () => NESTED_ZIP, /no manifest\.json/],
  ['is truncated', (bytes) => bytes.subarray(0, -100), /truncated/],
  ['has a changed byte in a record', (bytes) => replaceText(bytes, 'Tidepool', 'Tidepoll'), /records.* is corrupt/],
  [
    'has a changed byte in an attachment',
    (bytes) => replaceText(bytes, 'crash.log', 'crush.log'),
    /attachments.* is corrupt/,
  ],
  [
    'holds an invalid record',
    (bytes) => replaceEntry(bytes, 'records/0000000.json', '[{"type":"issues"}]'),
    /does not accept/,
  ],
  [
    'lacks an entry',
    (bytes) => renameEntries(bytes, (name) => name.replace('records/', 'other/')),
    /do not match the counts/,
  ],
  [
    'has a newer format',
    (bytes) => replaceEntry(bytes, 'manifest.json', '{"application":"solo-tracker","formatVersion":99}'),
    /format 99 is newer/,
  ],
  ['inflates past its declared size', (bytes) => setDeclaredManifestSize(bytes, 10), /inflates past/],
  ['declares an oversized entry', (bytes) => setDeclaredManifestSize(bytes, 2 ** 31), /exceeds the limit/],
]) {
  test(`a file that ${fault} is refused without a change`, async () => {
    const device = await createDevice();
    const expected = await getSnapshot(device);

    await assert.rejects(restoreBytes(device, corruptArchive(await createSampleArchive())), expectedMessage);

    assert.deepEqual(await getSnapshot(device), expected);
  });
}

test('a corrupt attachment is detected although the device has that file', async () => {
  const device = await createDevice();
  const bytes = await createSampleArchive();
  await restoreBytes(device, bytes);

  await assert.rejects(restoreBytes(device, replaceText(bytes, 'crash.log', 'crush.log')), /is corrupt/);
});

test('a refused restore leaves nothing extracted in the cache', async () => {
  const device = await createDevice();

  await assert.rejects(restoreBytes(device, replaceText(await createSampleArchive(), 'crash.log', 'crush.log')));

  assert.deepEqual(device.fileStore.getUris('file:///cache'), ['file:///cache/picked.zip']);
});

test('a restore that fills the disk leaves only the archive', async () => {
  const [device, bytes] = [await createDevice(), await createSampleArchive()];
  device.fileStore.capacityByteCount = bytes.length + 100;

  await assert.rejects(restoreBytes(device, bytes), /writing .* failed/);

  assert.deepEqual([...device.fileStore.contentsByUri.keys()], ['file:///cache/picked.zip']);
});

test('a restore removes the archive that was moved to its directory', async () => {
  const { store, fileStore } = await createDevice();
  await fileStore.writeChunks('file:///cache/picked.zip', [await createSampleArchive()]);
  const uri = await moveToRestoreDirectory(fileStore, 'file:///cache/picked.zip');

  await restoreBackup(store, fileStore, uri);

  assert.deepEqual(fileStore.getUris('file:///cache'), []);
});
