import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { importIssues, type ImportTarget, parseIssueFile, type RecordStore } from '../src/index.ts';
import { MemoryFileStore } from './memory-file-store.ts';

export function readFixture(path: string) {
  return readFileSync(join(import.meta.dirname, 'fixtures', path));
}

export function parseFixture(fileName: string) {
  return parseIssueFile(readFixture(`issue-files/${fileName}`), fileName);
}

export function parseCsv(text: string) {
  return parseIssueFile(Buffer.from(text), 'issues.csv');
}

export function importFixture(
  store: RecordStore,
  fileName: string,
  target: ImportTarget = { newProjectName: 'Imported' },
) {
  return importIssues(store, new MemoryFileStore(), target, parseFixture(fileName).issues);
}
