import type { FileStore } from '../attachments/file-store.ts';

/** Holds the temporary files of a running restore. */
export function getRestoreDirectoryUri(fileStore: FileStore): string {
  return `${fileStore.cacheDirectoryUri}/restore`;
}

/** Runs when a restore ends, and at each start for a restore whose process was killed. */
export function removeRestoreDirectory(fileStore: FileStore): Promise<void> {
  return fileStore.removePath(getRestoreDirectoryUri(fileStore));
}

/** Moves a picker's copy of an archive, so that it is removed with the directory. Returns its new URI. */
export async function moveToRestoreDirectory(fileStore: FileStore, pickedUri: string): Promise<string> {
  const uri = `${getRestoreDirectoryUri(fileStore)}/archive.zip`;
  await fileStore.moveFile(pickedUri, uri);
  return uri;
}
