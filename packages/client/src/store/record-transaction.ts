import {
  type AnyRecord,
  editRecord,
  type FieldValues,
  findOverwrittenText,
  getFieldValue,
  type NewFields,
  RECORD_SCHEMAS,
  type RecordMetadata,
  type RecordOf,
  type RecordType,
} from '@tracker/domain';
import type { Sql } from 'sql-template-tag';

import type { SqlTransaction } from '../sqlite/sqlite-connection.ts';
import type { SqliteStorageInstance } from '../sqlite/sqlite-rx-storage.ts';
import type { RecordDocument } from './record-document.ts';
import { RecordReader } from './record-reader.ts';
import { markRecordsPending, writeRecords } from './write-records.ts';

interface TransactionContext {
  storage: SqliteStorageInstance<RecordDocument>;
  ownerId: string;
  deviceId: string;
  timestamp: string;
  /** The records that open forms started from. */
  editBases: AnyRecord[];
  createId(): string;
}

type MetadataOverrides = Partial<Pick<RecordMetadata, 'id' | 'createdAt' | 'updatedAt'>>;

/** Only `editRecord` writes these, and they are the slowest fields to validate. */
const TIMESTAMP_MAP_FIELDS = ['fieldTimestamps', 'versionVector'];

/** Returns the normalized `changes`. Fields that only a newer app knows are left out of the validation. */
function parseChanges<Edited extends AnyRecord>(record: Edited, changes: Partial<Edited>): Partial<Edited> {
  const schema = RECORD_SCHEMAS[record.type];
  const knownEntries = Object.entries(record).filter(
    ([field]) => field in schema.shape && !TIMESTAMP_MAP_FIELDS.includes(field),
  );
  const changedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  const parsedRecord: FieldValues = schema.parse(Object.fromEntries([...knownEntries, ...changedEntries]));
  return Object.fromEntries(
    changedEntries.map(([field]) => [field, getFieldValue(parsedRecord, field)]),
  ) as Partial<Edited>;
}

/** Writes are validated at once and buffered. The next read, or the commit, stores them with their cascades. */
export class RecordTransaction extends RecordReader {
  readonly timestamp: string;
  private readonly context: TransactionContext;
  private readonly sqlTransaction: SqlTransaction;
  private readonly bufferedRecords = new Map<string, AnyRecord>();
  private lastFlush = Promise.resolve();

  constructor(sqlTransaction: SqlTransaction, context: TransactionContext) {
    super(sqlTransaction);
    this.sqlTransaction = sqlTransaction;
    this.context = context;
    this.timestamp = context.timestamp;
  }

  override async executeSql<Row>(query: Sql): Promise<Row[]> {
    await this.flushWrites();
    return this.sqlTransaction.executeSql(query);
  }

  insertRecord<Type extends RecordType>(type: Type, fields: NewFields<Type> & MetadataOverrides): RecordOf<Type> {
    const { ownerId, timestamp, createId } = this.context;
    const metadata = { type, id: fields.id ?? createId(), ownerId, createdAt: timestamp, updatedAt: timestamp };
    return this.putRecord(RECORD_SCHEMAS[type].parse({ ...metadata, ...fields }) as RecordOf<Type>);
  }

  /** `record` must be its latest state in this transaction. Returns the new state. */
  updateRecord<Edited extends AnyRecord>(record: Edited, changes: Partial<NoInfer<Edited>>): Edited {
    const editedRecord = editRecord(record, parseChanges(record, changes), this.context);
    if (editedRecord === record) return record;

    this.keepUnseenText(record, editedRecord);
    return this.putRecord(editedRecord);
  }

  deleteRecord(record: AnyRecord): void {
    this.putRecord(editRecord(record, { deleted: true, deletionRootId: record.id }, this.context));
  }

  /** Stores a whole record as it is, without validation or new field timestamps. */
  putRecord<Stored extends AnyRecord>(record: Stored): Stored {
    this.bufferedRecords.set(record.id, record);
    return record;
  }

  /** Offers the records for push again, unchanged. */
  async markPending(ids: string[]): Promise<void> {
    await this.flushWrites();
    await markRecordsPending(this.sqlTransaction, this.context.storage, ids);
  }

  flushWrites(): Promise<void> {
    const records = [...this.bufferedRecords.values()];
    this.bufferedRecords.clear();
    // Chained, so that concurrent reads all wait for the write.
    if (records.length > 0)
      this.lastFlush = this.lastFlush.then(() => writeRecords(this.sqlTransaction, this.context.storage, records));
    return this.lastFlush;
  }

  private keepUnseenText(record: AnyRecord, editedRecord: AnyRecord): void {
    const { editBases, deviceId } = this.context;
    const editBase = editBases.find(({ id }) => id === record.id);
    if (!editBase) return;

    const seenEdits = { ...editBase.versionVector, [deviceId]: editedRecord.versionVector[deviceId] ?? '' };
    const conflict = findOverwrittenText(record, { ...editedRecord, versionVector: seenEdits });
    if (conflict) this.putRecord(conflict);
  }
}
