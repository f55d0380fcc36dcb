import {
  type AnyRecord,
  type Attachment,
  idSchema,
  MAX_ATTACHMENT_SIZE_BYTES,
  RECORD_SCHEMAS,
  RECORD_TYPES,
} from '@tracker/domain';
import * as z from 'zod';

import { ImportError } from '../import/import-error.ts';
import type { ProgressReporter } from '../import/task-progress.ts';
import {
  ATTACHMENTS_ENTRY_PREFIX,
  BACKUP_FORMAT_VERSION,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_JSON_ENTRY_BYTES,
  RECORDS_ENTRY_PREFIX,
} from './archive-format.ts';
import { collectBytes } from './chunk-streams.ts';
import { createArchiveError, listZipEntries, readZipEntry, type ZipArchive, type ZipEntry } from './zip-reader.ts';

type ArchivedAttachment = Pick<Attachment, 'id' | 'mimeType' | 'deleted'>;

export interface BackupContents {
  recordEntries: ZipEntry[];
  /** Each file with its attachment record, which alone decides the path that it is restored to. */
  files: { entry: ZipEntry; attachment: ArchivedAttachment }[];
}

const untypedRecordsSchema = z.array(z.looseObject({ id: idSchema, type: z.enum(RECORD_TYPES) }));

async function readJsonEntry<Value>(
  archive: ZipArchive,
  entry: ZipEntry,
  parseValue: (json: unknown) => Value,
): Promise<Value> {
  const bytes = await collectBytes(readZipEntry(archive, entry, MAX_JSON_ENTRY_BYTES));
  try {
    return parseValue(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw createArchiveError(`${entry.name} has content that this version of the app does not accept`);
  }
}

export function readArchivedRecords(archive: ZipArchive, entry: ZipEntry): Promise<AnyRecord[]> {
  return readJsonEntry(archive, entry, (json) =>
    untypedRecordsSchema.parse(json).map((record) => RECORD_SCHEMAS[record.type].parse(record)),
  );
}

export function readArchivedFile(archive: ZipArchive, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  return readZipEntry(archive, entry, MAX_ATTACHMENT_SIZE_BYTES);
}

/** Reads the whole archive and checks its format, checksums, records and counts. Writes nothing. */
export async function verifyBackup(archive: ZipArchive, reportProgress: ProgressReporter): Promise<BackupContents> {
  const entries = await listZipEntries(archive);
  const manifestEntry = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY_NAME);
  if (!manifestEntry) throw createArchiveError(`there is no ${MANIFEST_ENTRY_NAME}`);

  const manifest = await readJsonEntry(archive, manifestEntry, manifestSchema.parse);
  const { formatVersion } = manifest;
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new ImportError(
      { code: 'archive_format_newer', formatVersion },
      `backup format ${formatVersion} is newer than the supported format ${BACKUP_FORMAT_VERSION}`,
    );
  }

  // A backup that was unpacked and compressed again has its entries inside a directory.
  const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const recordEntries = entries.filter(
    ({ name }) => name.startsWith(rootPrefix + RECORDS_ENTRY_PREFIX) && /\/\d+\.json$/.test(name),
  );
  const fileEntries = entries.filter(
    ({ name }) => name.startsWith(rootPrefix + ATTACHMENTS_ENTRY_PREFIX) && /\/[^./][^/]*$/.test(name),
  );

  let recordCount = 0;
  const attachmentsById = new Map<string, ArchivedAttachment>();
  for (const [index, entry] of recordEntries.entries()) {
    const records = await readArchivedRecords(archive, entry);
    recordCount += records.length;
    for (const record of records) if (record.type === 'attachments') attachmentsById.set(record.id, record);
    await reportProgress(index / entries.length);
  }
  if (recordCount !== manifest.recordCount || fileEntries.length !== manifest.fileCount) {
    throw createArchiveError(`its entries do not match the counts in ${MANIFEST_ENTRY_NAME}`);
  }

  const files: BackupContents['files'] = [];
  for (const [index, entry] of fileEntries.entries()) {
    const chunks = readArchivedFile(archive, entry);
    while (!(await chunks.next()).done) await reportProgress((recordEntries.length + index) / entries.length);

    const [, id = ''] = /([^/]+)\.\w+$/.exec(entry.name) ?? [];
    const attachment = attachmentsById.get(id);
    if (attachment) files.push({ entry, attachment });
  }
  return { recordEntries, files };
}
