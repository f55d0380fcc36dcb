import { type AnyRecord, type EditContext, editRecord, mergeRecords } from '@tracker/domain';

import {
  type FileStore,
  getAttachmentDirectoryUri,
  getStoredFileName,
  getStoredFileUris,
} from '../attachments/index.ts';
import { createProgressReporter, type ProgressReporter, type TaskOptions } from '../import/task-progress.ts';
import type { RecordStore } from '../store/record-store.ts';
import { mergeIntoStore } from '../sync/merge-into-store.ts';
import { reportEachChunk } from './chunk-streams.ts';
import { createIdMapper, getRelinkedFields, type IdMapper, mapRecordIds } from './purged-ids.ts';
import { type BackupContents, readArchivedFile, readArchivedRecords, verifyBackup } from './read-backup.ts';
import type { ZipArchive } from './zip-reader.ts';

/** Merges by the archived field timestamps, so that a newer edit wins. Only `deleted` gets a new timestamp. */
function getRestoredRecord(stored: AnyRecord | undefined, archived: AnyRecord, context: EditContext): AnyRecord {
  // A restore never deletes or purges.
  if (stored && archived.deleted && (!stored.deleted || archived.purgedAt)) return stored;

  const merged = stored ? mergeRecords(stored, archived) : archived;
  // A record that this device lacks may be deleted on the server, so it needs the new timestamp too.
  const needsUndelete = !archived.deleted && (!stored || merged.deleted);
  if (!needsUndelete) return merged;

  const undeleted = editRecord<AnyRecord>(
    { ...merged, deleted: true },
    { deleted: false, deletionRootId: null },
    context,
  );
  return { ...undeleted, updatedAt: merged.updatedAt, versionVector: merged.versionVector };
}

/** Returns the number of records that changed. */
function restorePage(store: RecordStore, records: AnyRecord[], mapId: IdMapper): Promise<number> {
  const archivedRecords = records.map((record) => mapRecordIds(record, mapId));
  return mergeIntoStore(store, archivedRecords, (stored, archived, timestamp) => {
    const context = { timestamp, deviceId: store.deviceId };
    const restored = getRestoredRecord(stored, archived, context);
    return editRecord<AnyRecord>(restored, getRelinkedFields(restored, archived, mapId), context);
  });
}

/** Returns the number of files that this device lacked. */
async function restoreFiles(
  store: RecordStore,
  archive: ZipArchive,
  files: BackupContents['files'],
  reportProgress: ProgressReporter,
): Promise<number> {
  const { fileStore } = archive;
  const storedUris = await getStoredFileUris(store, fileStore);
  const directoryUri = await getAttachmentDirectoryUri(store, fileStore);
  const missingFiles = files.filter(({ attachment }) => !storedUris.has(attachment.id));
  // A file moves into place only when whole, because its presence is what marks it as stored.
  const partialUri = `${fileStore.cacheDirectoryUri}/restore.partial`;

  try {
    for (const [index, { entry, attachment }] of missingFiles.entries()) {
      await fileStore.writeChunks(
        partialUri,
        reportEachChunk(readArchivedFile(archive, entry), () => reportProgress(index / missingFiles.length)),
      );
      await fileStore.moveFile(partialUri, `${directoryUri}/${getStoredFileName(attachment)}`);
    }
  } finally {
    await fileStore.removePath(partialUri);
  }
  return missingFiles.length;
}

/**
 * Merges a backup into the store, after verifying all of it. An interrupted restore leaves whole records and files,
 * and running it again adds the rest. Throws `ImportError` for an unusable archive.
 */
export async function restoreBackup(
  store: RecordStore,
  fileStore: FileStore,
  uri: string,
  options: TaskOptions = {},
): Promise<{ recordCount: number; fileCount: number }> {
  const reportProgress = createProgressReporter(options);
  const archive = { fileStore, uri };
  const { recordEntries, files } = await verifyBackup(archive, (fraction) => reportProgress(0.3 * fraction));
  const mapId = await createIdMapper(store);

  const mappedFiles = files
    .filter(({ attachment }) => !attachment.deleted || mapId(attachment.id) === attachment.id)
    .map(({ entry, attachment }) => ({ entry, attachment: { ...attachment, id: mapId(attachment.id) } }));
  const fileCount = await restoreFiles(store, archive, mappedFiles, (fraction) => reportProgress(0.3 + 0.2 * fraction));

  let recordCount = 0;
  for (const [index, entry] of recordEntries.entries()) {
    recordCount += await restorePage(store, await readArchivedRecords(archive, entry), mapId);
    await reportProgress(0.5 + (0.5 * index) / recordEntries.length);
  }
  return { recordCount, fileCount };
}
