export const MAX_ATTACHMENT_SIZE_BYTES = 100_000_000;
export const MAX_ATTACHMENTS_PER_ISSUE = 20;

export type AttachmentViolation = 'file_too_large' | 'too_many_files';

/** Applies when a file is added, never in sync. `attachmentCount` excludes the new file. */
export function findAttachmentViolation(sizeBytes: number, attachmentCount: number): AttachmentViolation | null {
  if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) return 'file_too_large';
  if (attachmentCount >= MAX_ATTACHMENTS_PER_ISSUE) return 'too_many_files';
  return null;
}
