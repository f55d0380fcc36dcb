import { filter } from 'rxjs';
import sql from 'sql-template-tag';

import { createSqlList } from '../sqlite/sqlite-connection.ts';
import { createLiveQuery } from '../store/live-query.ts';
import type { RecordStore } from '../store/record-store.ts';
import { getStoredFileUris } from './attachment-files.ts';
import type { FileStore } from './file-store.ts';

type RecordState = 'retained' | 'purged' | 'missing';

/** Removes each of the account's files whose attachment record is in `state`. */
export async function removeFilesByRecordState(
  store: RecordStore,
  fileStore: FileStore,
  state: Exclude<RecordState, 'retained'>,
): Promise<void> {
  const fileUris = await getStoredFileUris(store, fileStore);
  const rows = await store.executeSql<{ id: string; state: RecordState }>(sql`
    SELECT id, iif(deleted AND document ->> '$.record.purgedAt' IS NOT NULL, 'purged', 'retained') AS state
    FROM records WHERE id IN ${createSqlList([...fileUris.keys()])}`);
  const statesById = new Map(rows.map((row) => [row.id, row.state]));

  for (const [id, uri] of fileUris) {
    if ((statesById.get(id) ?? 'missing') === state) await fileStore.removePath(uri);
  }
}

/** Removes the files of attachments that are purged here or on another device, until the store closes. */
export async function startAttachmentCleanup(store: RecordStore, fileStore: FileStore): Promise<void> {
  function tryRemoveFiles(state: 'purged' | 'missing'): Promise<void> {
    // A failure only leaves the file for the next run.
    return removeFilesByRecordState(store, fileStore, state).catch(() => {});
  }

  // A save that the system killed leaves a file without a record. So does one in progress, so this runs only at start.
  await tryRemoveFiles('missing');
  const purges$ = store.writtenDocuments$.pipe(
    filter((documents) => documents.some(({ record }) => record.type === 'attachments' && record.purgedAt)),
  );
  createLiveQuery(purges$, () => tryRemoveFiles('purged')).subscribe();
}
