import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeSearchText } from './search-text.ts';

for (const [text, expected] of [
  ['Résumé', 'resume'],
  ['ＡＰＩ', 'api'],
  ['ﾊﾞｸﾞ', 'バグ'],
  ['Йод', 'йод'],
  ['Łódź Größe', 'lodz grosse'],
  ['C++ 100% "', 'c++ 100% "'],
]) {
  test(`normalizeSearchText turns ${text} into ${expected}`, () => {
    assert.equal(normalizeSearchText(text), expected);
  });
}
