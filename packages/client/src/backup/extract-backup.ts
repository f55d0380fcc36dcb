import { type AnyRecord, type Attachment, MAX_ATTACHMENT_SIZE_BYTES, RECORD_SCHEMAS } from '@tracker/domain';
import * as z from 'zod';

import { ImportError } from '../import/import-error.ts';
import type { ProgressReporter } from '../import/task-progress.ts';
import {
  ATTACHMENTS_ENTRY_PREFIX,
  BACKUP_FORMAT_VERSION,
  decodeJson,
  encodeJson,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_JSON_ENTRY_BYTES,
  RECORDS_ENTRY_PREFIX,
} from './archive-format.ts';
import { collectBytes, discardChunks, reportEachChunk } from './chunk-streams.ts';
import { createArchiveError, listZipEntries, readZipEntry, type ZipArchive, type ZipEntry } from './zip-reader.ts';

/** A page is restored in one transaction. Each commit waits for the disk, and each transaction delays the screen. */
const RECORDS_PER_PAGE = 200;

export type ArchivedAttachment = Pick<Attachment, 'id' | 'mimeType' | 'deleted'>;

interface Extraction {
  archive: ZipArchive;
  /** The directory that receives the output. The caller removes it. */
  outputUri: string;
  /** Names a file by its attachment record, never by its entry. Null verifies the file without extracting it. */
  getFileName(attachment: ArchivedAttachment): string | null;
  reportProgress: ProgressReporter;
}

/** The names of the files in the output directory. */
export interface ExtractedBackup {
  /** Each is a JSON array of validated records. */
  pageNames: string[];
  fileNames: string[];
}

const { settings: settingsSchema, ...otherSchemas } = RECORD_SCHEMAS;
const recordsSchema = z.array(z.discriminatedUnion('type', [settingsSchema, ...Object.values(otherSchemas)]));

async function readJsonEntry<Value>(
  archive: ZipArchive,
  entry: ZipEntry,
  parseValue: (json: unknown) => Value,
): Promise<Value> {
  const bytes = await collectBytes(readZipEntry(archive, entry, MAX_JSON_ENTRY_BYTES));
  try {
    return parseValue(decodeJson(bytes));
  } catch {
    throw createArchiveError(`${entry.name} has content that this version of the app does not accept`);
  }
}

function createCountError(): ImportError {
  return createArchiveError(`its entries do not match the counts in ${MANIFEST_ENTRY_NAME}`);
}

/** Checks the manifest, and returns the entries that it describes. */
async function listBackupEntries(
  archive: ZipArchive,
): Promise<{ recordEntries: ZipEntry[]; fileEntries: ZipEntry[]; expectedRecordCount: unknown }> {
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
  if (fileEntries.length !== manifest.fileCount) throw createCountError();
  return { recordEntries, fileEntries, expectedRecordCount: manifest.recordCount };
}

/** Reads the whole archive once, and checks its format, checksums, records and counts. Writes only under `outputUri`. */
export async function extractBackup({
  archive,
  outputUri,
  getFileName,
  reportProgress,
}: Extraction): Promise<ExtractedBackup> {
  const { fileStore } = archive;
  const { recordEntries, fileEntries, expectedRecordCount } = await listBackupEntries(archive);
  const entryCount = recordEntries.length + fileEntries.length;

  let recordCount = 0;
  const pageNames: string[] = [];
  let page: AnyRecord[] = [];
  const fileNamesById = new Map<string, string | null>();
  for (const [index, entry] of recordEntries.entries()) {
    const records = await readJsonEntry(archive, entry, recordsSchema.parse);
    recordCount += records.length;
    for (const record of records) if (record.type === 'attachments') fileNamesById.set(record.id, getFileName(record));

    page = page.concat(records);
    if (page.length >= RECORDS_PER_PAGE || index === recordEntries.length - 1) {
      const pageName = `page-${pageNames.length}.json`;
      await fileStore.writeChunks(`${outputUri}/${pageName}`, [encodeJson(page)]);
      pageNames.push(pageName);
      page = [];
    }
    await reportProgress(index / entryCount);
  }
  if (recordCount !== expectedRecordCount) throw createCountError();

  const fileNames = new Set<string>();
  for (const [index, entry] of fileEntries.entries()) {
    const chunks = reportEachChunk(readZipEntry(archive, entry, MAX_ATTACHMENT_SIZE_BYTES), () =>
      reportProgress((recordEntries.length + index) / entryCount),
    );
    const [, id = ''] = /([^/]+)\.\w+$/.exec(entry.name) ?? [];
    const fileName = fileNamesById.get(id);
    if (fileName) {
      await fileStore.writeChunks(`${outputUri}/${fileName}`, chunks);
      fileNames.add(fileName);
    } else {
      await discardChunks(chunks);
    }
  }
  return { pageNames, fileNames: [...fileNames] };
}
