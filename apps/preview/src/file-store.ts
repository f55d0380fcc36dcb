import { FILE_CHUNK_SIZE, type FileStore, WHOLE_FILE } from '@tracker/client';

const ROOT_URI = 'opfs:';

async function getDirectory(uri: string, options?: { create: boolean }): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of uri.split('/').slice(1)) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

function splitUri(uri: string): { parentUri: string; name: string } {
  const separatorIndex = uri.lastIndexOf('/');
  return { parentUri: uri.slice(0, separatorIndex), name: uri.slice(separatorIndex + 1) };
}

async function getFileHandle(uri: string, options?: { create: boolean }): Promise<FileSystemFileHandle> {
  const { parentUri, name } = splitUri(uri);
  return (await getDirectory(parentUri, options)).getFileHandle(name, options);
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function getFile(uri: string): Promise<File> {
  return (await getFileHandle(uri)).getFile();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const handle = await getFileHandle(uri, { create: true });
  await blob.stream().pipeTo(await handle.createWritable());
}

/** Keeps files in the origin's private file system. */
export const fileStore: FileStore = {
  documentDirectoryUri: `${ROOT_URI}/documents`,
  cacheDirectoryUri: `${ROOT_URI}/cache`,
  async getFreeByteCount() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getFileSize: (uri) => getFile(uri).then((file) => file.size, ignoreNotFound),
  async listFileNames(directoryUri) {
    const directory = await getDirectory(directoryUri).catch(ignoreNotFound);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  copyFile: async (sourceUri, destinationUri) => writeBlob(destinationUri, await getFile(sourceUri)),
  async moveFile(sourceUri, destinationUri) {
    await fileStore.copyFile(sourceUri, destinationUri);
    await fileStore.removePath(sourceUri);
  },
  async removePath(uri) {
    const { parentUri, name } = splitUri(uri);
    await getDirectory(parentUri)
      .then((directory) => directory.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound);
  },
  async *readChunks(uri, range = WHOLE_FILE) {
    const file = (await getFile(uri)).slice(range.offset, range.offset + range.length);
    for (let offset = 0; offset < file.size; offset += FILE_CHUNK_SIZE)
      yield new Uint8Array(await file.slice(offset, offset + FILE_CHUNK_SIZE).arrayBuffer());
  },
  async writeChunks(uri, chunks) {
    const stream = await (await getFileHandle(uri, { create: true })).createWritable();
    try {
      for await (const chunk of chunks) await stream.write(new Uint8Array(chunk));
    } finally {
      await stream.close();
    }
  },
};
