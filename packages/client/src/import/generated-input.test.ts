import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRecord } from '@tracker/domain/test';
import * as fc from 'fast-check';

import { readFixture } from '../../test/import-fixtures.ts';
import { ImportError, MANIFEST_FILE_NAMES, parseIssueFile, parseManifest } from './index.ts';

const insertionArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 5 }),
  fc.constantFrom('"', ',', ';', '\n', '[', '{', 'null', '__proto__', '99/99/99', 'x'.repeat(200), ' '.repeat(2000)),
);

/** A valid file with up to four ranges replaced, or arbitrary bytes. */
function createInputArbitrary(path) {
  const text = readFixture(path).toString();
  const editArbitrary = fc.tuple(fc.nat(text.length), fc.nat(40), insertionArbitrary);
  const editedTextArbitrary = fc
    .array(editArbitrary, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (result, [start, length, insertion]) => result.slice(0, start) + insertion + result.slice(start + length),
        text,
      ),
    );
  return fc.oneof(
    { weight: 9, arbitrary: editedTextArbitrary.map((editedText) => Buffer.from(editedText)) },
    fc.uint8Array(),
  );
}

function assertValidOrRefused(path, validateInput) {
  const property = fc.property(createInputArbitrary(path), (bytes) => {
    try {
      validateInput(bytes);
    } catch (error) {
      assert.ok(error instanceof ImportError, error);
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
}

for (const fileName of [
  'github-cli.json',
  'github-rest.json',
  'jira.csv',
  'linear.csv',
  'gitlab.csv',
  'spreadsheet.csv',
]) {
  test(`a corrupted ${fileName} gives valid issues or an ImportError`, () =>
    assertValidOrRefused(`issue-files/${fileName}`, (bytes) => {
      for (const { title, description, stage, resolution, priority, labels, importKey } of parseIssueFile(
        bytes,
        fileName,
      ).issues) {
        buildRecord('issues', { title, description, stage, resolution, priority, labels, importKey });
      }
    }));
}

for (const fileName of MANIFEST_FILE_NAMES) {
  test(`a corrupted ${fileName} gives named entries or an ImportError`, () =>
    assertValidOrRefused(`manifests/${fileName.replace('.json', '.json.txt')}`, (bytes) => {
      for (const { name } of parseManifest(bytes, fileName)) assert.match(name, /\S/);
    }));
}
