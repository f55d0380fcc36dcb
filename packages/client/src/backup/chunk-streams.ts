import { concatBytes } from '@noble/hashes/utils.js';

export async function collectBytes(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const collectedChunks: Uint8Array[] = [];
  for await (const chunk of chunks) collectedChunks.push(chunk);
  return concatBytes(...collectedChunks);
}

/** Passes `chunks` through and awaits `reportProgress` after each, so that a large file can be cancelled midway. */
export async function* reportEachChunk(
  chunks: AsyncIterable<Uint8Array>,
  reportProgress: () => Promise<void>,
): AsyncGenerator<Uint8Array> {
  for await (const chunk of chunks) {
    yield chunk;
    await reportProgress();
  }
}

/** Reads `chunks` to the end, so that the checks of their source run. */
export async function discardChunks(chunks: AsyncIterator<Uint8Array>): Promise<void> {
  let result = await chunks.next();
  while (!result.done) result = await chunks.next();
}
