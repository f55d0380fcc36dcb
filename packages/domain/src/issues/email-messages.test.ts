import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatEmailSubject, formatMailtoUrl } from './email-messages.ts';

for (const [versionLabel, expected] of [
  ['1.0', '[Tidepool v1.0] Crash'],
  ['v1.0', '[Tidepool v1.0] Crash'],
  ['V1.0', '[Tidepool V1.0] Crash'],
  [null, '[Tidepool] Crash'],
]) {
  test(`the subject for the version label ${versionLabel} is ${expected}`, () => {
    assert.equal(formatEmailSubject('Tidepool', versionLabel, 'Crash'), expected);
  });
}

test('formatMailtoUrl keeps a subject from adding a header', () => {
  const url = formatMailtoUrl({ recipient: 'a+b@example.com', subject: '#1 &bcc=c' });

  assert.equal(url, 'mailto:a%2Bb@example.com?subject=%231%20%26bcc%3Dc');
});

test('formatMailtoUrl encodes a line break of the body as CRLF', () => {
  const url = formatMailtoUrl({ recipient: 'a@example.com', subject: 'Fixed', body: 'a\nb' });

  assert.equal(url, 'mailto:a@example.com?subject=Fixed&body=a%0D%0Ab');
});
