import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { editRecord, findTextConflict, mergeRecords } from '@tracker/domain';

import { insertIssue, insertRecord, MemoryFileStore } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import {
  addTextAttachment,
  createIssueNote,
  deleteAttachment,
  deleteIssueNote,
  restoreRecords,
  setStageChangeNote,
  updateIssue,
  updateIssueNote,
} from '../index.ts';

let store, issue;

beforeEach(async () => {
  store = await createTestStore();
  issue = await insertIssue(store, { updatedAt: '2020-01-01T00:00:00.000Z' });
});

async function insertChild(type, fields = {}) {
  return (await insertRecord(store, type, { issueId: issue.id, ...fields })).id;
}

function getIssue() {
  return store.getRecord('issues', issue.id);
}

for (const [action, runCommand] of Object.entries({
  'adding a note': () => createIssueNote(store, issue.id, 'Found it'),
  'editing a note': async () => updateIssueNote(store, await insertChild('issue_notes'), 'Found it'),
  'deleting a note': async () => deleteIssueNote(store, await insertChild('issue_notes')),
  async 'restoring a note'() {
    const id = store.createId();
    await restoreRecords(store, [await insertChild('issue_notes', { id, deleted: true, deletionRootId: id })]);
  },
  "editing a stage change's note": async () => setStageChangeNote(store, await insertChild('stage_changes'), 'Why'),
  'adding an attachment': () =>
    addTextAttachment(store, new MemoryFileStore(), issue.id, { fileName: 'a.log', text: 'a' }),
  'deleting an attachment': async () => deleteAttachment(store, await insertChild('attachments')),
})) {
  test(`${action} advances only the issue's updatedAt`, async () => {
    await runCommand();

    const updatedIssue = await getIssue();
    assert.ok(updatedIssue.updatedAt > issue.updatedAt);
    assert.deepEqual({ ...updatedIssue, updatedAt: issue.updatedAt }, issue);
  });
}

test('saving a note unchanged leaves the issue as it is', async () => {
  await updateIssueNote(store, await insertChild('issue_notes', { body: 'Same' }), 'Same');

  assert.deepEqual(await getIssue(), issue);
});

test('a note does not move back an updatedAt from a faster clock', async () => {
  issue = await insertIssue(store, { updatedAt: '2999-01-01T00:00:00.000Z' });

  await createIssueNote(store, issue.id, 'Found it');

  assert.deepEqual(await getIssue(), issue);
});

test("a note causes no text conflict with another device's edit of the description", async () => {
  const syncedIssue = await updateIssue(store, issue.id, { description: 'Synced' });
  const context = { timestamp: syncedIssue.updatedAt, deviceId: 'device-b' };
  const remoteIssue = editRecord(syncedIssue, { description: 'Remote' }, context);

  await createIssueNote(store, issue.id, 'Found it');

  assert.equal(findTextConflict(remoteIssue, await getIssue()), null);
  assert.equal(mergeRecords(remoteIssue, await getIssue()).description, 'Remote');
});
