import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import * as fc from 'fast-check';
import { createRevision, fillWithDefaultSettings, normalizeMangoQuery, now, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { createMemorySqliteDriver } from '../../test/index.ts';
import { openSqliteConnection } from './sqlite-connection.ts';
import { createSqliteRxStorage, SqliteStorageInstance } from './sqlite-rx-storage.ts';

const SCHEMA = fillWithDefaultSettings({
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: { id: { type: 'string', maxLength: 10 }, record: { type: 'object' } },
  required: ['id'],
});

function createInstance(storage) {
  return storage.createStorageInstance({
    databaseName: randomUUID(),
    databaseInstanceToken: 'token',
    collectionName: 'documents',
    schema: SCHEMA,
    options: {},
    multiInstance: false,
    devMode: false,
  });
}

async function createSqliteInstance() {
  const connection = await openSqliteConnection(createMemorySqliteDriver(), 'test.db', []);
  return createInstance(createSqliteRxStorage((parameters) => new SqliteStorageInstance(connection, parameters)));
}

/** Returns the status of each write error. A stale write omits the previous revision. */
async function writeDocument(instance, { id, record = {}, isDeleted = false, isStale = false, writeTime = now() }) {
  const [previous] = isStale ? [] : await instance.findDocumentsById([id], true);
  const document = {
    id,
    record: { ...record },
    _deleted: isDeleted,
    _attachments: {},
    _meta: { lwt: writeTime },
    _rev: createRevision('token', previous),
  };
  const { error } = await instance.bulkWrite([{ previous, document }], 'test');
  return error.map(({ status }) => status);
}

const rankArbitrary = fc.integer({ min: 0, max: 5 });
const writeArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd', '10', '9', 'é'),
  record: fc.record({ rank: rankArbitrary, label: fc.option(fc.constantFrom('x', 'y', '同步')) }),
  isDeleted: fc.boolean(),
  isStale: fc.boolean(),
});
const conditionArbitrary = fc.oneof(
  fc
    .tuple(fc.constantFrom('$eq', '$ne', '$gt', '$lte'), rankArbitrary)
    .map(([operator, rank]) => ({ 'record.rank': { [operator]: rank } })),
  fc.subarray(['x', '同步', null]).map((labels) => ({ 'record.label': { $in: labels } })),
);
const queryArbitrary = fc.record({
  selector: fc
    .tuple(fc.constantFrom('$and', '$or'), fc.array(conditionArbitrary, { minLength: 1, maxLength: 2 }))
    .map(([operator, conditions]) => ({ _deleted: false, [operator]: conditions })),
  sort: fc.constantFrom([{ id: 'asc' }], [{ 'record.rank': 'desc' }, { id: 'asc' }]),
  skip: fc.nat(2),
  limit: fc.integer({ min: 1, max: 8 }),
});

test("query results equal those of RxDB's memory storage", async () => {
  const property = fc.asyncProperty(
    fc.array(writeArbitrary, { minLength: 5, maxLength: 25 }),
    queryArbitrary,
    async (writes, query) => {
      const sqliteInstance = await createSqliteInstance();
      const memoryInstance = await createInstance(getRxStorageMemory());
      for (const write of writes) {
        const writeTime = now();
        for (const instance of [sqliteInstance, memoryInstance]) await writeDocument(instance, { ...write, writeTime });
      }
      const preparedQuery = prepareQuery(SCHEMA, normalizeMangoQuery(SCHEMA, query));

      assert.deepEqual(await sqliteInstance.query(preparedQuery), await memoryInstance.query(preparedQuery));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('bulkWrite reports a conflict for a stale revision', async () => {
  const instance = await createSqliteInstance();
  await writeDocument(instance, { id: 'a' });

  assert.deepEqual(await writeDocument(instance, { id: 'a', isStale: true }), [409]);
});

test('getChangedDocumentsSince returns a write made after the clock was set back', async () => {
  const instance = await createSqliteInstance();
  await writeDocument(instance, { id: 'a', writeTime: 2000 });
  const { checkpoint } = await instance.getChangedDocumentsSince(10);
  await writeDocument(instance, { id: 'b', writeTime: 1000 });

  const { documents } = await instance.getChangedDocumentsSince(10, checkpoint);

  assert.deepEqual(
    documents.map(({ id }) => id),
    ['b'],
  );
});

test('cleanup removes only deleted documents', async () => {
  const instance = await createSqliteInstance();
  await writeDocument(instance, { id: 'a', writeTime: 1000 });
  await writeDocument(instance, { id: 'b', writeTime: 1000, isDeleted: true });

  await instance.cleanup(0);

  const documents = await instance.findDocumentsById(['a', 'b'], true);
  assert.deepEqual(
    documents.map(({ id }) => id),
    ['a'],
  );
});
