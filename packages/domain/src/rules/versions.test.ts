import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareVersionLabels, findCurrentVersion, findNextVersion } from './versions.ts';

function buildVersions(statusesByLabel) {
  return Object.entries(statusesByLabel).map(([label, status]) => ({ label, status }));
}

for (const expected of [
  ['1.9', 'v1.9.1', '1.10', '2.0.0-beta.2', '2.0.0-beta.10', '2.0.0'],
  ['1.2.3.9', '1.2.3.10'],
  ['1.0b1', '1.0rc1', '1.0', '1.0 (2)', '1.0.1'],
  ['2026.12', '2027.01', 'Backlog', 'someday'],
]) {
  test(`compareVersionLabels orders ${expected.join(' < ')}`, () => {
    assert.deepEqual(expected.toReversed().sort(compareVersionLabels), expected);
  });
}

for (const { title, statuses, expected } of [
  {
    title: 'the highest released version',
    statuses: { 1.9: 'released', '1.10': 'released', '2.0': 'in_progress' },
    expected: '1.10',
  },
  {
    title: 'the lowest version in progress before any release',
    statuses: { '1.0': 'planned', '3.0': 'in_progress', '2.0': 'in_progress' },
    expected: '2.0',
  },
  {
    title: 'the lowest planned version before any work',
    statuses: { '2.0': 'planned', '1.0': 'planned' },
    expected: '1.0',
  },
  { title: 'no abandoned version', statuses: { '1.0': 'abandoned' }, expected: undefined },
]) {
  test(`findCurrentVersion returns ${title}`, () => {
    assert.equal(findCurrentVersion(buildVersions(statuses))?.label, expected);
  });
}

test('findNextVersion returns the lowest unreleased version above the label', () => {
  const versions = buildVersions({ 0.9: 'planned', 1.1: 'abandoned', '2.0': 'planned', 1.2: 'in_progress' });

  assert.equal(findNextVersion(versions, '1.0').label, '1.2');
});
