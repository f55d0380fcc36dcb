import { DEFAULT_BATCH_SIZE } from '@tracker/domain';

import { REQUEST_TIMEOUT_MS } from '../http/http-client.ts';

/** Gives a full batch 1,000,000 characters, which stays within the server's body limit in any script. */
const BODY_LENGTH_PER_RECORD = 5000;

/** Fits the longest record on a link of about 5 kB/s. */
const EXTENDED_TIMEOUT_MS = 120_000;

/** A batch that took less than this is expected to fit within the timeout at twice the size. */
const MAX_GROWTH_DURATION_MS = REQUEST_TIMEOUT_MS / 4;

export interface TransferredBatch {
  recordCount: number;
  /** In characters of JSON. */
  bodyLength: number;
}

/** Sizes requests so that they finish within the timeout on the current link. */
export class BatchLimits {
  maxRecordCount = DEFAULT_BATCH_SIZE;
  timeoutMs = REQUEST_TIMEOUT_MS;

  getMaxBodyLength(): number {
    return this.maxRecordCount * BODY_LENGTH_PER_RECORD;
  }

  recordTimeout(): void {
    // One record cannot be split further.
    if (this.maxRecordCount === 1) this.timeoutMs = EXTENDED_TIMEOUT_MS;
    this.halveRecordCount();
  }

  halveRecordCount(): void {
    this.maxRecordCount = Math.ceil(this.maxRecordCount / 2);
  }

  recordTransfer({ recordCount, bodyLength }: TransferredBatch, durationMs: number): void {
    // A nearly empty batch is quick on any link.
    const isFull = recordCount >= this.maxRecordCount || bodyLength >= this.getMaxBodyLength() / 2;
    if (!isFull || durationMs >= MAX_GROWTH_DURATION_MS) return;

    this.maxRecordCount = Math.min(this.maxRecordCount * 2, DEFAULT_BATCH_SIZE);
    this.timeoutMs = REQUEST_TIMEOUT_MS;
  }

  reset(): void {
    this.maxRecordCount = DEFAULT_BATCH_SIZE;
    this.timeoutMs = REQUEST_TIMEOUT_MS;
  }
}
