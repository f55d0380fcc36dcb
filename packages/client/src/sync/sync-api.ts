import { type AnyRecord, type Checkpoint, pullResponseSchema, pushResponseSchema } from '@tracker/domain';
import type * as z from 'zod';

import { type HttpClient, type HttpRequest, parseResponseBody } from '../http/http-client.ts';
import type { ServerClock } from '../store/server-clock.ts';

export interface SyncApi {
  pullRecords(
    checkpoint: Checkpoint | undefined,
    limit: number,
  ): Promise<{ records: AnyRecord[]; checkpoint: Checkpoint | undefined }>;
  /** Returns the server's state of each record whose result differs from what was sent. */
  pushRecords(records: AnyRecord[]): Promise<AnyRecord[]>;
}

export function createSyncApi(httpClient: HttpClient, clock: ServerClock): SyncApi {
  async function requestJson<Body>(request: HttpRequest, schema: z.ZodType<Body>): Promise<Body> {
    const response = await httpClient.sendRequest(request);
    // Parsed first, so that a captive portal's `Date` header never sets the clock.
    const body = parseResponseBody(response, schema);
    const serverTime = Date.parse(response.headers.get('Date') ?? '');
    if (!Number.isNaN(serverTime)) await clock.recordServerTime(serverTime);
    return body;
  }

  // The server has validated the records, and they may be of types that this app does not know.
  return {
    async pullRecords(checkpoint, limit) {
      const sinceParameter = checkpoint ? `&since=${encodeURIComponent(checkpoint.updatedAt)}` : '';
      const page = await requestJson(
        { method: 'GET', path: `/pull?limit=${limit}${sinceParameter}` },
        pullResponseSchema,
      );
      return { records: page.documents as AnyRecord[], checkpoint: page.checkpoint ?? checkpoint };
    },
    async pushRecords(records) {
      const body = records.map((record) => ({ newDocumentState: record }));
      return (await requestJson({ method: 'POST', path: '/push', body }, pushResponseSchema)) as AnyRecord[];
    },
  };
}
