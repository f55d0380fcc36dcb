import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { editRecord } from '@tracker/domain';
import { buildRecord } from '@tracker/domain/test';

import { startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

const EDIT = { timestamp: '2027-02-01T00:00:00.000Z', deviceId: 'a' };

function setDeleted(record, deleted) {
  return editRecord(record, { deleted, deletionRootId: deleted ? record.id : null }, EDIT);
}

/** Pushes each batch to a new account, and returns the stored records by id. */
async function pushBatches(...batches) {
  const session = await server.signIn();
  for (const batch of batches) assert.equal((await session.pushRecords(batch)).statusCode, 200);
  return new Map((await session.pullDocuments()).map((record) => [record.id, record]));
}

test('the later of two issues with one number gets max+1, counting deleted issues', async () => {
  const duplicate = buildRecord('issues', { number: 1 });

  const stored = await pushBatches(
    [buildRecord('issues', { number: 1 }), buildRecord('issues', { number: 7, deleted: true })],
    [duplicate],
  );

  assert.equal(stored.get(duplicate.id).number, 8);
});

test('renumbering leaves the other numbers of the batch alone', async () => {
  const issues = [1, 2, 3].map((number) => buildRecord('issues', { number }));

  const stored = await pushBatches([buildRecord('issues', { number: 1 })], issues);

  assert.deepEqual(
    issues.map(({ id }) => stored.get(id).number),
    [4, 2, 3],
  );
});

test('an issue keeps a number that only another project uses', async () => {
  const issue = buildRecord('issues', { projectId: buildRecord('projects').id });

  assert.equal((await pushBatches([buildRecord('issues')], [issue])).get(issue.id).number, 1);
});

test('a renumbered issue gets one StageChange, also after a repeated push', async () => {
  const duplicate = buildRecord('issues', { stage: 'coding' });

  const stored = await pushBatches([buildRecord('issues')], [duplicate], [duplicate]);

  const stageChanges = [...stored.values()].filter((record) => record.type === 'stage_changes');
  assert.deepEqual(
    stageChanges.map(({ issueId, from, to, note }) => ({ issueId, from, to, note })),
    [{ issueId: duplicate.id, from: 'coding', to: 'coding', note: 'renumbered' }],
  );
});

for (const { storedLabels, label, expected } of [
  { storedLabels: ['1.0'], label: '1.0', expected: '1.0 (2)' },
  { storedLabels: ['beta'], label: 'BETA', expected: 'BETA (2)' },
  { storedLabels: ['1.0', '1.0 (2)'], label: '1.0', expected: '1.0 (3)' },
  { storedLabels: ['x'.repeat(30)], label: 'x'.repeat(30), expected: `${'x'.repeat(26)} (2)` },
  { storedLabels: [`x${'😀'.repeat(14)}`], label: `x${'😀'.repeat(14)}`, expected: `x${'😀'.repeat(12)} (2)` },
]) {
  test(`a duplicate version label becomes "${expected}"`, async () => {
    const duplicate = buildRecord('versions', { label });

    const stored = await pushBatches(
      storedLabels.map((label) => buildRecord('versions', { label })),
      [duplicate],
      [duplicate],
    );

    assert.equal(stored.get(duplicate.id).label, expected);
  });
}

test('a duplicate build number in one batch gets a suffix', async () => {
  const duplicate = buildRecord('builds');

  assert.equal((await pushBatches([buildRecord('builds'), duplicate])).get(duplicate.id).number, '1 (2)');
});

test('an undeleted version yields its label to the version that took it', async () => {
  const deletedVersion = setDeleted(buildRecord('versions'), true);
  const successor = buildRecord('versions');

  const stored = await pushBatches([deletedVersion], [successor], [setDeleted(deletedVersion, false)]);

  assert.deepEqual([stored.get(successor.id).label, stored.get(deletedVersion.id).label], ['1.0', '1.0 (2)']);
});

test('two versions can swap labels in one push', async () => {
  const [first, second] = ['1.0', '2.0'].map((label) => buildRecord('versions', { label }));

  const stored = await pushBatches(
    [first, second],
    [editRecord(first, { label: '2.0' }, EDIT), editRecord(second, { label: '1.0' }, EDIT)],
  );

  assert.deepEqual([stored.get(first.id).label, stored.get(second.id).label], ['2.0', '1.0']);
});

test('a new reference to a deleted record becomes null', async () => {
  const reporter = setDeleted(buildRecord('reporters'), true);
  const log = buildRecord('email_logs', { reporterId: reporter.id });

  assert.equal((await pushBatches([reporter], [log])).get(log.id).reporterId, null);
});

const kind = buildRecord('issue_kinds');
const deletedKind = setDeleted(kind, true);
const otherKind = buildRecord('issue_kinds');
const issueOfKind = buildRecord('issues', { kindId: kind.id });
const deletedIssue = setDeleted(issueOfKind, true);

for (const { situation, batches, expected } of [
  { situation: 'an issue has it', batches: [[issueOfKind], [deletedKind]], expected: false },
  { situation: 'an issue arrives with it', batches: [[deletedKind], [issueOfKind], [deletedKind]], expected: false },
  {
    situation: 'its issue is undeleted',
    batches: [[deletedIssue, deletedKind], [setDeleted(deletedIssue, false)]],
    expected: false,
  },
  { situation: 'it is the last one', batches: [[setDeleted(otherKind, true)], [deletedKind]], expected: false },
  { situation: 'its issue is deleted with it', batches: [[issueOfKind], [deletedIssue, deletedKind]], expected: true },
]) {
  test(`a deleted kind ${expected ? 'stays deleted' : 'is undeleted'} when ${situation}`, async () => {
    assert.equal((await pushBatches([kind, otherKind], ...batches)).get(kind.id).deleted, expected);
  });
}
