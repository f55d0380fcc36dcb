import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { SEED_KIND_IDS } from '@tracker/domain';
import { firstValueFrom } from 'rxjs';
import sql from 'sql-template-tag';

import { importFixture } from '../../test/import-fixtures.ts';
import { insertIssue, insertRecord, insertVersion } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import {
  deleteIssueKind,
  deleteRecord,
  getNextIssueNumber,
  observeRecentDeletions,
  purgeListedDeletions,
  purgeRecords,
  restoreRecords,
  setFeatureEnabled,
  undoLastImport,
} from '../index.ts';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function deleteRecords(...records) {
  for (const { type, id } of records) await deleteRecord(store, type, id);
}

async function getListedIds() {
  return (await firstValueFrom(observeRecentDeletions(store, 50))).map(({ record }) => record.id);
}

function getPurgedIds() {
  return store.executeSql(sql`SELECT id FROM records WHERE document ->> '$.record.purgedAt' IS NOT NULL`);
}

test('restoring a project leaves out an issue that was deleted before it', async () => {
  const project = await insertRecord(store, 'projects');
  const issue = await insertIssue(store, { projectId: project.id });
  await deleteRecords(await insertIssue(store, { projectId: project.id }), project);

  await restoreRecords(store, [project.id]);

  assert.deepEqual(await store.findRecords('issues'), [issue]);
});

test('restoring a version puts back the links that its deletion cleared', async () => {
  const version = await insertVersion(store);
  const issue = await insertIssue(store, { versionId: version.id, affectedVersionId: version.id });
  await deleteRecords(version);

  await restoreRecords(store, [version.id]);

  assert.deepEqual(await store.getRecord('issues', issue.id), issue);
});

for (const { type, field, expected } of [
  { type: 'versions', field: 'label', expected: '1.0 (2)' },
  { type: 'builds', field: 'number', expected: '1 (2)' },
]) {
  test(`a restored record of ${type} whose ${field} has been reused gets a suffix`, async () => {
    const record = await insertRecord(store, type);
    await deleteRecords(record);
    await insertRecord(store, type);

    await restoreRecords(store, [record.id]);

    assert.equal((await store.getRecord(type, record.id))[field], expected);
  });
}

test('restoring an issue brings back its deleted kind', async () => {
  const issue = await insertIssue(store, { kindId: SEED_KIND_IDS.task });
  await deleteRecords(issue);
  await deleteIssueKind(store, SEED_KIND_IDS.task);

  await restoreRecords(store, [issue.id]);

  assert.ok(await store.findRecord('issue_kinds', SEED_KIND_IDS.task));
});

for (const [name, blockRestore] of Object.entries({
  'is purged': (issue) => purgeRecords(store, [issue.id]),
  'has a deleted project': (issue) => deleteRecord(store, 'projects', issue.projectId),
})) {
  test(`restoreRecords refuses an issue that ${name}`, async () => {
    const issue = await insertIssue(store);
    await deleteRecords(issue);
    await blockRestore(issue);

    await assert.rejects(restoreRecords(store, [issue.id]), { code: 'record_not_found' });
  });
}

test("a purged issue's number is not reused", async () => {
  const issue = await insertIssue(store, { number: 7 });
  await deleteRecords(issue);

  await purgeRecords(store, [issue.id]);

  assert.equal(await getNextIssueNumber(store, issue.projectId), 8);
});

test('purgeRecords skips a record that is not deleted', async () => {
  const issue = await insertIssue(store);

  await purgeRecords(store, [issue.id]);

  assert.deepEqual(await store.findRecord('issues', issue.id), issue);
});

test('purgeListedDeletions purges a listed deletion', async () => {
  await deleteRecords(await insertRecord(store, 'journal_entries'));

  await purgeListedDeletions(store);

  assert.equal((await getPurgedIds()).length, 1);
});

test('the list holds the deleted record without those deleted with it', async () => {
  const { projectId } = await insertIssue(store);

  await deleteRecord(store, 'projects', projectId);

  assert.deepEqual(await getListedIds(), [projectId]);
});

for (const [name, deleteUnlisted] of Object.entries({
  'a resolved text conflict': async () => deleteRecords(await insertRecord(store, 'text_conflicts')),
  'a stage change': async () => deleteRecords(await insertRecord(store, 'stage_changes')),
  async 'the issues of an undone import'() {
    await importFixture(store, 'gitlab.csv', { projectId: (await insertRecord(store, 'projects')).id });
    const others = [...(await store.findRecords('versions')), ...(await store.findRecords('reporters'))];
    await undoLastImport(store);
    await purgeRecords(
      store,
      others.map(({ id }) => id),
    );
  },
  async 'a record of a feature that is off'() {
    await deleteRecords(await insertRecord(store, 'journal_entries'));
    await setFeatureEnabled(store, 'journal', false);
  },
})) {
  test(`the list leaves out ${name}`, async () => {
    await deleteUnlisted();

    assert.deepEqual(await getListedIds(), []);
  });

  test(`purgeListedDeletions leaves ${name}`, async () => {
    await deleteUnlisted();
    const expected = await getPurgedIds();

    await purgeListedDeletions(store);

    assert.deepEqual(await getPurgedIds(), expected);
  });
}
