import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { editRecord } from '@tracker/domain';
import { buildRecord } from '@tracker/domain/test';

import { startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

const EDIT = { timestamp: '2027-02-01T00:00:00.000Z', deviceId: 'a' };

async function pullRecord(session, id) {
  return (await session.pullRecords()).json().documents.find((record) => record.id === id);
}

test('an accepted push returns no conflict', async () => {
  const session = await server.signIn();

  assert.deepEqual((await session.pushRecords([buildRecord('projects')])).json(), []);
});

test("a stale push returns the server's state as a conflict", async () => {
  const session = await server.signIn();
  const project = buildRecord('projects', { ownerId: session.ownerId });
  const renamedProject = editRecord(project, { name: 'Renamed' }, EDIT);
  await session.pushRecords([renamedProject]);

  assert.deepEqual((await session.pushRecords([project])).json(), [renamedProject]);
});

test("an owner cannot overwrite another owner's record with the same id", async () => {
  const session = await server.signIn();
  const project = buildRecord('projects', { ownerId: session.ownerId });
  await session.pushRecords([project]);

  await (await server.signIn()).pushRecords([editRecord(project, { name: 'Overwritten' }, EDIT)]);

  assert.deepEqual(await pullRecord(session, project.id), project);
});

test('a record without sync metadata edits only the fields that it holds', async () => {
  const session = await server.signIn();
  const project = buildRecord('projects', { description: 'Tide tables' });
  const { type, id, createdAt } = project;
  await session.pushRecords([project]);

  await session.pushRecords([{ type, id, createdAt, updatedAt: EDIT.timestamp, name: 'Renamed' }]);

  assert.partialDeepStrictEqual(await pullRecord(session, id), { name: 'Renamed', description: 'Tide tables' });
});

test('an unknown field is rejected with its name', async () => {
  const project = { ...buildRecord('projects'), color: 'teal' };

  const response = await (await server.signIn()).pushRecords([project]);

  assert.equal(response.statusCode, 422);
  assert.deepEqual(response.json().rejected, [{ id: project.id, reason: 'Unrecognized key: "color"' }]);
});

test('a character that PostgreSQL cannot store becomes U+FFFD', async () => {
  const session = await server.signIn();
  const project = { ...buildRecord('projects'), description: 'a\0b\uD800c😀' };

  await session.pushRecords([project]);

  assert.equal((await pullRecord(session, project.id)).description, 'a\uFFFDb\uFFFDc😀');
});

test('a pushed delete cascades to stored descendants', async () => {
  const session = await server.signIn();
  const project = buildRecord('projects');
  const issue = buildRecord('issues', { projectId: project.id });
  const attachment = buildRecord('attachments', { issueId: issue.id });
  await session.pushRecords([project, issue, attachment]);

  await session.pushRecords([editRecord(project, { deleted: true }, EDIT)]);

  assert.partialDeepStrictEqual(await pullRecord(session, attachment.id), {
    deleted: true,
    deletionRootId: project.id,
  });
});

test('a pushed undelete puts back a cleared reference', async () => {
  const session = await server.signIn();
  const project = editRecord(buildRecord('projects'), { deleted: true }, EDIT);
  const entry = buildRecord('journal_entries', { projectId: project.id });
  await session.pushRecords([project, entry]);
  assert.equal((await pullRecord(session, entry.id)).projectId, null);

  await session.pushRecords([editRecord(project, { deleted: false }, EDIT)]);

  assert.equal((await pullRecord(session, entry.id)).projectId, project.id);
});
