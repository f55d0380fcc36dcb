import { RECORD_TYPES, type RecordType, RELATIONS } from '@tracker/domain';
import { snakeCase } from 'change-case';
import sql, { raw } from 'sql-template-tag';

import type { RecordStore } from '../../store/record-store.ts';
import type { RecordTransaction } from '../../store/record-transaction.ts';
import { createProgressReporter, type TaskOptions } from '../task-progress.ts';
import { clearImportLog, getIssueFingerprints, type ImportLogEntry, readImportLog } from './import-log.ts';
import { UNDONE_IMPORT_KEY_PREFIX } from './import-plan.ts';

interface UndoResult {
  removedCount: number;
  /** Issues that were edited since the import. */
  editedCount: number;
}

async function removeUneditedIssues(
  transaction: RecordTransaction,
  { issueFingerprints }: ImportLogEntry,
): Promise<UndoResult> {
  const issueIds = Object.keys(issueFingerprints);
  const currentFingerprints = await getIssueFingerprints(transaction, issueIds);
  const issues = (await transaction.findRecordsByIds('issues', issueIds)).filter((issue) => !issue.deleted);
  const uneditedIssues = issues.filter(({ id }) => currentFingerprints[id] === issueFingerprints[id]);

  for (const issue of uneditedIssues) {
    const importKey = UNDONE_IMPORT_KEY_PREFIX + issue.importKey;
    transaction.updateRecord(issue, { importKey, deleted: true, deletionRootId: issue.id });
  }
  return { removedCount: uneditedIssues.length, editedCount: issues.length - uneditedIssues.length };
}

/** Deletes those of `createdRecords`, all of `targetType`, that are unedited and that no record references. */
async function removeUnusedRecords(
  transaction: RecordTransaction,
  targetType: RecordType,
  createdRecords: ImportLogEntry['createdRecords'],
): Promise<void> {
  const importTimes = new Map(createdRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  for (const { type, field } of RELATIONS.filter((relation) => relation.targetType === targetType)) {
    const references = await transaction.executeSql<{ id: string }>(
      sql`SELECT DISTINCT ${raw(snakeCase(field))} AS id FROM ${raw(type)}`,
    );
    for (const { id } of references) importTimes.delete(id);
  }
  for (const record of await transaction.findRecordsByIds(targetType, [...importTimes.keys()])) {
    if (!record.deleted && record.updatedAt === importTimes.get(record.id)) transaction.deleteRecord(record);
  }
}

/** Deletes what the last import on this device created, except what has been edited or put to use since. */
export async function undoLastImport(store: RecordStore, options: TaskOptions = {}): Promise<UndoResult> {
  const reportProgress = createProgressReporter(options);
  const entries = await readImportLog(store);
  const result: UndoResult = { removedCount: 0, editedCount: 0 };

  for (const [index, entry] of entries.entries()) {
    const { removedCount, editedCount } = await store.runTransaction((transaction) =>
      removeUneditedIssues(transaction, entry),
    );
    result.removedCount += removedCount;
    result.editedCount += editedCount;
    await reportProgress(index / entries.length);
  }

  // Children first, so that a project is examined after its versions.
  for (const type of [...RECORD_TYPES].reverse()) {
    const createdRecords = entries.flatMap((entry) => entry.createdRecords).filter((record) => record.type === type);
    if (createdRecords.length > 0)
      await store.runTransaction((transaction) => removeUnusedRecords(transaction, type, createdRecords));
  }
  await clearImportLog(store);
  return result;
}

/** The number of issues in the last import, or 0 when there is none to undo. */
export async function countUndoableIssues(store: RecordStore): Promise<number> {
  const entries = await readImportLog(store);
  return entries.reduce((sum, entry) => sum + Object.keys(entry.issueFingerprints).length, 0);
}
