import type { FastifyRequest } from 'fastify';

import type { AppDependencies } from '../dependencies.ts';
import { HttpError } from '../http-error.ts';
import { assertAccountExists } from './accounts.ts';
import type { TokenCodec } from './token-codec.ts';

declare module 'fastify' {
  interface FastifyRequest {
    ownerId: string;
    sessionId: string;
    sessionWatermark: string;
    /** The owner's highest `synced_at`. */
    lastSyncedAt: string;
  }
}

const RATE_WINDOW_SECONDS = 60;
const MAX_REQUESTS_PER_WINDOW = 60_000;

// One round trip finds the session, counts the request and reads the sync positions.
const COUNT_REQUEST_STATEMENT = `
  WITH session AS (SELECT id, watermark FROM auth_sessions WHERE id = $1 AND owner_id = $2)
  INSERT INTO session_request_counts AS counts (session_id, window_index, request_count) SELECT id, $3, 1 FROM session
  ON CONFLICT (session_id) DO UPDATE SET
    window_index = excluded.window_index,
    request_count = CASE WHEN counts.window_index = excluded.window_index THEN counts.request_count + 1 ELSE 1 END
  RETURNING request_count, (SELECT watermark FROM session), (SELECT last_synced_at FROM owners WHERE id = $2)`;

/** An `onRequest` hook that sets the session's properties on `request`, or answers 401, 410 or 429. */
export type RequestAuthenticator = (request: FastifyRequest) => Promise<void>;

export function createRequestAuthenticator(
  { database, clock }: AppDependencies,
  tokenCodec: TokenCodec,
): RequestAuthenticator {
  return async function authenticateRequest(request) {
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const claims = await tokenCodec.verifyToken(token, 'access');
    if (!claims) throw new HttpError(401, 'access token is missing, invalid or expired');

    const currentSeconds = Math.floor(clock.getTime() / 1000);
    const { rows } = await database.pool.query<{ request_count: number; watermark: Date; last_synced_at: Date }>({
      name: 'count_session_request',
      text: COUNT_REQUEST_STATEMENT,
      values: [claims.sessionId, claims.ownerId, Math.floor(currentSeconds / RATE_WINDOW_SECONDS)],
    });
    const [session] = rows;
    if (!session) {
      await assertAccountExists(database, claims.ownerId);
      throw new HttpError(401, 'session is revoked');
    }
    if (session.request_count > MAX_REQUESTS_PER_WINDOW) {
      throw new HttpError(
        429,
        `rate limit requests_per_session exceeded: ${MAX_REQUESTS_PER_WINDOW} per ${RATE_WINDOW_SECONDS} s`,
        { 'Retry-After': String(RATE_WINDOW_SECONDS - (currentSeconds % RATE_WINDOW_SECONDS)) },
      );
    }

    request.ownerId = claims.ownerId;
    request.sessionId = claims.sessionId;
    request.lastSyncedAt = session.last_synced_at.toISOString();
    request.sessionWatermark = session.watermark.toISOString();
  };
}
