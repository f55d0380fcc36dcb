import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { buildRecord, TIMESTAMP } from '../../test/factories.ts';
import { editRecord } from './edit-record.ts';
import { mergeRecords } from './merge-records.ts';
import { purgeRecord } from './purge-record.ts';

const OPTIONS = { seed: 1, numRuns: 300 };

const CHANGES_BY_TYPE = {
  issues: fc.oneof(
    fc.record({ title: fc.string(), description: fc.string(), labels: fc.array(fc.string()) }, { requiredKeys: [] }),
    fc.constantFrom({ stage: 'closed', resolution: 'fixed' }, { stage: 'coding', resolution: null }),
    fc.record({ deleted: fc.boolean() }),
  ),
  settings: fc.record({
    features: fc.dictionary(fc.constantFrom('journal', 'versions', 'attachments'), fc.boolean(), { maxKeys: 2 }),
    allowStageSkip: fc.boolean(),
  }),
};

/** Every state that three devices reach by editing one record with skewed clocks, and by pulling at times. */
function createStatesArbitrary(type) {
  const editArbitrary = fc.record({
    deviceId: fc.constantFrom('a', 'b', 'c'),
    clockOffsetMs: fc.integer({ min: -5, max: 5 }),
    isAfterPull: fc.boolean(),
    isPurge: fc.nat(19).map((value) => value === 0 && type === 'issues'),
    changes: CHANGES_BY_TYPE[type],
  });
  return fc.array(editArbitrary, { minLength: 1 }).map((edits) => {
    const states = [buildRecord(type)];
    const statesByDevice = {};
    for (const { deviceId, clockOffsetMs, isAfterPull, isPurge, changes } of edits) {
      const record = isAfterPull ? states.reduce(mergeRecords) : (statesByDevice[deviceId] ?? states[0]);
      const features = changes.features && { features: { ...record.features, ...changes.features } };
      const timestamp = new Date(Date.parse(TIMESTAMP) + clockOffsetMs).toISOString();
      const edited = editRecord(record, { ...changes, ...features }, { timestamp, deviceId });
      statesByDevice[deviceId] =
        isPurge || record.purgedAt ? purgeRecord(edited, record.purgedAt ?? timestamp) : edited;
      states.push(statesByDevice[deviceId]);
    }
    return states;
  });
}

for (const type of Object.keys(CHANGES_BY_TYPE)) {
  test(`merging ${type} is idempotent`, async () => {
    const property = fc.property(createStatesArbitrary(type), (states) => {
      const merged = states.reduce(mergeRecords);
      for (const state of [...states, merged]) assert.deepEqual(mergeRecords(merged, state), merged);
    });

    await fc.assert(property, OPTIONS);
  });

  test(`merging ${type} is independent of arrival order`, async () => {
    const ordersArbitrary = createStatesArbitrary(type).chain((states) =>
      fc.tuple(fc.constant(states), fc.shuffledSubarray(states, { minLength: states.length })),
    );
    const property = fc.property(ordersArbitrary, ([states, shuffledStates]) => {
      assert.deepEqual(shuffledStates.reduce(mergeRecords), states.reduce(mergeRecords));
    });

    await fc.assert(property, OPTIONS);
  });
}
