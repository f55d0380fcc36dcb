import { type AnyRecord, mergeRecords, SEED_KIND_IDS, SEED_TIMESTAMP, SETTINGS_ID } from '@tracker/domain';
import sql from 'sql-template-tag';

import { getAttachmentDirectoryUri } from '../attachments/attachment-files.ts';
import type { FileStore } from '../attachments/file-store.ts';
import { copyDrafts } from '../drafts/drafts.ts';
import { readRecordPages } from '../export/record-pages.ts';
import { createProgressReporter, type TaskOptions } from '../import/task-progress.ts';
import type { RecordStore } from '../store/record-store.ts';
import { mergeIntoStore } from '../sync/merge-into-store.ts';

const RECORDS_PER_TRANSACTION = 250;
const SEED_IDS: string[] = [SETTINGS_ID, ...Object.values(SEED_KIND_IDS)];

/** Wins over a field that nobody has edited, and loses to every edit, also one that only the server has so far. */
const OLDEST_EDIT_TIMESTAMP = `${SEED_TIMESTAMP}/migration`;

function backdateSeedEdits(record: AnyRecord): AnyRecord {
  if (!SEED_IDS.includes(record.id)) return record;

  const entries = Object.keys(record.fieldTimestamps).map((key) => [key, OLDEST_EDIT_TIMESTAMP]);
  return { ...record, fieldTimestamps: Object.fromEntries(entries), versionVector: {} };
}

/** Both stores hold a record after restoring the same backup. Deleting the local copy must not delete the account's. */
function mergeMigratedRecord(stored: AnyRecord | undefined, local: AnyRecord): AnyRecord {
  if (!stored) return local;
  return local.deleted && !SEED_IDS.includes(local.id) ? stored : mergeRecords(stored, local);
}

async function moveFiles(source: RecordStore, target: RecordStore, fileStore: FileStore): Promise<void> {
  const sourceUri = await getAttachmentDirectoryUri(source, fileStore);
  const targetUri = await getAttachmentDirectoryUri(target, fileStore);
  for (const fileName of await fileStore.listFileNames(sourceUri))
    await fileStore.moveFile(`${sourceUri}/${fileName}`, `${targetUri}/${fileName}`);
}

/**
 * Adds the records, drafts and files of `source` to `target`. Where both changed a setting or a default issue kind,
 * `target` wins. Idempotent, so an interrupted run can be repeated.
 */
export async function migrateLocalRecords(
  source: RecordStore,
  target: RecordStore,
  fileStore: FileStore,
  options: TaskOptions = {},
): Promise<void> {
  const rowIdQuery = sql`SELECT row_id FROM records ORDER BY row_id`;
  const records: AnyRecord[] = [];
  for await (const page of readRecordPages(source, rowIdQuery, createProgressReporter(options))) {
    records.push(...page.map(backdateSeedEdits));
    if (records.length >= RECORDS_PER_TRANSACTION) await mergeIntoStore(target, records.splice(0), mergeMigratedRecord);
  }
  await mergeIntoStore(target, records, mergeMigratedRecord);
  await copyDrafts(source, target);
  // After the records, because the cleanup at a session's start removes a file without one.
  await moveFiles(source, target, fileStore);
}
