import { concatBytes } from '@noble/hashes/utils.js';
import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { ImportError } from '../import/import-error.ts';
import { STORED_METHOD } from './zip-reader.ts';

// A larger archive needs ZIP64, which `listZipEntries` does not read.
const MAX_ARCHIVE_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 65_000;

export interface ZipInput {
  name: string;
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** Yields the archive's bytes while it reads the entries, so that memory use is independent of their size. */
export async function* generateZip(entries: AsyncIterable<ZipInput> | Iterable<ZipInput>): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
    byteCount += chunk.length;
  });

  for await (const { name, chunks } of entries) {
    // Stored, because DEFLATE is slow without a JIT compiler and most of the bytes are compressed media already.
    // Not `ZipPassThrough`, whose own CRC-32 takes about twice as long.
    const file: ZipInputFile = { filename: name, compression: STORED_METHOD, size: 0, crc: 0 };
    zip.add(file);
    for await (const chunk of chunks) {
      file.size += chunk.length;
      file.crc = CRC32.buf(chunk, file.crc);
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      // Joined with the headers around it, because each chunk costs a native write.
      yield concatBytes(...outputChunks.splice(0));
    }
    file.ondata?.(null, new Uint8Array(), true);

    if (byteCount > MAX_ARCHIVE_BYTES || ++entryCount > MAX_ENTRY_COUNT) {
      throw new ImportError(
        { code: 'archive_too_large' },
        `the archive exceeds ${MAX_ARCHIVE_BYTES} bytes or ${MAX_ENTRY_COUNT} entries`,
      );
    }
  }
  zip.end();
  yield* outputChunks;
}
