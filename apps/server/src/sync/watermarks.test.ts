import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { buildRecord } from '@tracker/domain/test';

import { createEmail, startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

test('the watermark that a push returned is accepted', async () => {
  const session = await server.signIn();

  session.headers['sync-watermark'] = (await session.pushRecords([buildRecord('projects')])).headers['sync-watermark'];

  assert.equal((await session.pullRecords()).json().checkpoint.updatedAt, session.headers['sync-watermark']);
});

test('the watermark that a pull returned is accepted', async () => {
  const email = createEmail();
  await (await server.signIn(email)).pushRecords([buildRecord('projects')]);
  const session = await server.signIn(email);

  session.headers['sync-watermark'] = (await session.pullRecords()).headers['sync-watermark'];

  assert.equal((await session.pushRecords([])).statusCode, 200);
});

for (const { watermark, expected } of [
  { watermark: '2999-01-01T00:00:00.000Z', expected: 409 },
  { watermark: 'yesterday', expected: 400 },
]) {
  test(`a push with the watermark "${watermark}" gets ${expected} without being stored`, async () => {
    const email = createEmail();
    const session = await server.signIn(email);
    session.headers['sync-watermark'] = watermark;

    assert.equal((await session.pushRecords([buildRecord('projects')])).statusCode, expected);
    assert.deepEqual(await (await server.signIn(email)).pullDocuments(), []);
  });
}
