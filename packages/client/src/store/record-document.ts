import type { AnyRecord } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import type { RxJsonSchema } from 'rxdb/plugins/core';

/** The envelope keeps record fields clear of RxDB's reserved name `deleted` and of its schema migrations. */
export interface RecordDocument {
  id: string;
  record: AnyRecord;
  /** Never sent to the server. */
  syncState: 'pending' | 'synced' | 'rejected';
  /** The server's reason, when `syncState` is `rejected`. */
  rejectionReason?: string;
}

/** Frozen: RxDB refuses to open a database whose schema hash differs. zod validates `record`. */
export const RECORD_DOCUMENT_SCHEMA: RxJsonSchema<RecordDocument> = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 36 },
    record: { type: 'object' },
    syncState: { type: 'string' },
    rejectionReason: { type: 'string' },
  },
  required: ['id', 'record', 'syncState'],
};

/**
 * RxDB lets a pull overwrite a document that equals its metadata, and offers any other for push. An unsynced document
 * therefore equals nothing, not even itself.
 */
export function isSameSyncedDocument(left: RecordDocument, right: RecordDocument): boolean {
  return left.syncState === 'synced' && right.syncState === 'synced' && isEqual(left.record, right.record);
}
