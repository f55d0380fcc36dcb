import {
  type AnyRecord,
  type Checkpoint,
  healthSchema,
  pullResponseSchema,
  pushResponseSchema,
  REQUIRED_SCHEMA_VERSION,
  timestampSchema,
  WATERMARK_HEADER,
} from '@tracker/domain';
import type * as z from 'zod';

import {
  getRetryAfterMs,
  hasHttpStatus,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
  NetworkError,
  parseResponseBody,
} from '../http/http-client.ts';
import type { ServerClock } from '../store/server-clock.ts';
import { BatchLimits } from './batch-limits.ts';
import type { SyncWatermark } from './sync-watermark.ts';

interface PulledPage {
  records: AnyRecord[];
  checkpoint: Checkpoint | undefined;
  isLast: boolean;
}

export class ServerOutdatedError extends Error {
  override readonly name = 'ServerOutdatedError';
}

/**
 * Sends `/pull` and `/push`, and keeps what their responses tell about the server and the link. Records are not
 * validated again: the server has done that, and they may be of types that this app does not know.
 */
export class SyncApi {
  readonly batchLimits = new BatchLimits();

  private readonly httpClient: HttpClient;
  private readonly clock: ServerClock;
  private readonly watermark: SyncWatermark;
  /** The mean JSON length of the records in the last pulled page. */
  private pulledRecordLength = 1;
  /** The last failure, and the end of its `Retry-After` on the monotonic clock. */
  private retryAfter: { error: unknown; endTime: number } | null = null;

  constructor(httpClient: HttpClient, clock: ServerClock, watermark: SyncWatermark) {
    this.httpClient = httpClient;
    this.clock = clock;
    this.watermark = watermark;
  }

  /** An older server would reject each record that has a newer field. */
  async verifySchemaVersion(): Promise<void> {
    const { body } = await this.requestJson({ method: 'GET', path: '/health' }, healthSchema);
    if (body.schemaVersion < REQUIRED_SCHEMA_VERSION)
      throw new ServerOutdatedError(`schemaVersion is ${body.schemaVersion}, required ${REQUIRED_SCHEMA_VERSION}`);
  }

  async pullRecords(checkpoint: Checkpoint | undefined): Promise<PulledPage> {
    try {
      return await this.requestPage(checkpoint);
    } catch (error) {
      // The server refuses a page that is too large, which a single record never is.
      if (!hasHttpStatus(error, 413) || this.batchLimits.maxRecordCount === 1) throw error;
      this.batchLimits.halveRecordCount();
      return this.pullRecords(checkpoint);
    }
  }

  /** Returns the server's state of each record whose result differs from what was sent. */
  async pushRecords(records: AnyRecord[], bodyLength: number): Promise<AnyRecord[]> {
    const { body, durationMs } = await this.requestJson(
      { method: 'POST', path: '/push', body: records.map((record) => ({ newDocumentState: record })) },
      pushResponseSchema,
    );
    this.batchLimits.recordTransfer({ recordCount: records.length, bodyLength }, durationMs);
    return body as AnyRecord[];
  }

  /** Until this reaches 0, every request fails without being sent. */
  getRemainingRetryAfterMs(): number {
    return this.retryAfter ? Math.max(0, Math.ceil(this.retryAfter.endTime - performance.now())) : 0;
  }

  private async requestPage(checkpoint: Checkpoint | undefined): Promise<PulledPage> {
    const fittingCount = Math.ceil(this.batchLimits.getMaxBodyLength() / this.pulledRecordLength);
    const limit = Math.min(this.batchLimits.maxRecordCount, fittingCount);
    const sinceParameter = checkpoint ? `&since=${encodeURIComponent(checkpoint.updatedAt)}` : '';
    const { body, bodyLength, durationMs } = await this.requestJson(
      { method: 'GET', path: `/pull?limit=${limit}${sinceParameter}` },
      pullResponseSchema,
    );

    const recordCount = body.documents.length;
    const isLast = recordCount < limit;
    this.batchLimits.recordTransfer({ recordCount, bodyLength }, durationMs);
    this.pulledRecordLength = isLast ? 1 : bodyLength / recordCount;
    return { records: body.documents as AnyRecord[], checkpoint: body.checkpoint ?? checkpoint, isLast };
  }

  private async requestJson<Body>(
    request: HttpRequest,
    schema: z.ZodType<Body>,
  ): Promise<{ body: Body; bodyLength: number; durationMs: number }> {
    const startTime = performance.now();
    const response = await this.sendRequest(request);
    const durationMs = performance.now() - startTime;

    // Parsed first, so that a captive portal's `Date` header never sets the clock.
    const body = parseResponseBody(response, schema);
    const serverTime = Date.parse(response.headers.get('Date') ?? '');
    if (!Number.isNaN(serverTime)) await this.clock.recordServerTime(serverTime);
    // Advanced before the body is used, so that the device never holds server state beyond its watermark.
    const { data: watermark } = timestampSchema.safeParse(response.headers.get(WATERMARK_HEADER));
    if (watermark) await this.watermark.advance(watermark);
    return { body, bodyLength: response.text.length, durationMs };
  }

  private async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    if (this.getRemainingRetryAfterMs() > 0) throw this.retryAfter?.error;

    const watermark = this.watermark.getValue();
    const headers = watermark ? { [WATERMARK_HEADER]: watermark } : undefined;
    try {
      return await this.httpClient.sendRequest({ ...request, headers, timeoutMs: this.batchLimits.timeoutMs });
    } catch (error) {
      this.retryAfter = { error, endTime: performance.now() + getRetryAfterMs(error) };
      if (error instanceof NetworkError && error.reason === 'timeout') this.batchLimits.recordTimeout();
      if (hasHttpStatus(error, 409)) await this.watermark.invalidate();
      throw error;
    }
  }
}
