import assert from 'node:assert/strict';
import { test } from 'node:test';

import { insertRecord, MemoryFileStore } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import { deleteRecord, getDraft, migrateLocalRecords, saveDraft } from '../index.ts';

test("a deleted local copy does not delete the account's record", async () => {
  const [localStore, accountStore] = [await createTestStore(), await createTestStore()];
  const { id } = await insertRecord(accountStore, 'projects');
  await insertRecord(localStore, 'projects', { id });
  await deleteRecord(localStore, 'projects', id);

  await migrateLocalRecords(localStore, accountStore, new MemoryFileStore());

  assert.equal(await accountStore.countRecords('projects'), 1);
});

const DRAFT_TARGET = { kind: 'journal-entry' };

async function createStoresWithDrafts(accountChanges, localChanges) {
  const [localStore, accountStore] = [await createTestStore(), await createTestStore()];
  await saveDraft(accountStore, DRAFT_TARGET, accountChanges);
  await saveDraft(localStore, DRAFT_TARGET, localChanges);
  return { localStore, accountStore };
}

for (const [account, local, expected] of [
  [{}, { body: 'Local' }, { body: 'Local' }],
  [{ title: 'Account' }, { body: 'Local' }, { title: 'Account', body: 'Local' }],
  [{ body: 'Account' }, { body: 'Local' }, { body: 'Account\n\nLocal' }],
  [{ body: '' }, { body: 'Local' }, { body: 'Local' }],
  [{ title: 'Account' }, { title: 'Local' }, { title: 'Account / Local' }],
  [{ labelsText: 'ui' }, { labelsText: 'sync' }, { labelsText: 'ui, sync' }],
  [{ labelsText: 'build' }, { labelsText: 'ui' }, { labelsText: 'build, ui' }],
  [{ title: 'Fix #123' }, { title: 'Fix #12' }, { title: 'Fix #123 / Fix #12' }],
  [{ category: 'lesson' }, { category: 'idea' }, { category: 'lesson' }],
]) {
  test(`migrating the draft ${JSON.stringify(local)} onto ${JSON.stringify(account)} loses no text`, async () => {
    const { localStore, accountStore } = await createStoresWithDrafts(account, local);

    await migrateLocalRecords(localStore, accountStore, new MemoryFileStore());

    assert.deepEqual(await getDraft(accountStore, DRAFT_TARGET), expected);
  });
}

test("a repeated migration does not repeat a draft's text", async () => {
  const { localStore, accountStore } = await createStoresWithDrafts({ body: 'Account' }, { body: 'Local' });
  await migrateLocalRecords(localStore, accountStore, new MemoryFileStore());

  await migrateLocalRecords(localStore, accountStore, new MemoryFileStore());

  assert.deepEqual(await getDraft(accountStore, DRAFT_TARGET), { body: 'Account\n\nLocal' });
});
