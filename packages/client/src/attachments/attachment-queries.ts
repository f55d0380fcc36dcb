import { type Attachment, findAttachmentViolation } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import { AttachmentError } from './attachment-error.ts';
import { getStoredFileUris } from './attachment-files.ts';
import type { FileStore } from './file-store.ts';

export interface AttachmentListItem extends Pick<Attachment, 'id' | 'fileName' | 'mimeType' | 'sizeBytes'> {
  /** Null when the file is not on this device. */
  fileUri: string | null;
}

/** Throws an `AttachmentError` unless the limits allow one more file of `sizeBytes` on the issue. */
export async function assertAttachmentCapacity(
  reader: RecordReader,
  issueId: string,
  sizeBytes: number,
): Promise<void> {
  const attachmentCount = await reader.countRecords('attachments', sql`WHERE issue_id = ${issueId}`);
  const violation = findAttachmentViolation(sizeBytes, attachmentCount);
  if (violation) throw new AttachmentError(violation, { issueId, sizeBytes, attachmentCount });
}

/** Newest first. */
export function observeAttachments(
  store: RecordStore,
  fileStore: FileStore,
  issueId: string,
  limit: number,
): Observable<AttachmentListItem[]> {
  return store.observeQuery(['attachments'], async () => {
    const rows = await store.executeSql<Omit<AttachmentListItem, 'fileUri'>>(sql`
      SELECT id, file_name AS fileName, mime_type AS mimeType, size_bytes AS sizeBytes FROM attachments
      WHERE issue_id = ${issueId} ORDER BY created_at DESC, row_id DESC LIMIT ${limit}`);
    if (rows.length === 0) return [];

    const fileUris = await getStoredFileUris(store, fileStore);
    return rows.map((row) => ({ ...row, fileUri: fileUris.get(row.id) ?? null }));
  });
}
