import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { RECORD_TYPES } from '@tracker/domain';

import { startTestServer } from '../test/index.ts';

const server = await startTestServer();
after(() => server.close());

const response = await server.app.inject('/openapi.json');
const { paths, components } = response.json();

for (const [path, operations] of Object.entries(paths)) {
  for (const [method, { summary, security, responses }] of Object.entries(operations)) {
    test(`the document describes the response to a bare ${method} of ${path}`, async () => {
      const { statusCode } = await server.app.inject({ method, url: path });

      assert.ok(summary);
      assert.ok(statusCode in responses);
      assert.equal(security.length > 0, statusCode === 401);
    });
  }
}

for (const name of ['Record', 'PushedRecordInput']) {
  test(`the schema ${name} covers every record type`, () => {
    const types = components.schemas[name].anyOf.map(({ properties: { type } }) => type.const ?? type.enum[0]);

    assert.deepEqual(types, RECORD_TYPES);
  });
}

test('every reference has a target', () => {
  for (const [, name] of response.body.matchAll(/"\$ref":"(?:#\/components\/schemas\/)?([^"]+)"/g))
    assert.ok(name in components.schemas, name);
});

test('an error status has its description', () => {
  assert.equal(paths['/account'].delete.responses[410].description, 'The account does not exist on this server');
});
