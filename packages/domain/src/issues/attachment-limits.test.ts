import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findAttachmentViolation } from './attachment-limits.ts';

for (const { sizeBytes, attachmentCount, expected } of [
  { sizeBytes: 0, attachmentCount: 0, expected: null },
  { sizeBytes: 100_000_000, attachmentCount: 19, expected: null },
  { sizeBytes: 100_000_001, attachmentCount: 0, expected: 'file_too_large' },
  { sizeBytes: 1, attachmentCount: 20, expected: 'too_many_files' },
]) {
  test(`adding ${sizeBytes} bytes to ${attachmentCount} attachments gives the violation ${expected}`, () => {
    assert.equal(findAttachmentViolation(sizeBytes, attachmentCount), expected);
  });
}
