import { getCalendarDate } from '@tracker/domain';

import type { FileStore } from '../attachments/index.ts';
import type { RecordStore } from '../store/record-store.ts';

/** In the cache directory. It holds one directory `<creation time>-<base name>-<source id>` for each exported file. */
export const EXPORTS_DIRECTORY_NAME = 'export';

/** The receiving app reads a shared file after the share sheet closes, and an upload may first wait for Wi-Fi. */
const EXPORT_RETENTION_MS = 24 * 3_600_000;

interface ExportTarget {
  baseName: string;
  extension: string;
  /** Identifies the exported data. The default stands for the whole store. */
  sourceId?: string;
}

function getExportsUri(fileStore: FileStore): string {
  return `${fileStore.cacheDirectoryUri}/${EXPORTS_DIRECTORY_NAME}`;
}

async function removeExports(fileStore: FileStore, shouldRemove: (directoryName: string) => boolean): Promise<void> {
  const exportsUri = getExportsUri(fileStore);
  for (const name of (await fileStore.listFileNames(exportsUri)).filter(shouldRemove))
    await fileStore.removePath(`${exportsUri}/${name}`);
}

function isWithinRetention(directoryName: string): boolean {
  // The absolute age, so that a clock that was set back does not retain a file indefinitely.
  return Math.abs(Date.now() - Number.parseInt(directoryName, 10)) < EXPORT_RETENTION_MS;
}

export function removeExpiredExports(fileStore: FileStore): Promise<void> {
  return removeExports(fileStore, (name) => !isWithinRetention(name));
}

/**
 * Streams `chunks` to `<baseName>-<today>.<extension>` and returns its URI. The file stays until it expires, or until
 * the same data is exported again.
 */
export async function writeExportFile(
  store: RecordStore,
  fileStore: FileStore,
  { baseName, extension, sourceId = store.deviceId }: ExportTarget,
  chunks: AsyncIterable<Uint8Array>,
): Promise<string> {
  const suffix = `-${baseName}-${sourceId}`;
  await removeExports(fileStore, (name) => name.endsWith(suffix));

  // Not `store.clock`, whose server offset is unknown when the file expires after a sign-out.
  const directoryUri = `${getExportsUri(fileStore)}/${Date.now()}${suffix}`;
  const uri = `${directoryUri}/${baseName}-${getCalendarDate(store.clock.getTime())}.${extension}`;
  try {
    await fileStore.writeChunks(uri, chunks);
  } catch (error) {
    await fileStore.removePath(directoryUri);
    throw error;
  }
  return uri;
}
