import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findSender, splitSharedText } from './shared-text.ts';

for (const [description, text, expected] of [
  ['takes the first line as the title', '\r\nCrash\r\n\r\n  at main', { title: 'Crash', description: '  at main' }],
  ["takes an e-mail's subject", 'From: Ada\nSubject: Crash\n\nHi', { title: 'Crash', description: 'From: Ada\n\nHi' }],
  ['keeps a long first line whole', 'x'.repeat(121), { title: `${'x'.repeat(119)}…`, description: 'x'.repeat(121) }],
  ['accepts an empty text', '', { title: '', description: '' }],
]) {
  test(`splitSharedText ${description}`, () => {
    assert.deepEqual(splitSharedText(text), expected);
  });
}

for (const [line, expected] of [
  ['From: "Lovelace, Ada" <ada@example.com>', { name: 'Lovelace, Ada', email: 'ada@example.com' }],
  ['> from: <ada@example.com>', { name: 'ada@example.com', email: 'ada@example.com' }],
  ['From: Ada [mailto:ada@example.com]', { name: 'Ada', email: 'ada@example.com' }],
  ['From: Ada', { name: 'Ada', email: null }],
  ['Copied from: the log', null],
]) {
  test(`findSender reads ${line}`, () => {
    assert.deepEqual(findSender(`Crash\n${line}\nHi`), expected);
  });
}
