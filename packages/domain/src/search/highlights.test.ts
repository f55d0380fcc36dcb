import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { getSearchTerms } from '../rules/search-text.ts';
import { findExcerpt, highlightMatches } from './highlights.ts';

function getHighlights(text, query) {
  const terms = getSearchTerms(query);
  return highlightMatches(findExcerpt(text, terms), terms).flatMap((segment) => (segment.isMatch ? segment.text : []));
}

for (const [text, query, expected] of [
  ['Die Größe stimmt', 'grosse', ['Größe']],
  ['Größe, Maße: crash', 'crash', ['crash']],
  ['Re\u0301sume\u0301 export', 'resume', ['Re\u0301sume\u0301']],
  ['ﾊﾞｸﾞを修正', 'バグ', ['ﾊﾞｸﾞ']],
  ['ﬁle… not found', 'found file', ['ﬁle', 'found']],
  ['한글 버그'.normalize('NFD'), '버그', ['버그'.normalize('NFD')]],
  ['😀 UI and ui', 'ui', ['UI', 'ui']],
]) {
  test(`"${query}" highlights ${expected.join(', ')} in "${text}"`, () => {
    assert.deepEqual(getHighlights(text, query), expected);
  });
}

test('the highlight is exact after any text whose normalized length differs', async () => {
  const unit = fc.constantFrom('ß', 'e\u0301', 'ﾊﾞ', '㍿', 'ﷺ', '😀', 'İ', 'ㄱ', 'ㅏ', '…', ' ', '\n', 'a');

  await fc.assert(
    fc.property(fc.string({ unit, maxLength: 900, size: 'max' }), (padding) => {
      assert.deepEqual(getHighlights(`${padding}Déadlock ${padding}`, 'deadlock'), ['Déadlock']);
    }),
    { seed: 1 },
  );
});

test('findExcerpt starts at a word shortly before the match', () => {
  assert.equal(findExcerpt(`${'context '.repeat(50)}a\ndeadlock`, ['deadlock']), '…context context a deadlock');
});

test('findExcerpt returns null without a match', () => {
  assert.equal(findExcerpt('Crash', ['deadlock']), null);
});
