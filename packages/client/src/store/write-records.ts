import { type AnyRecord, deriveCascades, type RecordChange, resolveUndeleteViolations } from '@tracker/domain';
import { type BulkWriteRow, createRevision, now, type RxDocumentData } from 'rxdb/plugins/core';

import type { SqlTransaction } from '../sqlite/sqlite-connection.ts';
import type { SqliteStorageInstance } from '../sqlite/sqlite-rx-storage.ts';
import { createConstraintSource } from './constraint-source.ts';
import type { RecordDocument } from './record-document.ts';
import { RecordReader } from './record-reader.ts';

// A phone runs each statement on another thread, so the screen can update between two of them.
const ROWS_PER_STATEMENT = 500;

type Storage = SqliteStorageInstance<RecordDocument>;
type StoredDocument = RxDocumentData<RecordDocument>;

/** Keeps each document that it reads, so that a large cascade parses none twice. */
class DocumentCache extends RecordReader {
  readonly documentsById = new Map<string, StoredDocument>();

  protected override parseDocument(json: string): StoredDocument {
    const document: StoredDocument = JSON.parse(json);
    this.documentsById.set(document.id, document);
    return document;
  }
}

function createWriteRow(record: AnyRecord, previous: StoredDocument | undefined): BulkWriteRow<RecordDocument> {
  return {
    previous,
    document: {
      id: record.id,
      syncState: 'pending',
      record,
      _deleted: false,
      _attachments: {},
      _meta: { lwt: now() },
      _rev: createRevision('command', previous),
    },
  };
}

async function writePendingRecords(
  transaction: SqlTransaction,
  storage: Storage,
  records: AnyRecord[],
  storedDocuments: Map<string, StoredDocument>,
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(startIndex, startIndex + ROWS_PER_STATEMENT)
      .map((record) => createWriteRow(record, storedDocuments.get(record.id)));
    // The transaction holds the connection, so no replication write can conflict with these rows.
    await storage.writeRows(transaction, rows, 'command', storedDocuments);
  }
}

/** A record from a backup can be new to this device. It then has the timestamp of its undelete. */
function isUndelete({ previous, record }: RecordChange): boolean {
  return !record.deleted && (previous ? previous.deleted : 'deleted' in record.fieldTimestamps);
}

/** Stores a command's `records` and their cascades as pending. */
export async function writeRecords(transaction: SqlTransaction, storage: Storage, records: AnyRecord[]): Promise<void> {
  const reader = new DocumentCache(transaction);
  await reader.findAnyRecordsByIds(records.map((record) => record.id));
  const directChanges = records.map((record) => ({ previous: reader.documentsById.get(record.id)?.record, record }));
  const changes = await deriveCascades(reader, directChanges);

  // Other commands refuse a used label, but a restore cannot, and there may be no server to resolve it.
  const changedRecords = changes.some(isUndelete)
    ? await resolveUndeleteViolations(createConstraintSource(reader), changes)
    : changes.map((change) => change.record);
  await writePendingRecords(transaction, storage, changedRecords, reader.documentsById);
}

export async function markRecordsPending(transaction: SqlTransaction, storage: Storage, ids: string[]): Promise<void> {
  const reader = new DocumentCache(transaction);
  await writePendingRecords(transaction, storage, await reader.findAnyRecordsByIds(ids), reader.documentsById);
}
