import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import type { FileStore } from '../attachments/index.ts';
import { ImportError } from '../import/import-error.ts';
import { collectBytes } from './chunk-streams.ts';

// fflate's streaming `Unzip` finds the end of an entry by scanning for a signature, so it cuts any attachment that
// contains one, such as another ZIP file. This module takes the entries' positions from the central directory instead.
// The field offsets are those of the ZIP specification (APPNOTE 4.3.7, 4.3.12 and 4.3.16).

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER_SIZE = 30;
const MAX_DIRECTORY_BYTES = 20_000_000;
export const STORED_METHOD = 0;
// DEFLATE expands at most about 1,000 times, so one slice yields at most 16 MB before the size is checked.
const INFLATE_SLICE_SIZE = 16_384;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  checksum: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

export interface ZipArchive {
  fileStore: FileStore;
  uri: string;
}

export function createArchiveError(detail: string): ImportError {
  return new ImportError({ code: 'archive_invalid', detail }, `invalid backup archive: ${detail}`);
}

async function readRange({ fileStore, uri }: ZipArchive, offset: number, length: number): Promise<DataView> {
  const bytes = await collectBytes(fileStore.readChunks(uri, { offset, length }));
  if (bytes.length !== length) throw createArchiveError('the file is truncated');
  return new DataView(bytes.buffer);
}

async function readCentralDirectory(archive: ZipArchive): Promise<DataView> {
  const fileSize = (await archive.fileStore.getFileSize(archive.uri)) ?? 0;
  const tailSize = Math.min(fileSize, END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = await readRange(archive, fileSize - tailSize, tailSize);

  for (let position = tailSize - END_RECORD.size; position >= 0; position--) {
    if (tail.getUint32(position, true) !== END_RECORD.signature) continue;
    const size = tail.getUint32(position + 12, true);
    const offset = tail.getUint32(position + 16, true);
    // In a truncated file, this rules out the end record of an attached ZIP file.
    const endsAtRecord = offset + size === fileSize - tailSize + position;
    if (endsAtRecord && size <= MAX_DIRECTORY_BYTES) return readRange(archive, offset, size);
  }
  throw createArchiveError('the file is truncated or is not a ZIP file');
}

export async function listZipEntries(archive: ZipArchive): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(archive);
  const directoryBytes = new Uint8Array(directory.buffer);
  const entries: ZipEntry[] = [];

  let position = 0;
  while (position < directory.byteLength) {
    const nameStart = position + CENTRAL_HEADER.size;
    if (nameStart > directory.byteLength || directory.getUint32(position, true) !== CENTRAL_HEADER.signature) {
      throw createArchiveError('the list of entries is corrupt');
    }
    const nameEnd = nameStart + directory.getUint16(position + 28, true);
    entries.push({
      name: strFromU8(directoryBytes.subarray(nameStart, nameEnd), true),
      isCompressed: directory.getUint16(position + 10, true) !== STORED_METHOD,
      checksum: directory.getInt32(position + 16, true),
      compressedSize: directory.getUint32(position + 20, true),
      size: directory.getUint32(position + 24, true),
      headerOffset: directory.getUint32(position + 42, true),
    });
    position = nameEnd + directory.getUint16(position + 30, true) + directory.getUint16(position + 32, true);
  }
  return entries;
}

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>, entryName: string): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_SLICE_SIZE) {
      try {
        inflater.push(chunk.subarray(offset, offset + INFLATE_SLICE_SIZE));
      } catch {
        throw createArchiveError(`${entryName} is corrupt`);
      }
      yield* outputChunks.splice(0);
    }
  }
}

/** Yields an entry's content. Throws when it exceeds `maxSize` or its declared size, or fails its checksum. */
export async function* readZipEntry(archive: ZipArchive, entry: ZipEntry, maxSize: number): AsyncGenerator<Uint8Array> {
  if (entry.size > maxSize) throw createArchiveError(`${entry.name} exceeds the limit of ${maxSize} bytes`);

  const header = await readRange(archive, entry.headerOffset, LOCAL_HEADER_SIZE);
  const offset = entry.headerOffset + LOCAL_HEADER_SIZE + header.getUint16(26, true) + header.getUint16(28, true);
  const storedChunks = archive.fileStore.readChunks(archive.uri, { offset, length: entry.compressedSize });

  let size = 0;
  let checksum = 0;
  for await (const chunk of entry.isCompressed ? inflateChunks(storedChunks, entry.name) : storedChunks) {
    size += chunk.length;
    if (size > entry.size) throw createArchiveError(`${entry.name} inflates past its declared size`);
    checksum = CRC32.buf(chunk, checksum);
    yield chunk;
  }
  if (size !== entry.size || checksum !== entry.checksum) throw createArchiveError(`${entry.name} is corrupt`);
}
