import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRecord } from '../../test/factories.ts';
import { editRecord } from './edit-record.ts';

const CONTEXT = { timestamp: '2027-02-01T00:00:00.000Z', deviceId: 'a' };

test('editRecord timestamps only the fields that changed', () => {
  const issue = buildRecord('issues', { title: 'Crash' });

  const edited = editRecord(issue, { title: 'Crash', priority: 'high' }, CONTEXT);

  assert.deepEqual(edited.fieldTimestamps, { priority: '2027-02-01T00:00:00.000Z/a' });
});

test('editRecord advances an updatedAt that is ahead of the device clock', () => {
  const issue = buildRecord('issues', { updatedAt: '2031-01-01T00:00:00.000Z' });

  assert.equal(editRecord(issue, { title: 'Edited' }, CONTEXT).updatedAt, '2031-01-01T00:00:00.001Z');
});

test('editRecord forgets the cleared reference of an edited field', () => {
  const issue = buildRecord('issues', { clearedReferences: { versionId: [buildRecord('versions').id] } });

  assert.deepEqual(editRecord(issue, { versionId: buildRecord('versions').id }, CONTEXT).clearedReferences, {});
});

test('editRecord advances a field timestamp that is later than updatedAt', () => {
  const issue = buildRecord('issues', { fieldTimestamps: { title: '2031-01-01T00:00:00.000Z/script' } });

  assert.equal(editRecord(issue, { title: 'Edited' }, CONTEXT).fieldTimestamps.title, '2031-01-01T00:00:00.001Z/a');
});

test('editRecord keeps updatedAt within year 9999', () => {
  const issue = buildRecord('issues', { updatedAt: '9999-12-31T23:59:59.999Z' });

  assert.equal(editRecord(issue, { title: 'Edited' }, CONTEXT).updatedAt, issue.updatedAt);
});

test('editRecord drops the oldest entry of a full version vector', () => {
  const entries = Array.from({ length: 1000 }, (_, index) => [
    `d${index}`,
    `${new Date(index).toISOString()}/d${index}`,
  ]);
  const issue = buildRecord('issues', { versionVector: Object.fromEntries(entries) });

  const { versionVector } = editRecord(issue, { title: 'Edited' }, CONTEXT);

  assert.deepEqual(versionVector, { ...Object.fromEntries(entries.slice(1)), a: `${CONTEXT.timestamp}/a` });
});
