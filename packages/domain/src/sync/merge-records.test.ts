import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRecord } from '../../test/factories.ts';
import { editRecord } from './edit-record.ts';
import { mergeRecords } from './merge-records.ts';

const EARLIER = { timestamp: '2027-02-01T00:00:00.000Z', deviceId: 'a' };
const LATER = { timestamp: '2027-02-02T00:00:00.000Z', deviceId: 'b' };

test('mergeRecords keeps a stored field that is newer', () => {
  const issue = buildRecord('issues');

  const merged = mergeRecords(
    editRecord(issue, { title: 'Later' }, LATER),
    editRecord(issue, { title: 'Earlier' }, EARLIER),
  );

  assert.equal(merged.title, 'Later');
});

test('mergeRecords takes resolution together with stage', () => {
  const issue = buildRecord('issues', { stage: 'testing' });

  const merged = mergeRecords(
    editRecord(issue, { stage: 'closed', resolution: 'fixed' }, EARLIER),
    editRecord(issue, { stage: 'coding' }, LATER),
  );

  assert.partialDeepStrictEqual(merged, { stage: 'coding', resolution: null });
});

test('mergeRecords merges each feature toggle separately', () => {
  const settings = buildRecord('settings');

  const merged = mergeRecords(
    editRecord(settings, { features: { journal: false } }, LATER),
    editRecord(settings, { features: { versions: false } }, EARLIER),
  );

  assert.deepEqual(merged.features, { journal: false, versions: false });
});

test('mergeRecords takes a corrected createdAt', () => {
  const issue = buildRecord('issues');
  const createdAt = '2026-02-01T00:00:00.000Z';

  assert.equal(mergeRecords(issue, editRecord(issue, { createdAt }, LATER)).createdAt, createdAt);
});
