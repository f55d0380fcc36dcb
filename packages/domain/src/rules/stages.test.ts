import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRecord } from '../../test/factories.ts';
import { findStageViolation, getAdjacentStages, getProgress } from './stages.ts';

for (const { from, to, resolution = null, allowStageSkip = false, expected } of [
  { from: 'reported', to: 'data_gathering', expected: null },
  { from: 'analysis', to: 'data_gathering', expected: null },
  { from: 'closed', to: 'testing', expected: null },
  { from: 'reported', to: 'coding', expected: 'stage_skip_disabled' },
  { from: 'coding', to: 'reported', expected: 'stage_skip_disabled' },
  { from: 'reported', to: 'coding', allowStageSkip: true, expected: null },
  { from: 'testing', to: 'closed', expected: 'resolution_required' },
  { from: 'testing', to: 'closed', resolution: 'fixed', expected: null },
]) {
  test(`findStageViolation returns ${expected} for ${from} → ${to} (allowStageSkip ${allowStageSkip})`, () => {
    const settings = buildRecord('settings', { allowStageSkip });

    assert.equal(findStageViolation(from, { stage: to, resolution }, settings), expected);
  });
}

for (const { from, to, expected } of [
  { from: 'reported', to: 'coding', expected: null },
  { from: 'coding', to: 'reported', expected: null },
  { from: 'data_gathering', to: 'coding', expected: null },
  { from: 'reported', to: 'testing', expected: 'stage_skip_disabled' },
]) {
  test(`findStageViolation returns ${expected} for ${from} → ${to} with two stages hidden`, () => {
    const settings = buildRecord('settings', { hiddenStages: ['data_gathering', 'analysis'] });

    assert.equal(findStageViolation(from, { stage: to, resolution: null }, settings), expected);
  });
}

test('getAdjacentStages of a hidden stage are its visible neighbours', () => {
  const adjacentStages = getAdjacentStages('analysis', { hiddenStages: ['data_gathering', 'analysis', 'coding'] });

  assert.deepEqual(adjacentStages, { previousStage: 'reported', nextStage: 'testing' });
});

test('getProgress counts closed issues against all issues', () => {
  assert.deepEqual(getProgress({ closed: 2, coding: 1, reported: 4 }), { closedCount: 2, totalCount: 7 });
});
