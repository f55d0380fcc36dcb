import type { RecordTransaction } from '../store/record-transaction.ts';

/**
 * Advances the issue's `updatedAt` after a change to one of its notes or attachments. No field timestamp changes and a
 * merge takes the later `updatedAt`, so this never overwrites or conflicts with an edit from another device.
 */
export async function touchIssue(transaction: RecordTransaction, issueId: string): Promise<void> {
  const issue = await transaction.findRecord('issues', issueId);
  if (issue && issue.updatedAt < transaction.timestamp)
    transaction.putRecord({ ...issue, updatedAt: transaction.timestamp });
}
