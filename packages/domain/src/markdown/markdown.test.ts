import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { getLeadingPages, parseMarkdown, splitIntoPages, toggleCheckbox } from './index.ts';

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
  String.raw`C:\Users\user\.config`,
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
  ['tester@example.com', { text: 'tester@example.com', url: 'mailto:tester@example.com' }],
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

for (const separator of ['-----', '=====']) {
  test(`a stack trace above the line ${separator} does not become a heading`, () => {
    const [block] = parseMarkdown(`Error: full\n at save (a.js:1:2)\n${separator}`);

    assert.equal(block.type, 'code');
  });
}

test('one underlined line becomes a heading', () => {
  assert.deepEqual(parseMarkdown('Steps\n====='), [{ type: 'heading', level: 1, spans: [{ text: 'Steps' }] }]);
});

test('the text before a stack trace stays a paragraph', () => {
  const [introduction] = parseMarkdown('**Again**\nError: full\n    at save (a.js:1:2)');

  assert.deepEqual(introduction.spans, [{ text: 'Again', isBold: true }]);
});

test('a table with more cells in a row than in its header keeps every cell', () => {
  const source = 'Test | Condition\n--- | ---\nretry | failed || timedOut';

  assert.deepEqual(parseMarkdown(source), [{ type: 'code', text: source }]);
});

test('a table can start on the line after a paragraph', () => {
  const blockTypes = parseMarkdown('Times\n| a | b |\n| - | - |\n| 1 | 2 |\n---').map((block) => block.type);

  assert.deepEqual(blockTypes, ['paragraph', 'table', 'rule']);
});

test('an escaped pipe stays inside its table cell', () => {
  const [table] = parseMarkdown('| Condition |\n| --- |\n| a \\| b |');

  assert.deepEqual(table.rows[1], [[{ text: 'a | b' }]]);
});

for (const [firstLine, expected] of [
  ['js', 'at main'],
  ['TypeError: x is undefined', 'TypeError: x is undefined\nat main'],
]) {
  test(`a fence that opens with "${firstLine}" holds ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseMarkdown(`~~~${firstLine}\nat main\n~~~`), [{ type: 'code', text: expected }]);
  });
}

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

test('splitIntoPages keeps the style of a span on both of its pages', () => {
  const leadingSpan = { text: 'a\n'.repeat(59) };

  assert.deepEqual(splitIntoPages([leadingSpan, { text: 'b\nc', isBold: true }]), [
    [leadingSpan, { text: 'b', isBold: true }],
    [{ text: 'c', isBold: true }],
  ]);
});

test('splitIntoPages keeps every character of a long line', () => {
  const pageLengths = splitIntoPages([{ text: 'a'.repeat(9000) }]).map(([span]) => span.text.length);

  assert.deepEqual(pageLengths, [4000, 4000, 1000]);
});
