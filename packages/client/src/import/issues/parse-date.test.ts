import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseTimestamp } from './parse-date.ts';

process.env.TZ = 'America/New_York';

test('a UTC time is unaffected by a local daylight saving gap', () => {
  assert.equal(parseTimestamp('8 Mar 2026 2:30 UTC'), '2026-03-08T02:30:00.000Z');
});

for (const text of ['30/Feb/26', '31/Jan/26 13:05 PM', '31/Jan/26 25:00', '31/Jan/26 10:60']) {
  test(`${text} is not a date`, () => {
    assert.equal(parseTimestamp(text), null);
  });
}
