import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { RECORD_TYPES } from '@tracker/domain';
import { buildRecord } from '@tracker/domain/test';

import { startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

async function pullIds(session, query) {
  return (await session.pullRecords(query)).json().documents.map((record) => record.id);
}

test('a pull returns a record of every type as it was pushed', async () => {
  const session = await server.signIn();
  const records = RECORD_TYPES.map((type) => buildRecord(type, { ownerId: session.ownerId }));
  await session.pushRecords(records);

  assert.deepEqual((await session.pullRecords()).json().documents, records);
});

test('a pull continues after its checkpoint', async () => {
  const session = await server.signIn();
  const records = [buildRecord('projects'), buildRecord('projects'), buildRecord('reporters')];
  await session.pushRecords(records);
  const { checkpoint } = (await session.pullRecords({ limit: '2' })).json();

  assert.deepEqual(await pullIds(session, { since: checkpoint.updatedAt }), [records[2].id]);
});

test('`collection` restricts a pull to one type', async () => {
  const session = await server.signIn();
  const reporter = buildRecord('reporters');
  await session.pushRecords([buildRecord('projects'), reporter]);

  assert.deepEqual(await pullIds(session, { collection: 'reporters' }), [reporter.id]);
});

test('a limit over 1000 is refused', async () => {
  const response = await (await server.signIn()).pullRecords({ limit: '5000' });

  assert.equal(response.statusCode, 400);
  assert.match(response.json().message, /limit must be between 1 and 1000, received 5000/);
});

test('a page over 32,000,000 bytes is refused with the limit that fits', async () => {
  const session = await server.signIn();
  // JSON takes six bytes for each control character, so a record has 600,000 bytes and a few hundred more.
  const description = '\u0001'.repeat(100_000);
  for (let batchIndex = 0; batchIndex < 3; batchIndex++)
    await session.pushRecords(Array.from({ length: 20 }, () => buildRecord('projects', { description })));

  const response = await session.pullRecords();

  assert.equal(response.statusCode, 413);
  assert.match(response.json().message, /32000000 bytes: limit must be at most 53 here, received 200/);
});

test("an owner cannot read another owner's records", async () => {
  await (await server.signIn()).pushRecords([buildRecord('projects')]);

  const response = await (await server.signIn()).pullRecords();

  assert.deepEqual(response.json(), { documents: [], checkpoint: null });
});
