import assert from 'node:assert/strict';
import { mkdtempDisposableSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import sql from 'sql-template-tag';

import { createFileSqliteDriver, createMemorySqliteDriver } from '../../test/index.ts';
import { buildLocalValueWrite, getLocalValue, LOCAL_VALUES_TABLE, setLocalValue } from './local-values.ts';
import { openSqliteConnection, SqliteConnection } from './sqlite-connection.ts';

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

test("a transaction's concurrent statements reach the driver one at a time", async () => {
  const events = [];
  async function executeStatement(text) {
    events.push(`start ${text}`);
    await setImmediate();
    events.push(`end ${text}`);
  }

  await new SqliteConnection({ executeStatement, executeScript: async () => {} }).runTransaction((transaction) =>
    Promise.all([transaction.executeSql(sql`SELECT 1`), transaction.executeSql(sql`SELECT 2`)]),
  );

  assert.deepEqual(events, ['start SELECT 1', 'end SELECT 1', 'start SELECT 2', 'end SELECT 2']);
});

test('a transaction refuses a statement after its rollback', async () => {
  let failedTransaction;
  await assert.rejects(
    connection.runTransaction(async (transaction) => {
      failedTransaction = transaction;
      throw new Error('command failed');
    }),
  );

  await assert.rejects(setLocalValue(failedTransaction, 'key', 'late'), /the transaction has ended/);
});

test('the write-ahead log shrinks after a large transaction', async () => {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'tracker-test-'));
  const fileConnection = await openSqliteConnection(createFileSqliteDriver(directory.path), 'test.db', [
    LOCAL_VALUES_TABLE,
  ]);
  await fileConnection.executeSql(sql`INSERT INTO local_values VALUES ('large', zeroblob(33000000))`);

  await setLocalValue(fileConnection, 'key', 'small');

  assert.equal(statSync(join(directory.path, 'test.db-wal')).size, 32_000_000);
  await fileConnection.close();
});
