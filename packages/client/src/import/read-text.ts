import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { FileStore, PickedFile } from '../attachments/index.ts';
import { collectBytes } from '../backup/chunk-streams.ts';
import { ImportError } from './import-error.ts';

const MAX_IMPORT_BYTES = 50_000_000;
export const MAX_IMPORT_ROWS = 50_000;

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROWS)
    throw new ImportError({ code: 'too_many_rows' }, `the file exceeds the limit of ${MAX_IMPORT_ROWS} rows`);
}

function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES)
    throw new ImportError({ code: 'file_too_large' }, `the file exceeds the limit of 50 MB, with ${byteCount} bytes`);
}

/** Reads a picked file and removes the picker's copy. An oversized file is refused before it is read. */
export async function readImportFile(fileStore: FileStore, { uri }: PickedFile): Promise<Uint8Array> {
  try {
    assertByteCount((await fileStore.getFileSize(uri)) ?? 0);
    return await collectBytes(fileStore.readChunks(uri));
  } finally {
    await fileStore.removePath(uri);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    // `fatal`, because replacement characters would corrupt a file in a legacy encoding without a message.
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError({ code: 'encoding_invalid' }, 'the file encoding is neither UTF-8 nor UTF-16 with a BOM');
  }
}

/** Returns the file's text with `\n` line endings. */
export function readText(bytes: Uint8Array): string {
  assertByteCount(bytes.length);
  const text = decodeText(bytes);
  if (!/\S/.test(text)) throw new ImportError({ code: 'file_empty' }, 'the file is empty');
  if (text.includes('\0')) throw new ImportError({ code: 'encoding_invalid' }, 'the file is not UTF-8 text');
  return text.replace(/\r\n?/g, '\n');
}
