import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestNextLabel } from './next-label.ts';

for (const [previousLabel, expectedLabel] of [
  ['88', '89'],
  ['1.9', '1.10'],
  ['2027.01', '2027.02'],
  ['2.0.0-beta.9', '2.0.0-beta.10'],
  ['41-ios', '42-ios'],
  ['20270107221500999', '20270107221501000'],
  ['Aurora', 'Aurora 2'],
  ['a'.repeat(30), `${'a'.repeat(29)}2`],
] as const) {
  test(`suggestNextLabel follows ${previousLabel} with ${expectedLabel}`, () => {
    assert.equal(suggestNextLabel(previousLabel, []), expectedLabel);
  });
}

test('suggestNextLabel skips used labels in any case', () => {
  assert.equal(suggestNextLabel('v1', ['V2', 'v3']), 'v4');
});
