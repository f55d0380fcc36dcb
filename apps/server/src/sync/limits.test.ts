import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { buildRecord, TIMESTAMP } from '@tracker/domain/test';

import { startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

function buildMap(keyPrefix, size, value) {
  return Object.fromEntries(Array.from({ length: size }, (_, index) => [`${keyPrefix}${index}`, value]));
}

for (const { name, fields, expected } of [
  { name: 'an overlong text', fields: { description: 'x'.repeat(100_001) }, expected: /^description: .*100000/ },
  {
    name: '1,001 field timestamps',
    fields: { fieldTimestamps: buildMap('field', 1001, `${TIMESTAMP}/a`) },
    expected: /^fieldTimestamps: .*1000 entries/,
  },
  {
    name: '1,001 version vector entries',
    fields: { versionVector: buildMap('device', 1001, `${TIMESTAMP}/a`) },
    expected: /^versionVector: .*1000 entries/,
  },
  {
    name: 'a million invalid labels',
    fields: { labels: Array(1_000_000).fill(0) },
    expected: /^labels: .*1000 entries/,
  },
  { name: 'an updatedAt in year 9999', fields: { updatedAt: '9999-12-31T23:59:59.999Z' }, expected: /1000 years/ },
  {
    name: 'a field timestamp in year 9999',
    fields: { fieldTimestamps: { title: '9999-12-31T23:59:59.999Z/a' } },
    expected: /1000 years/,
  },
  {
    name: 'a field timestamp in month 13',
    fields: { fieldTimestamps: { title: '2027-13-01T00:00:00.000Z/a' } },
    expected: /valid timestamp/,
  },
  {
    name: 'the map key "valueOf"',
    fields: { fieldTimestamps: { valueOf: `${TIMESTAMP}/a` } },
    expected: /^fieldTimestamps\.valueOf/,
  },
]) {
  test(`a record with ${name} is rejected with the reason`, async () => {
    const response = await (await server.signIn()).pushRecords([{ ...buildRecord('issues'), ...fields }]);

    assert.equal(response.statusCode, 422);
    assert.match(response.json().rejected[0].reason, expected);
  });
}

test('a record whose merge would exceed a size limit is rejected', async () => {
  const session = await server.signIn();
  const { type, id, createdAt, updatedAt } = buildRecord('settings');
  await session.pushRecords([{ type, id, createdAt, updatedAt, features: buildMap('first', 60, true) }]);

  const response = await session.pushRecords([
    { type, id, createdAt, updatedAt, features: buildMap('second', 60, true) },
  ]);

  assert.deepEqual(response.json().rejected, [{ id, reason: 'features: must hold at most 100 entries' }]);
});

const project = buildRecord('projects');
const reporter = buildRecord('reporters', { id: project.id });

for (const { location, storedRecords, batch } of [
  { location: 'a stored record', storedRecords: [project], batch: [reporter] },
  { location: 'a record of the same batch', storedRecords: [], batch: [project, reporter] },
]) {
  test(`an id that ${location} has under another type is rejected`, async () => {
    const session = await server.signIn();
    await session.pushRecords(storedRecords);

    const response = await session.pushRecords(batch);

    assert.deepEqual(response.json().rejected, [
      { id: project.id, reason: 'id is already used by a record of type projects' },
    ]);
  });
}

test('a push of 1,001 records is refused with the limit', async () => {
  const response = await (await server.signIn()).pushRecords(Array(1001).fill(project));

  assert.equal(response.statusCode, 400);
  assert.match(response.json().message, /at most 1000 records/);
});

test('an oversized push body is refused with the limit', async () => {
  const response = await (await server.signIn()).pushRecords([{ ...project, description: 'x'.repeat(16_000_000) }]);

  assert.equal(response.statusCode, 413);
  assert.match(response.json().message, /at most 16000000 bytes/);
});

async function signInAtRateLimit(context) {
  const minuteStart = Math.floor(Date.now() / 60_000) * 60_000;
  context.mock.method(server.clock, 'getTime', () => minuteStart + server.clock.offsetMs);
  const session = await server.signIn();
  await session.pullRecords();
  await server.database.pool.query('UPDATE session_request_counts SET request_count = 60000');
  return session;
}

test("a session's 60,001st request in a minute is refused with the limit", async (context) => {
  const response = await (await signInAtRateLimit(context)).pullRecords();

  assert.equal(response.statusCode, 429);
  assert.equal(response.headers['retry-after'], '60');
  assert.match(response.json().message, /60000 per 60 s/);
});

test('a rate-limited session is served again in the next minute', async (context) => {
  const session = await signInAtRateLimit(context);

  server.clock.offsetMs += 60_000;

  assert.equal((await session.pullRecords()).statusCode, 200);
});
