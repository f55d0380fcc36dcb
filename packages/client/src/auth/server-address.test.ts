import assert from 'node:assert/strict';
import { test } from 'node:test';

import { firstValueFrom } from 'rxjs';

import { createTestClientServices, FakeServer, insertRecord, signIn } from '../../test/index.ts';
import { createTestSessionManager } from '../../test/test-store.ts';
import { normalizeServerUrl } from './server-address.ts';

const OWN_SERVER_URL = 'https://own.example.com';

for (const [address, expected] of [
  [' Own.Example.com ', OWN_SERVER_URL],
  ['https://own.example.com:443/', OWN_SERVER_URL],
  ['own.example.com:8443/tracker/', 'https://own.example.com:8443/tracker'],
]) {
  test(`"${address}" is normalized to ${expected}`, () => {
    assert.equal(normalizeServerUrl(address), expected);
  });
}

// Node's parser would percent-encode the space and remove the tab.
for (const address of ['own.example.com/my tracker', 'own.exam\tple.com']) {
  test(`normalizeServerUrl rejects the white space in ${JSON.stringify(address)}`, () => {
    assert.throws(() => normalizeServerUrl(address), { code: 'invalid_url' });
  });
}

for (const { address = OWN_SERVER_URL, fetch, code } of [
  { address: 'own example', code: 'invalid_url' },
  { address: 'ftp://own.example.com', code: 'invalid_url' },
  { address: 'https://user@own.example.com', code: 'invalid_url' },
  { address: 'http://own.example.com', code: 'https_required' },
  { fetch: () => Promise.reject(new TypeError()), code: 'unreachable' },
  { fetch: async () => new Response('<html>'), code: 'unexpected_response' },
  { fetch: async () => new Response('Bad Gateway', { status: 502 }), code: 'server_unavailable' },
  { fetch: async () => Response.json({ message: '' }, { status: 503 }), code: 'database_unavailable' },
  { fetch: async () => Response.json({ schemaVersion: 0 }), code: 'server_outdated' },
]) {
  test(`setServerAddress rejects "${address}" with ${code}`, async () => {
    const sessionManager = await createTestSessionManager({ ...createTestClientServices(), fetch });

    await assert.rejects(sessionManager.setServerAddress(address), { code });
  });
}

test('a development build accepts a server without TLS', async () => {
  const sessionManager = await createTestSessionManager({ ...createTestClientServices(), isHttpAllowed: true });

  await sessionManager.setServerAddress('http://own.example.com');

  assert.equal(sessionManager.getServerUrl(), 'http://own.example.com');
});

test('an account with the same id on another server has its own database', async () => {
  const server = new FakeServer();
  const sessionManager = await createTestSessionManager(createTestClientServices(server));
  await insertRecord((await signIn(sessionManager)).store, 'projects');
  await sessionManager.signOut({ eraseData: false });
  await sessionManager.setServerAddress(OWN_SERVER_URL);

  const { store } = await signIn(sessionManager);

  assert.equal(await store.countRecords('projects'), 0);
});

async function syncWithOutdatedServer() {
  const server = new FakeServer();
  server.schemaVersion--;
  const { syncEngine } = await signIn(await createTestSessionManager(createTestClientServices(server)));
  await syncEngine.syncNow();
  return { server, syncEngine };
}

test('a server with an older schema is sent no record', async () => {
  const { server } = await syncWithOutdatedServer();

  assert.deepEqual(server.requestUrls, ['https://sync.example.com/health']);
});

test('sync resumes once the server is upgraded', async () => {
  const { server, syncEngine } = await syncWithOutdatedServer();
  server.schemaVersion++;

  await syncEngine.syncNow();

  assert.partialDeepStrictEqual(await firstValueFrom(syncEngine.observeStatus()), { failure: null, pendingCount: 0 });
});
