import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { editRecord } from '@tracker/domain';
import { buildRecord, TIMESTAMP } from '@tracker/domain/test';

import { dumpDatabase, startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

const LATER_EDIT = { timestamp: '2027-02-01T00:00:00.000Z', deviceId: 'b' };

let session, project, issue;

beforeEach(async () => {
  session = await server.signIn();
  project = buildRecord('projects', { name: 'secret name' });
  issue = buildRecord('issues', { projectId: project.id, number: 7, description: 'secret description' });
  const deletedNote = buildRecord('issue_notes', { issueId: issue.id, body: 'secret note', deleted: true });
  const conflict = buildRecord('text_conflicts', { recordId: issue.id, text: 'secret conflict' });
  await session.pushRecords([project, issue, deletedNote, conflict]);
  await session.pushRecords([{ ...project, purgedAt: TIMESTAMP }]);
});

async function getDumpText() {
  return JSON.stringify(await dumpDatabase(server.database));
}

test('a pushed purge erases the text of everything under the record', async () => {
  assert.doesNotMatch(await getDumpText(), /secret/);
});

test('a purged issue keeps its number', async () => {
  assert.partialDeepStrictEqual(await session.pullDocuments('issues'), [
    { id: issue.id, number: 7, purgedAt: TIMESTAMP },
  ]);
});

for (const [name, buildLateRecord] of Object.entries({
  'a stale copy': () => issue,
  'a later edit': () => editRecord(issue, { description: 'secret edit' }, LATER_EDIT),
  'a later undelete': () => editRecord({ ...project, deleted: true }, { deleted: false }, LATER_EDIT),
  'a new child': () => buildRecord('issue_notes', { issueId: issue.id, body: 'secret child' }),
  'a new text conflict': () => buildRecord('text_conflicts', { recordId: issue.id, text: 'secret text' }),
})) {
  test(`${name} that arrives after the purge is stored as purged`, async () => {
    const response = await session.pushRecords([buildLateRecord()]);

    assert.partialDeepStrictEqual(response.json(), [{ deleted: true, purgedAt: TIMESTAMP }]);
    assert.doesNotMatch(await getDumpText(), /secret/);
  });
}
