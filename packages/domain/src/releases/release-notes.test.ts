import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { convertMarkdownToPlainText } from './plain-text.ts';
import { appendReleaseNotes, formatReleaseNotes, type ReleaseNotesIssue } from './release-notes.ts';

const KINDS = [
  { id: 'bug', name: 'Bug', sortOrder: 1 },
  { id: 'feature', name: 'Feature', sortOrder: 0 },
];

function buildIssue(overrides: Partial<ReleaseNotesIssue> = {}): ReleaseNotesIssue {
  return { number: 1, title: 'Crash', kindId: 'bug', resolution: 'fixed', ...overrides };
}

test("formatReleaseNotes groups numbered issues by kind in the user's order", () => {
  const issues = [
    buildIssue({ number: 10, title: 'Hang' }),
    buildIssue({ number: 2 }),
    buildIssue({ number: 11, title: 'Widgets', kindId: 'feature' }),
  ];

  assert.equal(
    formatReleaseNotes(issues, KINDS),
    '### Feature\n\n- Widgets (#11)\n\n### Bug\n\n- Crash (#2)\n- Hang (#10)',
  );
});

for (const resolution of ['wont_fix', 'duplicate', 'cannot_reproduce', null] as const) {
  test(`formatReleaseNotes omits an issue with the resolution ${resolution}`, () => {
    assert.equal(formatReleaseNotes([buildIssue({ resolution })], KINDS), '');
  });
}

test('formatReleaseNotes lists an issue of an unknown kind under "Other"', () => {
  assert.equal(formatReleaseNotes([buildIssue({ kindId: 'unknown' })], KINDS), '### Other\n\n- Crash (#1)');
});

for (const [title, expected] of [
  ['__init__ of List<T>', String.raw`\_\_init\_\_ of List\<T\>`],
  ['[x] Done', String.raw`\[x\] Done`],
  ['1. step', String.raw`1\. step`],
  ['1.2 fails in C++ (x-axis)!', '1.2 fails in C++ (x-axis)!'],
  ['Two\n\nlines', 'Two lines'],
] as const) {
  test(`formatReleaseNotes writes the title ${JSON.stringify(title)} as ${expected}`, () => {
    assert.equal(formatReleaseNotes([buildIssue({ title })], KINDS), `### Bug\n\n- ${expected} (#1)`);
  });
}

test('any title reads the same in plain text', async () => {
  const fragments = [...'\\`*_~[]()<>&#|@!-+=.:;"\'1a ', 'https://a.io/', 'www.a.io/', 'a@a.io', '&amp;', '---', '1. '];
  const titles = fc
    .array(fc.constantFrom(...fragments), { minLength: 1 })
    .map((parts) => parts.join('').replace(/ +/g, ' ').trim())
    .filter((title) => title !== '');

  await fc.assert(
    fc.property(titles, (title) => {
      const markdown = formatReleaseNotes([buildIssue({ title })], KINDS);
      assert.equal(convertMarkdownToPlainText(markdown), `Bug\n• ${title} (#1)`);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

for (const { name, notes, expected } of [
  { name: 'drafts into blank notes', notes: ' \n', expected: '### Bug\n\n- Crash (#1)' },
  { name: "adds the draft after the user's text", notes: 'See #12', expected: 'See #12\n\n### Bug\n\n- Crash (#1)' },
  { name: 'adds nothing for a mentioned issue', notes: 'No more crashes (#1)', expected: 'No more crashes (#1)' },
]) {
  test(`appendReleaseNotes ${name}`, () => {
    assert.equal(appendReleaseNotes(notes, [buildIssue()], KINDS), expected);
  });
}

for (const [name, markdown, expected] of [
  ['inline markup', '**Bold**, _slanted_, ~~old~~ & `a < b`', 'Bold, slanted, old & a < b'],
  ['paragraphs under a heading', '## New\n\nFirst\n\n\nSecond', 'New\nFirst\n\nSecond'],
  ['a link', '[docs](https://example.com/docs)', 'docs (https://example.com/docs)'],
  ['a bare address', 'https://example.com', 'https://example.com'],
  ['a nested list', '- One\n  - Two', '• One\n  • Two'],
  ['an ordered list', '3. One\n4. Two', '3. One\n4. Two'],
  ['a checklist', '- [x] One\n- [ ] Two', '[x] One\n[ ] Two'],
  ['a code block', '```sh\nnpm ci\n```', 'npm ci'],
  ['a line that resembles a link definition', 'New\n\n[iOS]: Widgets', 'New\n\n[iOS]: Widgets'],
  ['a quotation', '> Fast', 'Fast'],
  ['a table', '| a | b |\n|---|---|\n| 1 | 2 |', 'a | b\n1 | 2'],
] as const) {
  test(`convertMarkdownToPlainText converts ${name}`, () => {
    assert.equal(convertMarkdownToPlainText(markdown), expected);
  });
}
