import { timestampSchema, WATERMARK_HEADER } from '@tracker/domain';
import type { FastifyRequest } from 'fastify';
import type pg from 'pg';

import { HttpError } from '../http-error.ts';

/** Records the highest `synced_at` that the session may have been told of. Must commit before the response is sent. */
export async function advanceSessionWatermark(
  client: pg.Pool | pg.PoolClient,
  sessionId: string,
  watermark: string,
): Promise<void> {
  await client.query({
    name: 'advance_session_watermark',
    text: 'UPDATE auth_sessions SET watermark = $2 WHERE id = $1 AND watermark < $2',
    values: [sessionId, watermark],
  });
}

/** An `onRequest` hook. A device that is ahead of its session's row has seen writes that a restore has removed. */
export async function verifyWatermark(request: FastifyRequest): Promise<void> {
  const header = request.headers[WATERMARK_HEADER.toLowerCase()];
  if (header === undefined) return;

  const { data: watermark } = timestampSchema.safeParse(header);
  if (!watermark) throw new HttpError(400, `${WATERMARK_HEADER} must be an ISO 8601 UTC timestamp`);
  if (watermark > request.sessionWatermark) {
    throw new HttpError(409, `${WATERMARK_HEADER} ${watermark} is ahead of the server's ${request.sessionWatermark}`);
  }
}
