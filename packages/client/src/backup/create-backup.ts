import sql from 'sql-template-tag';

import { type FileStore, getStoredFileUris } from '../attachments/index.ts';
import { writeExportFile } from '../export/export-file.ts';
import { readRecordPages } from '../export/record-pages.ts';
import { createProgressReporter, type TaskOptions } from '../import/task-progress.ts';
import type { RecordStore } from '../store/record-store.ts';
import {
  ATTACHMENTS_ENTRY_PREFIX,
  BACKUP_FORMAT_VERSION,
  encodeJson,
  MANIFEST_ENTRY_NAME,
  RECORDS_ENTRY_PREFIX,
} from './archive-format.ts';
import { reportEachChunk } from './chunk-streams.ts';
import { generateZip, type ZipInput } from './zip-writer.ts';

function createJsonEntry(name: string, value: unknown): ZipInput {
  return { name, chunks: [encodeJson(value)] };
}

async function* generateEntries(
  store: RecordStore,
  fileStore: FileStore,
  options: TaskOptions,
): AsyncGenerator<ZipInput> {
  const reportProgress = createProgressReporter(options);
  const fileUris = [...(await getStoredFileUris(store, fileStore)).values()];
  const recordsShare = fileUris.length === 0 ? 1 : 0.5;

  let recordCount = 0;
  const rowIdQuery = sql`SELECT row_id FROM records ORDER BY row_id`;
  for await (const records of readRecordPages(store, rowIdQuery, (fraction) =>
    reportProgress(fraction * recordsShare),
  )) {
    yield createJsonEntry(`${RECORDS_ENTRY_PREFIX}${String(recordCount).padStart(7, '0')}.json`, records);
    recordCount += records.length;
  }

  for (const [index, uri] of fileUris.entries()) {
    const fraction = recordsShare + (index / fileUris.length) * (1 - recordsShare);
    yield {
      name: ATTACHMENTS_ENTRY_PREFIX + uri.slice(uri.lastIndexOf('/') + 1),
      chunks: reportEachChunk(fileStore.readChunks(uri), () => reportProgress(fraction)),
    };
  }

  yield createJsonEntry(MANIFEST_ENTRY_NAME, {
    application: 'solo-tracker',
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: new Date(store.clock.getTime()).toISOString(),
    recordCount,
    fileCount: fileUris.length,
  });
}

/** Writes every record and this device's attachment files to one ZIP file. Returns its URI. */
export function createBackup(store: RecordStore, fileStore: FileStore, options: TaskOptions = {}): Promise<string> {
  return writeExportFile(
    store,
    fileStore,
    { baseName: 'solo-tracker-backup', extension: 'zip' },
    generateZip(generateEntries(store, fileStore, options)),
  );
}
