import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { getLeadingPages, parseMarkdown, toggleCheckbox } from './index.ts';

function parseSpans(source) {
  return parseMarkdown(source).flatMap((block) => block.spans);
}

function collectItems(blocks) {
  return blocks.flatMap((block) =>
    block.type === 'list'
      ? block.items.flatMap((item) => [item, ...collectItems(item.blocks)])
      : collectItems(block.blocks ?? []),
  );
}

function parseCheckboxes(source) {
  return collectItems(parseMarkdown(source)).flatMap((item) => item.checkbox ?? []);
}

for (const source of [
  'first line\nsecond line',
  'in __init__ of app/__main__.py',
  'Object.<anonymous>',
  '<script>alert(1)</script> &amp;',
  'copy(char*, int*) and 2*3*4',
  'call(*args, **kwargs)',
  'src/**/*.ts and lib/**/*.js',
  String.raw`C:\Users\ada\.config`,
  '[error]: timeout',
  '[run](javascript:alert(1))',
  '[call](tel:123) <solotracker://new> ![key](file:///key.png)',
]) {
  test(`${JSON.stringify(source)} stays literal text`, () => {
    const spans = parseSpans(source);

    assert.equal(spans.map((span) => span.text).join(''), source);
    assert.deepEqual(new Set(spans.flatMap(Object.keys)), new Set(['text']));
  });
}

for (const [source, expected] of [
  ['**bold**', { text: 'bold', isBold: true }],
  ['_italic_', { text: 'italic', isItalic: true }],
  ['~~old~~', { text: 'old', isStrikethrough: true }],
  ['`#14`', { text: '#14', isCode: true }],
  ['#14', { text: '#14', issueNumber: 14 }],
  ['repo#14 #14a', { text: 'repo#14 #14a' }],
  ['[#14](https://example.com)', { text: '#14', url: 'https://example.com' }],
  ['http://example.com', { text: 'http://example.com', url: 'http://example.com' }],
  ['ada@example.com', { text: 'ada@example.com', url: 'mailto:ada@example.com' }],
  ['![Screen](https://example.com/a.png)', { text: 'Screen', url: 'https://example.com/a.png' }],
]) {
  test(`${source} becomes the span ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseSpans(source), [expected]);
  });
}

for (const [language, stackTrace] of [
  ['JavaScript', 'TypeError: x is undefined\n    at Object.<anonymous> (app.js:1:2)\n    at main.js:3:4'],
  ['Java', 'java.lang.NullPointerException\n\tat app.Main.<init>(Main.java:12)'],
  ['Python', 'Traceback (most recent call last):\n  File "a.py", line 3, in __init__\n    run(*args)\nKeyError: 1'],
  ['GDB', '#0  0x00007f in raise ()\n#1  0x00008a in abort ()'],
]) {
  test(`a pasted ${language} stack trace becomes a code block`, () => {
    assert.deepEqual(parseMarkdown(stackTrace), [{ type: 'code', text: stackTrace }]);
  });
}

test('the text before a stack trace stays a paragraph', () => {
  const [introduction] = parseMarkdown('**Again**\nError: full\n    at save (a.js:1:2)');

  assert.deepEqual(introduction.spans, [{ text: 'Again', isBold: true }]);
});

for (const [context, source] of [
  ['a nested list', '- [ ] same\n  - [ ] same\n    1. [?] same'],
  ['a quote', '> - [ ] same\n> > - [?] same'],
  ['CRLF text', 'Steps\r\n\r\n- [x] one\r\n- [?] two\r\n'],
  ['a loose list', '- [ ] one\n\n- [?] two'],
  ['a list after a fenced look-alike', '```\n- [ ] same\n```\n- [?] same'],
  ['a list after an indented look-alike', '    - [ ] same\n\n- [?] same `[ ] a`'],
]) {
  test(`toggleCheckbox changes only its own box in ${context}`, () => {
    const uncheckedSource = source.replace('?', ' ');

    assert.equal(toggleCheckbox(uncheckedSource, parseCheckboxes(uncheckedSource).at(-1)), source.replace('?', 'x'));
  });
}

test('toggling any checkbox of a generated text inverts exactly that checkbox', async () => {
  const fragments = [
    '- [ ] a',
    '1. [x] b',
    '- [X]',
    '[ ] ',
    '- ',
    '> ',
    '  ',
    '\t',
    '\n',
    '\n',
    '\r\n',
    '```',
    '|',
    '#',
  ];
  const sources = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 30, size: 'max' });

  await fc.assert(
    fc.property(sources, (source) => {
      const checkboxes = parseCheckboxes(source);
      for (const [index, checkbox] of checkboxes.entries()) {
        const expected = checkboxes.with(index, { ...checkbox, isChecked: !checkbox.isChecked });
        assert.deepEqual(parseCheckboxes(toggleCheckbox(source, checkbox)), expected);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

for (const unit of ['>', '> - ', '1. ', '*a ', '[a](', '#1 ']) {
  test(`100,000 characters of "${unit}" become one span`, () => {
    assert.equal(parseSpans(`${unit.repeat(100_000 / unit.length)}x`).length, 1);
  });
}

test('a paragraph after the first 10,000 delimiters of a text stays literal', () => {
  assert.deepEqual(parseSpans(`${'*a*\n\n'.repeat(5000)}*end*`).at(-1), { text: '*end*' });
});

for (const [description, text, expected] of [
  ['keeps a short text whole', 'one\ntwo\n', 'one\ntwo\n'],
  ['stops after 60 lines', 'a\n'.repeat(100), 'a\n'.repeat(60).trimEnd()],
  ['cuts at a line break', `${'a'.repeat(3000)}\n${'b'.repeat(3000)}`, 'a'.repeat(3000)],
  ['keeps a surrogate pair whole', `a${'😀'.repeat(3000)}`, `a${'😀'.repeat(1999)}`],
]) {
  test(`getLeadingPages ${description}`, () => {
    assert.equal(getLeadingPages(text, 1), expected);
  });
}
