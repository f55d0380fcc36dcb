import { type AnyRecord, type EditContext, editRecord, mergeRecords } from '@tracker/domain';

import {
  type FileStore,
  getAttachmentDirectoryUri,
  getStoredFileName,
  getStoredFileUris,
} from '../attachments/index.ts';
import { createProgressReporter, type TaskOptions } from '../import/task-progress.ts';
import type { RecordStore } from '../store/record-store.ts';
import { mergeIntoStore } from '../sync/merge-into-store.ts';
import { decodeJson } from './archive-format.ts';
import { collectBytes } from './chunk-streams.ts';
import { type ArchivedAttachment, extractBackup } from './extract-backup.ts';
import { createIdMapper, getRelinkedFields, type IdMapper, mapRecordIds } from './purged-ids.ts';
import { getRestoreDirectoryUri, removeRestoreDirectory } from './restore-directory.ts';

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
  const mapId = await createIdMapper(store);
  const storedUris = await getStoredFileUris(store, fileStore);

  /** Null for a file that this device has, or whose attachment stays purged. */
  function getMissingFileName({ id, mimeType, deleted }: ArchivedAttachment): string | null {
    const restoredId = mapId(id);
    if (storedUris.has(restoredId) || (deleted && restoredId !== id)) return null;
    return getStoredFileName({ id: restoredId, mimeType });
  }

  const outputUri = getRestoreDirectoryUri(fileStore);
  try {
    const { pageNames, fileNames } = await extractBackup({
      archive: { fileStore, uri },
      outputUri,
      getFileName: getMissingFileName,
      reportProgress: (fraction) => reportProgress(0.5 * fraction),
    });

    const directoryUri = await getAttachmentDirectoryUri(store, fileStore);
    for (const name of fileNames) await fileStore.moveFile(`${outputUri}/${name}`, `${directoryUri}/${name}`);

    let recordCount = 0;
    for (const [index, name] of pageNames.entries()) {
      const records = decodeJson(await collectBytes(fileStore.readChunks(`${outputUri}/${name}`))) as AnyRecord[];
      recordCount += await restorePage(store, records, mapId);
      await reportProgress(0.5 + (0.5 * index) / pageNames.length);
    }
    return { recordCount, fileCount: fileNames.length };
  } finally {
    await removeRestoreDirectory(fileStore);
  }
}
