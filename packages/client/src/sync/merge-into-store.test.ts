import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { SEED_KIND_IDS } from '@tracker/domain';

import { createTestClientServices, insertIssue, insertRecord, MemoryFileStore } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import { createBackup, deleteIssueKind, migrateLocalRecords, restoreBackup, updateIssue } from '../index.ts';

async function restoreSource(source, target) {
  const fileStore = new MemoryFileStore();
  await restoreBackup(target, fileStore, await createBackup(source, fileStore));
}

/** The stores of two devices without a server. An edit on `later` is newer than one on `earlier`. */
async function createStores() {
  const services = createTestClientServices();
  services.clock.offsetMs = 60_000;
  return { earlier: await createTestStore(), later: await createTestStore(services, 'device-b') };
}

async function createSharedIssue() {
  const stores = await createStores();
  const issue = await insertIssue(stores.earlier);
  await restoreSource(stores.earlier, stores.later);
  return { ...stores, issue };
}

for (const [name, mergeSource] of Object.entries({
  'a restore': restoreSource,
  'a migration': (source, target) => migrateLocalRecords(source, target, new MemoryFileStore()),
})) {
  describe(name, () => {
    for (const [sourceName, targetName] of [
      ['earlier', 'later'],
      ['later', 'earlier'],
    ]) {
      test(`keeps both concurrent texts when it brings the ${sourceName} one`, async () => {
        const { issue, ...stores } = await createSharedIssue();
        const target = stores[targetName];
        await updateIssue(stores.earlier, issue.id, { description: 'Earlier' });
        await updateIssue(stores.later, issue.id, { description: 'Later' });

        await mergeSource(stores[sourceName], target);

        assert.equal((await target.getRecord('issues', issue.id)).description, 'Later');
        assert.partialDeepStrictEqual(await target.findRecords('text_conflicts'), [{ text: 'Earlier' }]);
      });
    }

    for (const runCount of [1, 2]) {
      test(`leaves an issue whose number is taken at max+1 after run ${runCount}`, async () => {
        const { earlier: source, later: target, issue } = await createSharedIssue();
        const { id } = await insertIssue(source, { projectId: issue.projectId, number: 2 });
        await insertIssue(target, { projectId: issue.projectId, number: 2 });

        for (let runIndex = 0; runIndex < runCount; runIndex++) await mergeSource(source, target);

        assert.equal((await target.getRecord('issues', id)).number, 3);
      });
    }

    for (const { type, field } of [
      { type: 'versions', field: 'label' },
      { type: 'builds', field: 'number' },
    ]) {
      test(`adds a suffix to a new record of ${type} whose ${field} is taken`, async () => {
        const { earlier: target, later: source } = await createStores();
        const { id } = await insertRecord(source, type, { [field]: '2' });
        await insertRecord(target, type, { [field]: '2' });

        await mergeSource(source, target);

        assert.equal((await target.getRecord(type, id))[field], '2 (2)');
      });

      test(`adds a suffix to a renamed record of ${type} whose ${field} is taken`, async () => {
        const { earlier: target, later: source } = await createStores();
        const record = await insertRecord(source, type);
        await restoreSource(source, target);
        await source.runTransaction((transaction) => transaction.updateRecord(record, { [field]: '2' }));
        await insertRecord(target, type, { [field]: '2' });

        await mergeSource(source, target);

        assert.equal((await target.getRecord(type, record.id))[field], '2 (2)');
      });
    }

    test('undeletes the kind of an issue that it adds', async () => {
      const { earlier: source, later: target } = await createStores();
      await insertIssue(source, { kindId: SEED_KIND_IDS.task });
      await deleteIssueKind(target, SEED_KIND_IDS.task);

      await mergeSource(source, target);

      assert.ok(await target.findRecord('issue_kinds', SEED_KIND_IDS.task));
    });
  });
}
