import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_LONG_TEXT_LENGTH, RECORD_SCHEMAS, RECORD_TYPES } from '../records/index.ts';
import { canCombineTexts, LONG_TEXT_FIELDS } from './text-conflicts.ts';

test('LONG_TEXT_FIELDS lists every long text of an entity', () => {
  const longestText = 'x'.repeat(MAX_LONG_TEXT_LENGTH);

  const longTextFields = RECORD_TYPES.filter((type) => type !== 'text_conflicts').flatMap((type) =>
    Object.entries(RECORD_SCHEMAS[type].shape)
      .filter(([field, schema]) => field !== 'ownerId' && schema.safeParse(longestText).success)
      .map(([field]) => [type, field]),
  );

  assert.deepEqual(Object.entries(LONG_TEXT_FIELDS), longTextFields);
});

for (const { otherLength, expected } of [
  { otherLength: 49_998, expected: true },
  { otherLength: 49_999, expected: false },
]) {
  test(`canCombineTexts is ${expected} for lengths 50000 and ${otherLength}`, () => {
    assert.equal(canCombineTexts('a'.repeat(50_000), 'b'.repeat(otherLength)), expected);
  });
}
