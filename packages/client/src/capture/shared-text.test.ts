import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findSender, splitSharedText } from './shared-text.ts';

for (const [description, text, expected] of [
  ['takes the first line as the title', '\r\nCrash\r\n\r\n  at main', { title: 'Crash', description: '  at main' }],
  [
    "takes an e-mail's subject",
    'From: Tester\nSubject: Crash\n\nHi',
    { title: 'Crash', description: 'From: Tester\n\nHi' },
  ],
  ['keeps a long first line whole', 'x'.repeat(121), { title: `${'x'.repeat(119)}…`, description: 'x'.repeat(121) }],
  ['accepts an empty text', '', { title: '', description: '' }],
]) {
  test(`splitSharedText ${description}`, () => {
    assert.deepEqual(splitSharedText(text), expected);
  });
}

for (const [line, expected] of [
  ['From: "Tester, Beta" <tester@example.com>', { name: 'Tester, Beta', email: 'tester@example.com' }],
  ['> from: <tester@example.com>', { name: 'tester@example.com', email: 'tester@example.com' }],
  ['From: Tester [mailto:tester@example.com]', { name: 'Tester', email: 'tester@example.com' }],
  ['From: Tester', { name: 'Tester', email: null }],
  ['Copied from: the log', null],
]) {
  test(`findSender reads ${line}`, () => {
    assert.deepEqual(findSender(`Crash\n${line}\nHi`), expected);
  });
}
