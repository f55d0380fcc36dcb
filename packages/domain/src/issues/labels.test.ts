import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseLabels, suggestLabels } from './labels.ts';

for (const [text, expected] of [
  [' ui , needs info,,', ['ui', 'needs info']],
  ['UI, ui', ['UI']],
  ['同步，界面', ['同步', '界面']],
]) {
  test(`parseLabels reads "${text}" as ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseLabels(text), expected);
  });
}

for (const [text, expected] of [
  ['', ['ui, ', 'sync, ']],
  ['ui, SY', ['ui, sync, ']],
  ['ui', ['ui, sync, ']],
  ['crash', []],
]) {
  test(`suggestLabels completes "${text}" to ${JSON.stringify(expected)}`, () => {
    const completedTexts = suggestLabels(text, ['ui', 'sync']).map((suggestion) => suggestion.completedText);

    assert.deepEqual(completedTexts, expected);
  });
}
