import type {
  BulkWriteRow,
  RxDocumentData,
  RxStorageBulkWriteResponse,
  RxStorageReplicationMeta,
} from 'rxdb/plugins/core';
import sql from 'sql-template-tag';

import { createSqlList } from '../sqlite/sqlite-connection.ts';
import { SqliteStorageInstance } from '../sqlite/sqlite-rx-storage.ts';
import type { RecordDocument } from './record-document.ts';

type Metadata = RxStorageReplicationMeta<RecordDocument, unknown>;

/** The primary key of RxDB's metadata is `<itemId>|<isCheckpoint>`. */
const RECORD_KEY_SUFFIX = '|0';

function createMetadata({
  _meta,
  _rev,
  _attachments,
  ...docData
}: RxDocumentData<RecordDocument>): RxDocumentData<Metadata> {
  const id = docData.id + RECORD_KEY_SUFFIX;
  return { id, itemId: docData.id, isCheckpoint: '0', docData, _deleted: false, _meta, _rev, _attachments };
}

/**
 * Stores the replication's checkpoints. RxDB also writes each record's last known server state here, only to tell
 * whether the record has changed since. `syncState` tells that already, so the record itself is returned as that state.
 * No text is stored twice, and no kill can separate a record from its metadata.
 */
export class ReplicationMetadataStorage<Document> extends SqliteStorageInstance<Document> {
  /** A checkpoint commits with the next page. One that a kill loses only makes a page be pulled or examined again. */
  override async bulkWrite(rows: BulkWriteRow<Document>[]): Promise<RxStorageBulkWriteResponse<Document>> {
    const documents = rows.map((row) => row.document as Document as Metadata);
    for (const document of documents.filter(({ isCheckpoint }) => isCheckpoint === '1')) {
      await this.connection.deferWrite(sql`
        INSERT INTO ${this.table} (id, sequence, document)
        VALUES (${document.id}, (SELECT coalesce(max(sequence), 0) + 1 FROM ${this.table}), ${JSON.stringify(document)})
        ON CONFLICT (id) DO UPDATE SET sequence = excluded.sequence, document = excluded.document`);
    }
    return { error: [] };
  }

  override async findDocumentsById(ids: string[]): Promise<RxDocumentData<Document>[]> {
    // RxDB never asks for both kinds at once.
    return ids[0]?.endsWith(RECORD_KEY_SUFFIX) ? this.findRecordMetadata(ids) : this.findCheckpoints(ids);
  }

  private async findCheckpoints(ids: string[]): Promise<RxDocumentData<Document>[]> {
    // A transaction, which sees the deferred writes.
    const checkpoints = await this.connection.runTransaction((transaction) => this.readDocumentsById(transaction, ids));
    return [...checkpoints.values()];
  }

  private async findRecordMetadata(ids: string[]): Promise<RxDocumentData<Document>[]> {
    const recordIds = ids.map((id) => id.slice(0, -RECORD_KEY_SUFFIX.length));
    const rows = await this.connection.executeSql<{ document: string }>(
      sql`SELECT document FROM records WHERE id IN ${createSqlList(recordIds)}`,
    );
    return rows.map((row) => createMetadata(JSON.parse(row.document)) as unknown as RxDocumentData<Document>);
  }
}
