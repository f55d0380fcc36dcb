import { createReadStream, existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { FILE_CHUNK_SIZE, type FileStore, WHOLE_FILE } from '../src/index.ts';

async function prepareDestination(uri: string) {
  const path = fileURLToPath(uri);
  await mkdir(dirname(path), { recursive: true });
  return path;
}

/** A file store on real files under `rootDirectory`, for measuring time and memory. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  return {
    documentDirectoryUri: pathToFileURL(join(rootDirectory, 'documents')).href,
    cacheDirectoryUri: pathToFileURL(join(rootDirectory, 'cache')).href,
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
    getFileSize: async (uri) => statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    listFileNames: async (uri) => (existsSync(fileURLToPath(uri)) ? readdir(fileURLToPath(uri)) : []),
    copyFile: async (sourceUri, uri) => copyFile(fileURLToPath(sourceUri), await prepareDestination(uri)),
    moveFile: async (sourceUri, uri) => rename(fileURLToPath(sourceUri), await prepareDestination(uri)),
    removePath: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    async *readChunks(uri, { offset, length } = WHOLE_FILE) {
      if (length > 0)
        yield* createReadStream(fileURLToPath(uri), {
          highWaterMark: FILE_CHUNK_SIZE,
          start: offset,
          end: offset + length - 1,
        });
    },
    writeChunks: async (uri, chunks) => writeFile(await prepareDestination(uri), chunks),
  };
}
