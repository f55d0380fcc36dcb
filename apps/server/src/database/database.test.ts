import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createTemporaryDatabase } from '../../test/index.ts';
import { connectDatabase } from './database.ts';

const { url, dropDatabase } = await createTemporaryDatabase();
after(dropDatabase);

for (const { setting, configured, expected } of [
  { setting: 'DateStyle', configured: 'German', expected: 'ISO, DMY' },
  { setting: 'extra_float_digits', configured: '-3', expected: '1' },
  { setting: 'default_transaction_isolation', configured: 'serializable', expected: 'read committed' },
]) {
  test(`a connection overrides an operator's ${setting}`, async (context) => {
    const { pool } = await connectDatabase(`${url}?options=${encodeURIComponent(`-c ${setting}=${configured}`)}`);
    context.after(() => pool.end());

    const { rows } = await pool.query('SELECT current_setting($1) AS value', [setting]);

    assert.equal(rows[0].value, expected);
  });
}
