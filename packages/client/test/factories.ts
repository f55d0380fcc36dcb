import { randomUUID } from 'node:crypto';

import type { NewFields, RecordOf, RecordType } from '@tracker/domain';
import { REQUIRED_FIELDS } from '@tracker/domain/test';

import { getNextIssueNumber, type PickedFile, type RecordStore } from '../src/index.ts';
import type { MemoryFileStore } from './memory-file-store.ts';

/** Inserts a valid record without running any command's rules. */
export function insertRecord<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  overrides: Partial<RecordOf<Type>> = {},
) {
  const fields: object = { ...REQUIRED_FIELDS[type], ...overrides };
  return store.runTransaction((transaction) => transaction.insertRecord(type, fields as NewFields<Type>));
}

/** Inserts an issue with the next number, and a project for it unless `overrides` names one. */
export async function insertIssue(store: RecordStore, overrides: Partial<RecordOf<'issues'>> = {}) {
  const projectId = overrides.projectId ?? (await insertRecord(store, 'projects')).id;
  return insertRecord(store, 'issues', { projectId, number: await getNextIssueNumber(store, projectId), ...overrides });
}

/** Inserts a version, and a project for it unless `overrides` names one. */
export async function insertVersion(store: RecordStore, overrides: Partial<RecordOf<'versions'>> = {}) {
  const projectId = overrides.projectId ?? (await insertRecord(store, 'projects')).id;
  return insertRecord(store, 'versions', { projectId, ...overrides });
}

/** Puts a file of `sizeBytes` zero bytes into the cache, as a picker does. */
export function createPickedFile(
  fileStore: MemoryFileStore,
  { sizeBytes = 14, ...overrides }: Partial<PickedFile> & { sizeBytes?: number } = {},
): PickedFile {
  const file = {
    uri: `${fileStore.cacheDirectoryUri}/${randomUUID()}`,
    fileName: 'crash.log',
    mimeType: null,
    ...overrides,
  };
  fileStore.contentsByUri.set(file.uri, new Uint8Array(sizeBytes));
  return file;
}
