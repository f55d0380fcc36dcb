import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { createMemorySqliteDriver } from '../../test/index.ts';
import { buildLocalValueWrite, getLocalValue, LOCAL_VALUES_TABLE, setLocalValue } from './local-values.ts';
import { openSqliteConnection } from './sqlite-connection.ts';

let connection;

beforeEach(async () => {
  connection = await openSqliteConnection(createMemorySqliteDriver(), 'test.db', [LOCAL_VALUES_TABLE]);
  await connection.deferWrite(buildLocalValueWrite('key', 'deferred'));
});

function readInTransaction() {
  return connection.runTransaction((transaction) => getLocalValue(transaction, 'key'));
}

test('the next transaction sees a deferred write', async () => {
  assert.equal(await readInTransaction(), 'deferred');
});

test('a deferred write outlives a transaction that rolls back', async () => {
  await assert.rejects(connection.runTransaction(() => Promise.reject(new Error('command failed'))));

  assert.equal(await readInTransaction(), 'deferred');
});

test('a deferred write never overwrites a later transaction', async () => {
  await connection.runTransaction((transaction) => setLocalValue(transaction, 'key', 'later'));

  assert.equal(await readInTransaction(), 'later');
});

test('ten deferred writes commit by themselves', async () => {
  for (let count = 2; count <= 10; count++) await connection.deferWrite(buildLocalValueWrite('key', count));

  assert.equal(await getLocalValue(connection, 'key'), 10);
});
