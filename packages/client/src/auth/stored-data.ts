import { type RecordType, SEED_TIMESTAMP } from '@tracker/domain';
import sql from 'sql-template-tag';

import { eraseStoredFiles } from '../attachments/attachment-files.ts';
import type { FileStore } from '../attachments/file-store.ts';
import type { CaptureQueue } from '../capture/capture-queue.ts';
import type { ClientServices } from '../client-services.ts';
import { EXPORTS_DIRECTORY_NAME } from '../export/export-file.ts';
import type { TaskOptions } from '../import/task-progress.ts';
import { computeSha256, openRecordStore, type StoreIdentity } from '../store/open-record-store.ts';
import type { RecordCounts } from '../store/record-commands.ts';
import type { RecordStore } from '../store/record-store.ts';
import type { Account } from './device-state.ts';
import { migrateLocalRecords } from './migrate-local-records.ts';

export function getAccountIdentity({ serverUrl, ownerId, deviceId }: Account): StoreIdentity {
  return { fileName: `account-${computeSha256(`${serverUrl} ${ownerId}`).slice(0, 24)}.db`, ownerId, deviceId };
}

/** The store of the data without an account. */
export function getLocalIdentity(deviceId: string): StoreIdentity {
  return { fileName: 'local.db', ownerId: 'local', deviceId };
}

async function runWithStore<Result>(
  services: ClientServices,
  identity: StoreIdentity,
  runTask: (store: RecordStore) => Promise<Result>,
): Promise<Result> {
  const store = await openRecordStore(services, identity);
  try {
    return await runTask(store);
  } finally {
    await store.close();
  }
}

/** Counts, by type, the records that the user wrote and has not deleted. Null when the user wrote nothing at all. */
export async function countWrittenRecords(
  services: ClientServices,
  identity: StoreIdentity,
): Promise<RecordCounts | null> {
  const rows = await runWithStore(services, identity, (store) =>
    store.executeSql<{ type: RecordType; count: number }>(sql`
      SELECT type, sum(NOT deleted) AS count FROM records WHERE updated_at <> ${SEED_TIMESTAMP} GROUP BY type`),
  );
  return rows.length === 0 ? null : Object.fromEntries(rows.map(({ type, count }) => [type, count]));
}

/** Removes a closed store. The files go first, because the database holds the name of their directory. */
export async function eraseStoredData(services: ClientServices, identity: StoreIdentity): Promise<void> {
  await runWithStore(services, identity, (store) => eraseStoredFiles(store, services.fileStore));
  await services.sqlite.deleteDatabase(identity.fileName);
}

/**
 * Removes the user's data that belongs to no store: waiting shares, picked files and thumbnails. A recent export stays
 * until it expires, because it may now be the only copy and another app may still be reading it.
 */
export async function eraseTemporaryData(fileStore: FileStore, captureQueue?: CaptureQueue): Promise<void> {
  for (const capture of captureQueue?.captures$.value ?? []) await captureQueue?.removeCapture(capture);

  const { cacheDirectoryUri } = fileStore;
  const fileNames = (await fileStore.listFileNames(cacheDirectoryUri)).filter(
    (name) => name !== EXPORTS_DIRECTORY_NAME,
  );
  // The system keeps entries of its own there, which the app may not be allowed to remove.
  await Promise.allSettled(fileNames.map((fileName) => fileStore.removePath(`${cacheDirectoryUri}/${fileName}`)));
}

/** Migrates one closed store into another, then removes it. After an interruption, running it again finishes it. */
export async function moveStoredData(
  services: ClientServices,
  { source, target }: Record<'source' | 'target', StoreIdentity>,
  options: TaskOptions,
): Promise<void> {
  await runWithStore(services, source, (sourceStore) =>
    runWithStore(services, target, (targetStore) =>
      migrateLocalRecords(sourceStore, targetStore, services.fileStore, options),
    ),
  );
  await eraseStoredData(services, source);
}
