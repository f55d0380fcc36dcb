import { type FieldValues, getFieldValue, type NewFields } from '@tracker/domain';
import sql from 'sql-template-tag';

import type { RecordTransaction } from '../../store/record-transaction.ts';
import type { PlannedIssue } from './import-plan.ts';

export type AttachmentFields = Omit<NewFields<'attachments'>, 'issueId'> & { id: string };

type ChildType = 'issue_notes' | 'stage_changes' | 'attachments';

/** Makes the revived issue's records of `type` equal `children`. Equal ones stay, so a re-import repeats nothing. */
async function writeChildren<Type extends ChildType>(
  transaction: RecordTransaction,
  type: Type,
  children: NewFields<Type>[],
  revivedIssueId: string | undefined,
): Promise<void> {
  const obsoleteRecords = new Set(
    revivedIssueId ? await transaction.findRecords(type, sql`WHERE issue_id = ${revivedIssueId}`) : [],
  );
  for (const fields of children) {
    const entries = Object.entries(fields as FieldValues);
    const equalRecord = [...obsoleteRecords].find((record) =>
      entries.every(([field, value]) => getFieldValue(record, field) === value),
    );
    if (equalRecord) obsoleteRecords.delete(equalRecord);
    else transaction.insertRecord(type, fields);
  }
  for (const record of obsoleteRecords) transaction.deleteRecord(record);
}

/** Inserts the issue with its notes, history and attachments, or revives its undone copy. Returns its id. */
export async function writeImportedIssue(
  transaction: RecordTransaction,
  { issue, number, undoneIssueId }: PlannedIssue,
  referenceFields: Pick<NewFields<'issues'>, 'projectId' | 'kindId'>,
  attachments: AttachmentFields[],
): Promise<string> {
  const { title, description, stage, resolution, priority, labels, importKey } = issue;
  const [undoneIssue] = undoneIssueId ? await transaction.findRecordsByIds('issues', [undoneIssueId]) : [];
  const createdAt =
    issue.createdAt ?? issue.closedAt ?? issue.updatedAt ?? undoneIssue?.createdAt ?? transaction.timestamp;
  const lastChangedAt = issue.updatedAt ?? issue.closedAt ?? createdAt;
  // Every later edit is timestamped after `updatedAt`, so it must not lie in the future.
  const updatedAt = lastChangedAt < transaction.timestamp ? lastChangedAt : transaction.timestamp;
  const fields = {
    ...referenceFields,
    number,
    title,
    description,
    stage,
    resolution,
    priority,
    labels,
    importKey,
    createdAt,
  };

  const { id: issueId } = undoneIssue
    ? transaction.updateRecord(undoneIssue, { ...fields, deleted: false, deletionRootId: null })
    : transaction.insertRecord('issues', { ...fields, updatedAt });

  const notes = issue.notes.map((note) => ({ issueId, body: note.body, createdAt: note.createdAt ?? createdAt }));
  // `from` is null, because the file does not say which stage came before.
  const stageChanges =
    stage === 'reported'
      ? []
      : [{ issueId, from: null, to: stage, at: (stage === 'closed' && issue.closedAt) || updatedAt }];
  await writeChildren(transaction, 'issue_notes', notes, undoneIssueId);
  await writeChildren(transaction, 'stage_changes', stageChanges, undoneIssueId);
  await writeChildren(
    transaction,
    'attachments',
    attachments.map((attachment) => ({ ...attachment, issueId })),
    undoneIssueId,
  );
  return issueId;
}
