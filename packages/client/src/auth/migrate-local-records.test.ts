import assert from 'node:assert/strict';
import { test } from 'node:test';

import { insertRecord, MemoryFileStore } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import { deleteRecord, migrateLocalRecords } from '../index.ts';

test("a deleted local copy does not delete the account's record", async () => {
  const [localStore, accountStore] = [await createTestStore(), await createTestStore()];
  const { id } = await insertRecord(accountStore, 'projects');
  await insertRecord(localStore, 'projects', { id });
  await deleteRecord(localStore, 'projects', id);

  await migrateLocalRecords(localStore, accountStore, new MemoryFileStore());

  assert.equal(await accountStore.countRecords('projects'), 1);
});
