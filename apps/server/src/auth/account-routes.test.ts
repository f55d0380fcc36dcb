import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { RECORD_TYPES } from '@tracker/domain';
import { buildRecord } from '@tracker/domain/test';
import { decodeJwt } from 'jose';

import { createEmail, dumpDatabase, startTestServer, TEST_CONFIG } from '../../test/index.ts';
import { computeHmac } from './email-hash.ts';

const server = await startTestServer();
after(() => server.close());

function getSessionId({ accessToken }) {
  return decodeJwt(accessToken).sid;
}

function sendDelete({ headers }, url) {
  return server.app.inject({ method: 'DELETE', url, headers });
}

async function signInTwice(email = createEmail()) {
  return [await server.signIn(email), await server.signIn(email)];
}

/** The statuses of a pull and of a refresh. */
async function getStatuses(session) {
  const responses = [await session.pullRecords(), await server.postJson('/auth/refresh', session)];
  return responses.map((response) => response.statusCode);
}

async function getDumpText() {
  return JSON.stringify(await dumpDatabase(server.database));
}

test("/auth/sessions lists only the account's sessions, the current one first", async () => {
  const email = createEmail();
  const session = await server.signIn(email);
  const attempt = { ...(await server.requestCode(email)), deviceName: 'Tablet' };
  const tablet = (await server.postJson('/auth/verify-code', attempt)).json();
  await server.signIn();

  const sessions = (await server.app.inject({ url: '/auth/sessions', headers: session.headers })).json();

  assert.equal(sessions.length, 2);
  assert.partialDeepStrictEqual(sessions, [
    { id: getSessionId(session), deviceName: null, isCurrent: true },
    { id: getSessionId(tablet), deviceName: 'Tablet', isCurrent: false },
  ]);
});

test("a refresh advances the session's lastUsedAt", async () => {
  const [session, otherSession] = await signInTwice();
  server.clock.offsetMs += 60_000;
  const refreshTime = server.clock.getTime();

  await server.postJson('/auth/refresh', otherSession);

  const [, { lastUsedAt }] = (await server.app.inject({ url: '/auth/sessions', headers: session.headers })).json();
  assert.ok(Date.parse(lastUsedAt) >= refreshTime);
});

test('a revoked session gets 401 at once', async () => {
  const [session, lostSession] = await signInTwice();

  await sendDelete(session, `/auth/sessions/${getSessionId(lostSession)}`);

  assert.deepEqual(await getStatuses(lostSession), [401, 401]);
});

test("another owner's session cannot be revoked", async () => {
  const session = await server.signIn();

  const response = await sendDelete(await server.signIn(), `/auth/sessions/${getSessionId(session)}`);

  assert.equal(response.statusCode, 404);
  assert.deepEqual(await getStatuses(session), [200, 200]);
});

test('a malformed session id gives 400', async () => {
  assert.equal((await sendDelete(await server.signIn(), '/auth/sessions/1')).statusCode, 400);
});

for (const [method, url] of [
  ['GET', '/auth/sessions'],
  ['DELETE', '/auth/sessions/11111111-1111-7111-8111-111111111111'],
  ['DELETE', '/account'],
]) {
  test(`${method} ${url} requires an access token`, async () => {
    assert.equal((await server.app.inject({ method, url })).statusCode, 401);
  });
}

test('a session of a deleted account gets 410, also after the address has a new account', async () => {
  const email = createEmail();
  const [session, otherSession] = await signInTwice(email);

  await sendDelete(session, '/account');
  await server.signIn(email);

  assert.deepEqual(await getStatuses(otherSession), [410, 410]);
});

test('a database dump holds nothing of a deleted account', async () => {
  const email = createEmail();
  const session = await server.signIn(email);
  await session.pushRecords([
    ...RECORD_TYPES.map((type) => buildRecord(type)),
    buildRecord('projects', { name: 'Secret' }),
  ]);
  await server.requestCode(email);
  const values = [session.ownerId, getSessionId(session), computeHmac(TEST_CONFIG.emailHashKey, email), 'Secret'];
  const previousDump = await getDumpText();
  assert.ok(values.every((value) => previousDump.includes(value)));

  await sendDelete(session, '/account');

  const dump = await getDumpText();
  assert.deepEqual(
    values.filter((value) => dump.includes(value)),
    [],
  );
});

test("deleting an account keeps another owner's records", async () => {
  const session = await server.signIn();
  await session.pushRecords([buildRecord('projects')]);

  await sendDelete(await server.signIn(), '/account');

  assert.equal((await session.pullDocuments()).length, 1);
});

const REQUESTS = {
  push: (session) => session.pushRecords([buildRecord('projects')]),
  deletion: (session) => sendDelete(session, '/account'),
};

async function assertWaitingCount(expectedCount) {
  const { rowCount } = await server.database.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  assert.equal(rowCount, expectedCount);
}

for (const { order, expectedStatuses } of [
  { order: ['push', 'deletion'], expectedStatuses: [200, 204] },
  { order: ['deletion', 'push'], expectedStatuses: [204, 410] },
]) {
  test(`a ${order[1]} that waits for a concurrent ${order[0]} leaves no row`, async (context) => {
    const session = await server.signIn();
    const client = await server.database.pool.connect();
    context.after(() => client.release(true));
    await client.query('BEGIN');
    await client.query('SELECT FROM owners WHERE id = $1 FOR UPDATE', [session.ownerId]);

    const statuses = [];
    for (const name of order) {
      statuses.push(REQUESTS[name](session).then((response) => response.statusCode));
      await context.waitFor(() => assertWaitingCount(statuses.length), { timeout: 10_000 });
    }
    await client.query('COMMIT');

    assert.deepEqual(await Promise.all(statuses), expectedStatuses);
    assert.ok(!(await getDumpText()).includes(session.ownerId));
  });
}
