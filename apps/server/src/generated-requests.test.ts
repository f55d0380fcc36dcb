import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { RECORD_SCHEMAS, RECORD_TYPES } from '@tracker/domain';
import { buildRecord, TIMESTAMP } from '@tracker/domain/test';
import * as fc from 'fast-check';

import { startTestServer } from '../test/index.ts';

const server = await startTestServer();
after(() => server.close());
beforeEach(() => server.resetRateLimits());

const idArbitrary = fc.constantFrom(
  ...Array.from({ length: 90 }, (_, index) => `00000000-0000-7000-8000-0000000000${index + 10}`),
);
const timestampArbitrary = fc.oneof(
  fc
    .date({ noInvalidDate: true, min: new Date('0000-01-01'), max: new Date('3100-01-01') })
    .map((date) => date.toISOString()),
  fc.constantFrom('9999-12-31T23:59:59.999Z', '2027-02-30T00:00:00Z', '2027-01-07T10:00:00.123456789Z', '0001-01-01'),
);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '\0', '\uD800', "'; --", '\\u0000', 'valueOf', 'constructor', 'closed', 'a@example.com'),
  fc.constantFrom(...RECORD_TYPES),
  idArbitrary,
  timestampArbitrary,
);
const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, true, 0, -1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308),
  fc.array(textArbitrary, { maxLength: 3 }),
  fc.dictionary(textArbitrary, fc.oneof(fc.boolean(), fc.constant(`${TIMESTAMP}/a`), fc.array(idArbitrary)), {
    maxKeys: 2,
  }),
);

/** A valid record with up to two fields replaced, so that many of them reach the database. */
const recordArbitrary = fc
  .constantFrom(...RECORD_TYPES)
  .chain((type) =>
    fc
      .tuple(
        idArbitrary,
        fc.dictionary(fc.constantFrom(...Object.keys(RECORD_SCHEMAS[type].shape)), valueArbitrary, { maxKeys: 2 }),
      )
      .map(([id, fields]) => ({ ...buildRecord(type, { id }), ...fields })),
  );

const fieldsArbitrary = fc.record(
  {
    email: fc.oneof(fc.emailAddress(), valueArbitrary),
    challengeId: textArbitrary,
    code: textArbitrary,
    deviceName: valueArbitrary,
    refreshToken: textArbitrary,
  },
  { requiredKeys: [] },
);

const requestArbitrary = fc.record({
  payload: fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fieldsArbitrary.map((fields) => JSON.stringify(fields)),
  ),
  query: fc.record(
    { collection: textArbitrary, since: timestampArbitrary, limit: fc.oneof(textArbitrary, fc.nat(1100).map(String)) },
    { requiredKeys: [] },
  ),
  headers: fc.oneof(
    { weight: 3, arbitrary: fc.constant({}) },
    {
      weight: 1,
      arbitrary: fc.dictionary(
        fc.constantFrom('authorization', 'content-type', 'origin', 'sync-watermark'),
        fc.string(),
      ),
    },
  ),
});

for (const [method, url] of [
  ['POST', '/auth/request-code'],
  ['POST', '/auth/verify-code'],
  ['POST', '/auth/refresh'],
  ['POST', '/auth/sign-out'],
  ['POST', '/push'],
  ['GET', '/pull'],
  ['GET', '/health'],
  ['GET', '/openapi.json'],
  ['GET', '/auth/sessions'],
  ['DELETE', '/auth/sessions/11111111-1111-7111-8111-111111111111'],
  ['DELETE', '/account'],
]) {
  test(`no generated request to ${url} gives a 5xx`, async () => {
    const session = await server.signIn();
    const property = fc.asyncProperty(requestArbitrary, async (request) => {
      const headers = { ...session.headers, 'content-type': 'application/json', ...request.headers };
      const response = await server.app.inject({ ...request, method, url, headers });
      assert.ok(response.statusCode < 500, server.logLines.at(-1));
    });

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
}

test('no generated record gives a 5xx', async () => {
  const session = await server.signIn();
  const property = fc.asyncProperty(fc.array(recordArbitrary, { minLength: 1, maxLength: 2 }), async (records) => {
    assert.ok((await session.pushRecords(records)).statusCode < 500, server.logLines.at(-1));
  });

  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
