import type { Attachment, Issue } from '@tracker/domain';

import { touchIssue } from '../issues/touch-issue.ts';
import type { RecordStore } from '../store/record-store.ts';
import type { RecordTransaction } from '../store/record-transaction.ts';
import { AttachmentError } from './attachment-error.ts';
import { getAttachmentDirectoryUri, getStoredFileName } from './attachment-files.ts';
import { assertAttachmentCapacity } from './attachment-queries.ts';
import type { FileStore } from './file-store.ts';

export interface AttachmentContent extends Pick<Attachment, 'fileName' | 'mimeType' | 'sizeBytes'> {
  writeFile(destinationUri: string): Promise<void>;
}

async function writeContent(
  fileStore: FileStore,
  { sizeBytes, writeFile }: AttachmentContent,
  uri: string,
): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (sizeBytes > freeByteCount) throw new AttachmentError('insufficient_storage', { sizeBytes, freeByteCount });
  try {
    await writeFile(uri);
  } catch (cause) {
    // The platforms have no error code for a full disk.
    throw new AttachmentError('insufficient_storage', { sizeBytes, freeByteCount }, { cause });
  }
}

/**
 * Writes the file, then its record. A failure leaves neither. `resolveIssue` runs in the record's transaction, so an
 * issue that it writes is saved only together with the attachment.
 */
export async function saveAttachment(
  store: RecordStore,
  fileStore: FileStore,
  content: AttachmentContent,
  resolveIssue: (transaction: RecordTransaction) => Promise<Issue>,
): Promise<Attachment> {
  const { fileName, mimeType, sizeBytes } = content;
  const id = store.createId();
  const localUri = getStoredFileName({ id, mimeType });
  const fields = { id, fileName, mimeType, sizeBytes, localUri, originDeviceId: store.deviceId };
  const uri = `${await getAttachmentDirectoryUri(store, fileStore)}/${localUri}`;

  try {
    await writeContent(fileStore, content, uri);
    return await store.runTransaction(async (transaction) => {
      const { id: issueId } = await resolveIssue(transaction);
      await assertAttachmentCapacity(transaction, issueId, sizeBytes);
      await touchIssue(transaction, issueId);
      return transaction.insertRecord('attachments', { ...fields, issueId });
    });
  } catch (error) {
    await fileStore.removePath(uri);
    throw error;
  }
}
