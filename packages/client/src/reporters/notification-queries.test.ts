import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Issue } from '@tracker/domain';
import { firstValueFrom } from 'rxjs';

import { createTestClientServices, insertIssue, insertRecord, insertVersion } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import { getReportersToNotify, logEmail, observeReporterMessages, releaseVersion, updateVersion } from '../index.ts';

// `node --test` runs each file in its own process.
process.env.TZ = 'UTC';

/** Version 1.0 is marked as released at noon on 7 January. */
async function createFixture() {
  const clock = { getTime: () => Date.parse('2027-01-07T12:00:00.000Z') };
  const store = await createTestStore({ ...createTestClientServices(), clock });
  const { projectId, id: versionId } = await insertVersion(store, { label: '1.0' });
  const { id: reporterId } = await insertRecord(store, 'reporters', { name: 'Tester', email: 'tester@example.com' });
  await releaseVersion(store, versionId, { nextVersion: null });

  function insertFixedIssue(overrides: Partial<Issue> = {}) {
    return insertIssue(store, { projectId, versionId, reporterId, stage: 'closed', resolution: 'fixed', ...overrides });
  }

  async function getSummaries() {
    const notifications = await getReportersToNotify(store, versionId);
    return notifications.map(({ reporter, issues }) => `${reporter.name}: ${issues.map((issue) => issue.number)}`);
  }
  return { store, versionId, reporterId, insertFixedIssue, getSummaries };
}

test('getReportersToNotify gives each reporter only their own issues', async () => {
  const { store, insertFixedIssue, getSummaries } = await createFixture();
  await insertFixedIssue({ reporterId: (await insertRecord(store, 'reporters', { name: 'Customer' })).id });
  await insertFixedIssue();
  await insertFixedIssue();

  assert.deepEqual(await getSummaries(), ['Customer: 1', 'Tester: 2,3']);
});

test("getReportersToNotify drafts one message for all of a reporter's issues", async () => {
  const { store, versionId, insertFixedIssue } = await createFixture();
  await insertFixedIssue({ title: 'Crash' });
  await insertFixedIssue({ title: 'Hang' });

  const [notification] = await getReportersToNotify(store, versionId);

  assert.equal(notification?.subject, '[Tidepool v1.0] 2 issues you reported are resolved');
  assert.match(notification.body, /^Hi Tester,.*• Crash \(#1\)\n• Hang \(#2\)/s);
});

for (const [description, overrides] of [
  ['an open issue', { stage: 'testing', resolution: null }],
  ["an issue that won't be fixed", { resolution: 'wont_fix' }],
  ['a duplicate without an original', { resolution: 'duplicate' }],
  ['an issue outside the version', { versionId: null }],
  ['an issue without a reporter', { reporterId: null }],
] as const) {
  test(`getReportersToNotify omits ${description}`, async () => {
    const { insertFixedIssue, getSummaries } = await createFixture();
    await insertFixedIssue(overrides);

    assert.deepEqual(await getSummaries(), []);
  });
}

for (const chainLength of [1, 2]) {
  test(`getReportersToNotify follows a duplicate chain of length ${chainLength} to a fixed issue`, async () => {
    const { reporterId, insertFixedIssue, getSummaries } = await createFixture();
    let issue = await insertFixedIssue({ reporterId: null });
    for (let index = 1; index <= chainLength; index++) {
      issue = await insertFixedIssue({
        versionId: null,
        resolution: 'duplicate',
        duplicateOfIssueId: issue.id,
        reporterId: index === chainLength ? reporterId : null,
      });
    }

    assert.deepEqual(await getSummaries(), [`Tester: ${issue.number}`]);
  });
}

test('getReportersToNotify is empty for an unreleased version', async () => {
  const { store, versionId, insertFixedIssue, getSummaries } = await createFixture();
  await insertFixedIssue();
  await updateVersion(store, versionId, { status: 'in_progress' });

  assert.deepEqual(await getSummaries(), []);
});

for (const [description, releasedAt, sentAt, expected] of [
  ['earlier on the day of the release', '2027-01-07', '2027-01-07T09:00:00.000Z', ['Tester: 1']],
  ['after the release', '2027-01-07', '2027-01-07T12:05:00.000Z', []],
  ['before a backdated release', '2027-01-05', '2027-01-04T23:00:00.000Z', ['Tester: 1']],
  ['after a backdated release', '2027-01-05', '2027-01-05T09:00:00.000Z', []],
] as const) {
  test(`getReportersToNotify lists ${expected.length} after an e-mail ${description}`, async () => {
    const { store, versionId, reporterId, insertFixedIssue, getSummaries } = await createFixture();
    await updateVersion(store, versionId, { releasedAt });
    await insertRecord(store, 'email_logs', { issueId: (await insertFixedIssue()).id, reporterId, sentAt });

    assert.deepEqual(await getSummaries(), expected);
  });
}

test('observeReporterMessages lists a message about two issues once', async () => {
  const { store, reporterId, insertFixedIssue } = await createFixture();
  const issueIds = [(await insertFixedIssue()).id, (await insertFixedIssue()).id];
  await logEmail(store, { reporterId, issueIds, subject: 'Fixed' });

  const messages = await firstValueFrom(observeReporterMessages(store, reporterId, 50));

  assert.deepEqual(
    messages.map((message) => message.issueCount),
    [2],
  );
});
