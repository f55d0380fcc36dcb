import { FILE_CHUNK_SIZE, type FileStore, WHOLE_FILE } from '@tracker/client';
import { File, FileMode } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';
const { fs } = BlobUtil;

/** react-native-blob-util takes a decoded path without a scheme, or on Android a `content://` URI. */
export function getFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

async function removePath(uri: string): Promise<void> {
  // A `content://` URI is another app's original rather than a copy.
  if (!uri.startsWith(FILE_SCHEME)) return;
  if (await fs.exists(getFilePath(uri))) await fs.unlink(getFilePath(uri));
}

/** Creates the parent directory and removes an existing file, which iOS refuses to replace. Returns the path. */
async function prepareDestination(uri: string): Promise<string> {
  const path = getFilePath(uri);
  const parentPath = path.slice(0, path.lastIndexOf('/'));
  try {
    await fs.mkdir(parentPath);
  } catch (error) {
    // `mkdir` also rejects when the directory exists.
    if (!(await fs.exists(parentPath))) throw error;
  }
  await removePath(uri);
  return path;
}

// Chunks go through expo-file-system, because react-native-blob-util passes bytes as base64 or as arrays of numbers.
async function* readChunks(uri: string, range = WHOLE_FILE): AsyncIterable<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = range.offset;
    let remainingByteCount = range.length;
    while (remainingByteCount > 0) {
      const chunk = await handle.readBytes(Math.min(FILE_CHUNK_SIZE, remainingByteCount));
      if (chunk.length === 0) return;
      remainingByteCount -= chunk.length;
      yield chunk;
    }
  } finally {
    handle.close();
  }
}

async function writeChunks(uri: string, chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<void> {
  await prepareDestination(uri);
  const file = new File(uri);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) await handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  documentDirectoryUri: FILE_SCHEME + encodeURI(fs.dirs.DocumentDir),
  cacheDirectoryUri: FILE_SCHEME + encodeURI(fs.dirs.CacheDir),
  async getFreeByteCount() {
    // iOS reports `free` as a number, and Android reports `internal_free` as a string.
    const space = await fs.df();
    return Number(space.free ?? space.internal_free);
  },
  async getFileSize(uri) {
    const path = getFilePath(uri);
    return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
  },
  async listFileNames(directoryUri) {
    const path = getFilePath(directoryUri);
    return (await fs.exists(path)) ? fs.ls(path) : [];
  },
  async copyFile(sourceUri, destinationUri) {
    await fs.cp(getFilePath(sourceUri), await prepareDestination(destinationUri));
  },
  async moveFile(sourceUri, destinationUri) {
    await fs.mv(getFilePath(sourceUri), await prepareDestination(destinationUri));
  },
  removePath,
  readChunks,
  writeChunks,
};
