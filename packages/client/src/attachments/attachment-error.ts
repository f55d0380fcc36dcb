import type { AttachmentViolation } from '@tracker/domain';

export type AttachmentErrorCode = AttachmentViolation | 'insufficient_storage' | 'file_unreadable';

/** An attachment that was not saved. The screen turns `code` into the user's wording. */
export class AttachmentError extends Error {
  override readonly name = 'AttachmentError';
  readonly code: AttachmentErrorCode;

  constructor(code: AttachmentErrorCode, parameters: Record<string, unknown>, options?: ErrorOptions) {
    super(`${code}: ${JSON.stringify(parameters)}`, options);
    this.code = code;
  }
}
