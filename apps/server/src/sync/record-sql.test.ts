import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { editRecord } from '@tracker/domain';
import { buildRecord } from '@tracker/domain/test';

import { startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

// Each has a meaning in an array literal, in JSON or in `format()`.
const SYNTAX_TEXTS = ['NULL', 'null', '{a,"b"}', '\\', '\\"', '\\u0041', "'", '%s %1$I', 'a\n\t\u0001b', '設定 🐛'];

for (const { column, type, buildFields } of [
  { column: 'a text column', type: 'projects', buildFields: (text) => ({ description: text }) },
  { column: 'a nullable text column', type: 'dependencies', buildFields: (text) => ({ versionSpec: text }) },
  {
    column: 'an array column',
    type: 'issues',
    buildFields: (text, index) => ({ labels: [text, 'ui'], number: index + 1 }),
  },
  { column: 'a JSON column', type: 'settings', buildFields: (text) => ({ stageNames: { coding: text } }) },
]) {
  test(`${column} returns syntax characters unchanged`, async () => {
    const session = await server.signIn();
    const records = SYNTAX_TEXTS.map((text, index) =>
      buildRecord(type, { ownerId: session.ownerId, ...buildFields(text, index) }),
    );

    await session.pushRecords(records);

    assert.deepEqual(await session.pullDocuments(type), records);
  });
}

test('a push of several statements stores new and edited records in the order sent', async () => {
  const session = await server.signIn();
  const projects = Array.from({ length: 250 }, () => buildRecord('projects', { ownerId: session.ownerId }));
  await session.pushRecords([projects[150]]);
  const edit = { timestamp: '2027-02-01T00:00:00.000Z', deviceId: 'a' };
  const batch = projects.with(150, editRecord(projects[150], { name: 'Renamed' }, edit));

  await session.pushRecords(batch);

  assert.deepEqual(await session.pullDocuments(), batch);
});
