import assert from 'node:assert/strict';
import { test } from 'node:test';

import { replaceCalendarDate } from './calendar-dates.ts';

// `node --test` runs each file in its own process.
process.env.TZ = 'America/New_York';

test('replaceCalendarDate keeps the local time across a daylight-saving change', () => {
  assert.equal(replaceCalendarDate('2027-01-08T04:30:00.000Z', '2027-07-01'), '2027-07-02T03:30:00.000Z');
});

test('replaceCalendarDate keeps a timestamp in the repeated hour of its own date', () => {
  assert.equal(replaceCalendarDate('2027-11-07T06:30:00.000Z', '2027-11-07'), '2027-11-07T06:30:00.000Z');
});
