import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { createEmail, startSmtpInbox, startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());
beforeEach(() => server.resetRateLimits());

async function getVerifyStatus(attempt) {
  return (await server.postJson('/auth/verify-code', attempt)).statusCode;
}

async function failAttempts({ challengeId }, attemptCount) {
  for (let index = 0; index < attemptCount; index++) await getVerifyStatus({ challengeId, code: 'wrong' });
}

test('a code received over SMTP signs in', async (context) => {
  const inbox = await startSmtpInbox();
  const smtpServer = await startTestServer({ mailer: inbox.mailer });
  context.after(() => Promise.all([smtpServer.close(), inbox.close()]));
  const email = createEmail();
  const { challengeId } = await smtpServer.requestCode(email);

  const response = await smtpServer.postJson('/auth/verify-code', { challengeId, code: inbox.codesByEmail.get(email) });

  assert.deepEqual(Object.keys(response.json()), ['accessToken', 'refreshToken']);
});

test('another spelling of an address reaches the same account', async () => {
  const email = createEmail();

  assert.equal((await server.signIn(` ${email.toUpperCase()} `)).ownerId, (await server.signIn(email)).ownerId);
});

test('a code works once', async () => {
  const attempt = await server.requestCode(createEmail());

  assert.deepEqual([await getVerifyStatus(attempt), await getVerifyStatus(attempt)], [200, 401]);
});

test('a code expires after 10 minutes', async () => {
  const attempt = await server.requestCode(createEmail());

  server.clock.offsetMs += 10 * 60_000;

  assert.equal(await getVerifyStatus(attempt), 401);
});

for (const { failureCount, expected } of [
  { failureCount: 4, expected: 200 },
  { failureCount: 5, expected: 401 },
]) {
  test(`the right code gets ${expected} after ${failureCount} wrong ones`, async () => {
    const attempt = await server.requestCode(createEmail());

    await failAttempts(attempt, failureCount);

    assert.equal(await getVerifyStatus(attempt), expected);
  });
}

test('a new code does not reset the ten daily failures of an address', async () => {
  const email = createEmail();
  await failAttempts(await server.requestCode(email), 5);
  await failAttempts(await server.requestCode(email), 5);

  assert.equal(await getVerifyStatus(await server.requestCode(email)), 429);
});

test('the eleventh code for an address in an hour is refused with Retry-After', async () => {
  const email = createEmail();
  for (let index = 0; index < 10; index++) await server.requestCode(email);

  const response = await server.postJson('/auth/request-code', { email });

  assert.equal(response.statusCode, 429);
  assert.ok(Number(response.headers['retry-after']) > 0);
});

test('the 101st code for an IP address in an hour is refused', async () => {
  for (let index = 0; index < 100; index++) await server.requestCode(createEmail());

  assert.equal((await server.postJson('/auth/request-code', { email: createEmail() })).statusCode, 429);
});

test('only an address in allowedEmails is sent a code', async (context) => {
  const privateServer = await startTestServer({ config: { allowedEmails: ['owner@example.com'] } });
  context.after(() => privateServer.close());

  for (const email of ['owner@example.com', 'stranger@example.com']) await privateServer.requestCode(email);

  assert.deepEqual([...privateServer.codesByEmail.keys()], ['owner@example.com']);
});

test('only five of 100 parallel guesses are compared with the code', async () => {
  const { challengeId } = await server.requestCode(createEmail());

  await Promise.all(
    Array.from({ length: 100 }, (_, index) => getVerifyStatus({ challengeId, code: `guess ${index}` })),
  );

  const { rows } = await server.database.pool.query(
    "SELECT points FROM rate_limits WHERE key LIKE 'failures_per_email:%'",
  );
  assert.deepEqual(rows, [{ points: 5 }]);
});

test('only one of several parallel uses of a code signs in', async () => {
  const attempt = await server.requestCode(createEmail());

  const statuses = await Promise.all(Array.from({ length: 4 }, () => getVerifyStatus(attempt)));

  assert.deepEqual(statuses.sort(), [200, 401, 401, 401]);
});

test('the 1,001st token request from an IP address in a minute is refused with the limit', async () => {
  await server.postJson('/auth/refresh', { refreshToken: 'invalid' });
  await server.database.pool.query('UPDATE rate_limits SET points = 1000');

  const response = await server.postJson('/auth/refresh', { refreshToken: 'invalid' });

  assert.equal(response.statusCode, 429);
  assert.match(response.json().message, /1000 per 60 s/);
});

test('an oversized sign-in request is refused with the limit', async () => {
  const response = await server.postJson('/auth/request-code', { email: 'x'.repeat(16_000) });

  assert.equal(response.statusCode, 413);
  assert.match(response.json().message, /at most 16000 bytes/);
});
