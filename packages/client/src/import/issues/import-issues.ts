import type { AnyRecord } from '@tracker/domain';

import { type FileStore, getAttachmentDirectoryUri, getStoredFileName } from '../../attachments/index.ts';
import type { RecordStore } from '../../store/record-store.ts';
import { createProgressReporter, TaskCancelledError, type TaskOptions } from '../task-progress.ts';
import { writeImportLogEntry } from './import-log.ts';
import { planIssueImport, type PlannedIssue } from './import-plan.ts';
import { loadReferenceIds, resolveReferences } from './import-references.ts';
import type { ImportedIssue } from './imported-issue.ts';
import { undoLastImport } from './undo-import.ts';
import { type AttachmentFields, writeImportedIssue } from './write-imported-issue.ts';

// Each commit waits for the disk, and each transaction delays the screen's queries.
const ISSUES_PER_TRANSACTION = 50;

export type ImportTarget = { projectId: string } | { newProjectName: string };

/** Writes the files of texts that exceed the longest field. Files left without a record are removed at the next start. */
async function writeTextFiles(
  store: RecordStore,
  fileStore: FileStore,
  { textFiles }: ImportedIssue,
): Promise<AttachmentFields[]> {
  const attachments: AttachmentFields[] = [];
  for (const { fileName, text } of textFiles) {
    const identity = { id: store.createId(), mimeType: 'text/plain' };
    const localUri = getStoredFileName(identity);
    const bytes = new TextEncoder().encode(text);
    await fileStore.writeChunks(`${await getAttachmentDirectoryUri(store, fileStore)}/${localUri}`, [bytes]);
    attachments.push({ ...identity, fileName, localUri, sizeBytes: bytes.length, originDeviceId: store.deviceId });
  }
  return attachments;
}

/**
 * Imports the issues that the project does not have yet. A cancelled import is undone. After a failure or a kill the
 * issues written so far are whole, and importing the file again adds the rest.
 */
export async function importIssues(
  store: RecordStore,
  fileStore: FileStore,
  target: ImportTarget,
  issues: ImportedIssue[],
  options: TaskOptions = {},
): Promise<{ projectId: string; issueCount: number }> {
  const reportProgress = createProgressReporter(options);
  const projectId = 'projectId' in target ? target.projectId : store.createId();
  const { plannedIssues } = await planIssueImport(store, projectId, issues, options);
  const referenceIds = await loadReferenceIds(store, projectId);

  async function writeBatch(batch: PlannedIssue[], batchIndex: number): Promise<void> {
    const attachments = await Promise.all(batch.map(({ issue }) => writeTextFiles(store, fileStore, issue)));
    await store.runTransaction(async (transaction) => {
      const createdRecords: AnyRecord[] = [];
      if (batchIndex === 0 && 'newProjectName' in target) {
        createdRecords.push(transaction.insertRecord('projects', { id: projectId, name: target.newProjectName }));
      }
      await transaction.getRecord('projects', projectId);

      const issueIds: string[] = [];
      for (const [index, plannedIssue] of batch.entries()) {
        const { fields, insertedRecords } = resolveReferences(transaction, referenceIds, projectId, plannedIssue.issue);
        createdRecords.push(...insertedRecords);
        issueIds.push(
          await writeImportedIssue(transaction, plannedIssue, { ...fields, projectId }, attachments[index] ?? []),
        );
      }
      await writeImportLogEntry(transaction, batchIndex, issueIds, createdRecords);
    });
  }

  try {
    for (let startIndex = 0; startIndex < plannedIssues.length; startIndex += ISSUES_PER_TRANSACTION) {
      await writeBatch(
        plannedIssues.slice(startIndex, startIndex + ISSUES_PER_TRANSACTION),
        startIndex / ISSUES_PER_TRANSACTION,
      );
      await reportProgress(startIndex / plannedIssues.length);
    }
  } catch (error) {
    if (error instanceof TaskCancelledError) await undoLastImport(store);
    throw error;
  }
  return { projectId, issueCount: plannedIssues.length };
}
