import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { buildRecord } from '@tracker/domain/test';

import { createEmail, dumpDatabase, startSmtpInbox, startTestServer } from '../../test/index.ts';

const inbox = await startSmtpInbox();
const server = await startTestServer({ mailer: inbox.mailer });
after(() => Promise.all([server.close(), inbox.close()]));

/** Runs every sign-in request, with failures among them. Returns a pattern for each secret that was involved. */
async function runSignInRequests() {
  const email = createEmail();
  const { challengeId } = await server.requestCode(email);
  const code = inbox.codesByEmail.get(email);
  await server.postJson('/auth/verify-code', { challengeId, code: 'wrong' });
  const tokens = (await server.postJson('/auth/verify-code', { challengeId, code })).json();
  const nextTokens = (await server.postJson('/auth/refresh', tokens)).json();
  await server.app.inject({ url: '/pull', headers: { authorization: `Bearer ${nextTokens.accessToken}` } });
  await server.requestCode(email);
  const unusedCode = inbox.codesByEmail.get(email);
  inbox.refusedEmails.add(email);
  await server.requestCode(email);

  const secrets = [email, ...Object.values(tokens), ...Object.values(nextTokens)];
  // Six digits also occur by chance inside ids and timestamps.
  return [...secrets.map((secret) => new RegExp(RegExp.escape(secret))), new RegExp(`\\b(${code}|${unusedCode})\\b`)];
}

test('the log holds no address, code or token', async () => {
  for (const pattern of await runSignInRequests()) assert.doesNotMatch(server.logLines.join(''), pattern);
});

test('a database dump holds no address, code or token', async () => {
  const patterns = await runSignInRequests();

  const dump = Object.values(await dumpDatabase(server.database)).join('\n');

  for (const pattern of patterns) assert.doesNotMatch(dump, pattern);
});

test('the log of a database error holds no record text', async (context) => {
  const failingServer = await startTestServer();
  context.after(() => failingServer.close());
  await failingServer.database.pool.query('ALTER TABLE projects ADD CHECK (description::integer > 0)');

  await (await failingServer.signIn()).pushRecords([buildRecord('projects', { description: 'Private text' })]);

  assert.match(failingServer.logLines.join(''), /request failed/);
  assert.doesNotMatch(failingServer.logLines.join(''), /Private text/);
});

test("a recipient that SMTP refuses gives a 503 without SMTP's reply", async () => {
  const email = createEmail();
  inbox.refusedEmails.add(email);

  const response = await server.postJson('/auth/request-code', { email });

  assert.equal(response.statusCode, 503);
  assert.deepEqual(response.json(), { message: 'the sign-in code could not be sent' });
});
