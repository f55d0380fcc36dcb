/**
 * The device's files, addressed by URI: one that a picker returned, or `<directory URI>/<name>` under one of the two
 * root directories. A write creates missing parent directories and replaces an existing file. A failed write can
 * leave a partial file, which the caller removes.
 */
export interface FileStore {
  /** Private to the app and permanent. No trailing slash. */
  documentDirectoryUri: string;
  /** Private to the app. The system empties it when storage is low. No trailing slash. */
  cacheDirectoryUri: string;
  getFreeByteCount(): Promise<number>;
  /** Resolves with null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Resolves with an empty array when the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Copies outside JavaScript memory. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Does nothing when `uri` does not exist. */
  removePath(uri: string): Promise<void>;
  /** Reads one chunk of at most `FILE_CHUNK_SIZE` bytes per iteration, from `range` or else the whole file. */
  readChunks(uri: string, range?: ByteRange): AsyncIterable<Uint8Array>;
  /** Writes each chunk before it requests the next. */
  writeChunks(uri: string, chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<void>;
}

/** May extend past the end of the file. */
export interface ByteRange {
  offset: number;
  length: number;
}

export const WHOLE_FILE: ByteRange = { offset: 0, length: Infinity };

export const FILE_CHUNK_SIZE = 256 * 1024;

/** A temporary copy that a picker made. Its receiver removes it. */
export interface PickedFile {
  uri: string;
  fileName: string | null;
  mimeType: string | null;
}
