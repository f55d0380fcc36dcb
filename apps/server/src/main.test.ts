import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { createServerEnvironment, startTestServer, TEST_CONFIG } from '../test/index.ts';
import { verifyEmailHashKey } from './auth/email-hash.ts';

const server = await startTestServer();
after(() => server.close());

const REQUIRED_VARIABLES = createServerEnvironment(server.databaseUrl);

function runProductionEntryPoint(overrides) {
  const env = { ...REQUIRED_VARIABLES, PORT: '0', ...overrides };
  return spawnSync(process.execPath, [join(import.meta.dirname, 'main.ts')], {
    env,
    encoding: 'utf8',
    timeout: 60_000,
  });
}

for (const variable of Object.keys(REQUIRED_VARIABLES)) {
  test(`the server refuses to start without ${variable}`, () => {
    const { status, stderr } = runProductionEntryPoint({ [variable]: undefined });

    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`${variable} is required`));
  });
}

test('a failed database connection is reported with its host', () => {
  const { stderr } = runProductionEntryPoint({ DATABASE_URL: `${server.databaseUrl}_missing` });

  assert.match(stderr, /^Cannot connect to PostgreSQL at \S+:\d+ \(DATABASE_URL\): .+\n$/);
});

test('the server refuses to start with a changed EMAIL_HASH_KEY', async () => {
  await verifyEmailHashKey(server.database, TEST_CONFIG.emailHashKey);

  const { stderr } = runProductionEntryPoint({ EMAIL_HASH_KEY: 'another-email-hash-key-of-32-characters' });

  assert.match(stderr, /EMAIL_HASH_KEY differs/);
});

test('/health reports the schema version', async () => {
  assert.deepEqual((await server.app.inject('/health')).json(), { schemaVersion: 2 });
});
