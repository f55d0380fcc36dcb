import assert from 'node:assert/strict';
import { cpSync, mkdtempDisposableSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { createFileSqliteDriver, createTestClientServices, insertIssue } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import { deleteRecord, purgeRecords } from '../index.ts';

function openFileStore(directory) {
  return createTestStore({ ...createTestClientServices(), sqlite: createFileSqliteDriver(directory) });
}

function findFilesWithText(directory, text) {
  return readdirSync(directory).filter((fileName) => readFileSync(join(directory, fileName)).includes(text));
}

test("opening a store erases the text that a kill right after a purge's commit left behind", async () => {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'tracker-test-'));
  using snapshotDirectory = mkdtempDisposableSync(join(tmpdir(), 'tracker-test-'));
  const store = await openFileStore(directory.path);
  const issue = await insertIssue(store, { description: 'confidential' });
  await deleteRecord(store, 'issues', issue.id);
  store.writtenDocuments$.subscribe(() => cpSync(directory.path, snapshotDirectory.path, { recursive: true }));
  await purgeRecords(store, [issue.id]);
  assert.deepEqual(findFilesWithText(snapshotDirectory.path, 'confidential'), ['test.db-wal']);

  await openFileStore(snapshotDirectory.path);

  assert.deepEqual(findFilesWithText(snapshotDirectory.path, 'confidential'), []);
});
