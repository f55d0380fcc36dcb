import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';

import { startTestServer, TEST_CONFIG } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

function refreshTokens({ refreshToken }) {
  return server.postJson('/auth/refresh', { refreshToken });
}

test('an access token expires after 15 minutes', async () => {
  const session = await server.signIn();

  server.clock.offsetMs += 15 * 60_000;

  assert.equal((await session.pullRecords()).statusCode, 401);
});

test('a refresh token stays valid until its successor is used', async () => {
  const session = await server.signIn();
  await refreshTokens(session);

  assert.equal((await refreshTokens(session)).statusCode, 200);
});

test('a superseded refresh token revokes the session', async () => {
  const session = await server.signIn();
  const secondTokens = (await refreshTokens(session)).json();
  const thirdTokens = (await refreshTokens(secondTokens)).json();

  await refreshTokens(session);

  assert.equal((await refreshTokens(thirdTokens)).statusCode, 401);
});

test('a refresh token is not accepted as an access token', async () => {
  const { refreshToken } = await server.signIn();

  const response = await server.app.inject({ url: '/pull', headers: { authorization: `Bearer ${refreshToken}` } });

  assert.equal(response.statusCode, 401);
});

test('signing out invalidates the access token at once', async () => {
  const session = await server.signIn();

  await server.postJson('/auth/sign-out', { refreshToken: session.refreshToken });

  assert.equal((await session.pullRecords()).statusCode, 401);
});

function signToken(token, algorithm, key) {
  return new SignJWT(decodeJwt(token)).setProtectedHeader({ alg: algorithm }).sign(Buffer.from(key));
}

const FORGERIES = {
  'without a signature': (token) => new UnsecuredJWT(decodeJwt(token)).encode(),
  'signed with another key': (token) => signToken(token, 'HS256', 'another-signing-key-of-32-characters'),
  'signed with another algorithm': (token) => signToken(token, 'HS512', TEST_CONFIG.tokenSigningKey),
  'with an altered claim': (token) => {
    const payload = Buffer.from(JSON.stringify({ ...decodeJwt(token), generation: 9 })).toString('base64url');
    return token.replace(/\..+\./, `.${payload}.`);
  },
};

for (const [description, forgeToken] of Object.entries(FORGERIES)) {
  test(`an access token ${description} is refused`, async () => {
    const session = await server.signIn();

    session.headers.authorization = `Bearer ${await forgeToken(session.accessToken)}`;

    assert.equal((await session.pullRecords()).statusCode, 401);
  });

  test(`a refresh token ${description} is refused`, async () => {
    const refreshToken = await forgeToken((await server.signIn()).refreshToken);

    assert.equal((await refreshTokens({ refreshToken })).statusCode, 401);
  });
}
