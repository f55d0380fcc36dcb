import { FILE_CHUNK_SIZE, type FileStore, WHOLE_FILE } from '../src/index.ts';

/** A file store in memory. A write beyond `capacityByteCount` fails and leaves a partial file, as on Android. */
export class MemoryFileStore implements FileStore {
  readonly documentDirectoryUri = 'file:///documents';
  readonly cacheDirectoryUri = 'file:///cache';
  readonly contentsByUri = new Map<string, Uint8Array>();
  capacityByteCount = Number.MAX_SAFE_INTEGER;

  /** Returns the URIs of the files under `directoryUri`, at any depth. */
  getUris(directoryUri: string = this.documentDirectoryUri) {
    return [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  getContent(uri: string) {
    const content = this.contentsByUri.get(uri);
    if (!content) throw new Error(`no file exists at ${uri}`);
    return content;
  }

  async getFreeByteCount() {
    return this.capacityByteCount - this.getUsedByteCount();
  }

  async getFileSize(uri: string) {
    return this.contentsByUri.get(uri)?.length ?? null;
  }

  async listFileNames(directoryUri: string) {
    const relativePaths = this.getUris(directoryUri).map((uri) => uri.slice(directoryUri.length + 1));
    return [...new Set(relativePaths.map((path) => path.replace(/\/.*/, '')))];
  }

  async copyFile(sourceUri: string, destinationUri: string) {
    this.setContent(destinationUri, this.getContent(sourceUri));
  }

  async moveFile(sourceUri: string, destinationUri: string) {
    const content = this.getContent(sourceUri);
    this.contentsByUri.delete(sourceUri);
    this.contentsByUri.set(destinationUri, content);
  }

  async removePath(uri: string) {
    for (const removedUri of [uri, ...this.getUris(uri)]) this.contentsByUri.delete(removedUri);
  }

  async *readChunks(uri: string, range = WHOLE_FILE) {
    const content = this.getContent(uri).subarray(range.offset, range.offset + range.length);
    for (let offset = 0; offset < content.length; offset += FILE_CHUNK_SIZE)
      yield content.slice(offset, offset + FILE_CHUNK_SIZE);
  }

  async writeChunks(uri: string, chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>) {
    const receivedChunks: Uint8Array[] = [];
    for await (const chunk of chunks) receivedChunks.push(new Uint8Array(chunk));
    this.setContent(uri, new Uint8Array(Buffer.concat(receivedChunks)));
  }

  private getUsedByteCount() {
    return [...this.contentsByUri.values()].reduce((sum, content) => sum + content.length, 0);
  }

  private setContent(uri: string, content: Uint8Array) {
    this.contentsByUri.delete(uri);
    const freeByteCount = Math.max(0, this.capacityByteCount - this.getUsedByteCount());
    this.contentsByUri.set(uri, content.subarray(0, freeByteCount));
    if (content.length > freeByteCount) throw new Error(`writing ${content.length} bytes to ${uri} failed`);
  }
}
