import assert from 'node:assert/strict';
import { test } from 'node:test';

import { StatementCache } from './statement-cache.ts';

test('a repeated text gets the same statement', async () => {
  const cache = new StatementCache((text) => ({ text }));

  assert.equal(await cache.getStatement('SELECT 1'), await cache.getStatement('SELECT 1'));
});

test('the 101st statement finalizes the least recently used one', async () => {
  const finalizedTexts = [];
  const cache = new StatementCache(String, (text) => finalizedTexts.push(text));
  for (let number = 1; number <= 100; number++) await cache.getStatement(`SELECT ${number}`);
  await cache.getStatement('SELECT 1');

  await cache.getStatement('SELECT 101');

  assert.deepEqual(finalizedTexts, ['SELECT 2']);
});
