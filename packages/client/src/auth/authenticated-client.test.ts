import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createTestClientServices, FakeServer, VALID_CODE } from '../../test/index.ts';
import { createHttpClient, HttpError, NetworkError } from '../http/http-client.ts';
import { AuthenticatedClient } from './authenticated-client.ts';
import { saveTokens } from './token-storage.ts';

const REQUEST = { method: 'GET', path: '/pull' } as const;

async function createClientWithExpiredToken() {
  const { authApi, fetch } = new FakeServer();
  const { keychain, serverUrl } = createTestClientServices();
  await saveTokens(keychain, await authApi.verifyCode({ challengeId: 'developer@example.com', code: VALID_CODE }));
  authApi.validAccessTokens.clear();
  const onSessionEnded = mock.fn();
  const client = new AuthenticatedClient({
    httpClient: createHttpClient(fetch, serverUrl),
    authApi,
    keychain,
    onSessionEnded,
  });
  return { client, refresh: mock.method(authApi, 'refresh'), onSessionEnded };
}

test('concurrent requests with an expired token share one refresh', async () => {
  const { client, refresh } = await createClientWithExpiredToken();

  await Promise.all(Array.from({ length: 5 }, () => client.sendRequest(REQUEST)));

  assert.equal(refresh.mock.callCount(), 1);
});

for (const error of [
  new HttpError({ status: 429, headers: new Headers(), text: '{}' }),
  new HttpError({ status: 500, headers: new Headers(), text: '{}' }),
  new NetworkError('timeout'),
]) {
  test(`a refresh that fails with "${error.message}" is not a refusal`, async () => {
    const { client, refresh, onSessionEnded } = await createClientWithExpiredToken();
    refresh.mock.mockImplementation(() => Promise.reject(error));

    await assert.rejects(client.sendRequest(REQUEST), error);

    assert.equal(onSessionEnded.mock.callCount(), 0);
  });
}
