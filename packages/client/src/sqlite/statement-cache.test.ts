import assert from 'node:assert/strict';
import { test } from 'node:test';

import { StatementCache } from './statement-cache.ts';

function createCache(readRows = () => []) {
  const preparedTexts = [];
  const finalizedTexts = [];
  const cache = new StatementCache({
    prepareStatement(text) {
      preparedTexts.push(text);
      return { text };
    },
    readRows,
    finalizeStatement: async ({ text }) => finalizedTexts.push(text),
  });
  return { cache, preparedTexts, finalizedTexts };
}

test('a repeated text is prepared once', async () => {
  const { cache, preparedTexts } = createCache();

  await cache.executeStatement('SELECT ?', [1]);
  await cache.executeStatement('SELECT ?', [2]);

  assert.deepEqual(preparedTexts, ['SELECT ?']);
});

test('the 101st statement finalizes the least recently used one', async () => {
  const { cache, finalizedTexts } = createCache();
  for (let number = 1; number <= 100; number++) await cache.executeStatement(`SELECT ${number}`, []);
  await cache.executeStatement('SELECT 1', []);

  await cache.executeStatement('SELECT 101', []);

  assert.deepEqual(finalizedTexts, ['SELECT 2']);
});

test('a statement with a large parameter is finalized after its run', async () => {
  const { cache, finalizedTexts } = createCache();

  await cache.executeStatement('SELECT ?', ['x'.repeat(250_001)]);

  assert.deepEqual(finalizedTexts, ['SELECT ?']);
});

test('a finalized statement is prepared again', async () => {
  const { cache, preparedTexts } = createCache();
  await cache.executeStatement('SELECT ?', [1]);
  await cache.executeStatement('SELECT ?', ['x'.repeat(250_001)]);

  await cache.executeStatement('SELECT ?', [1]);

  assert.deepEqual(preparedTexts, ['SELECT ?', 'SELECT ?']);
});

test('a statement that fails is finalized', async () => {
  const { cache, finalizedTexts } = createCache(() => Promise.reject(new Error('out of memory')));

  await assert.rejects(cache.executeStatement('SELECT 1', []), /out of memory/);

  assert.deepEqual(finalizedTexts, ['SELECT 1']);
});
