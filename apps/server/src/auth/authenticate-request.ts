import type { FastifyRequest } from 'fastify';

import type { Database } from '../database/database.ts';
import { HttpError } from '../http-error.ts';
import type { TokenCodec } from './token-codec.ts';

declare module 'fastify' {
  interface FastifyRequest {
    ownerId: string;
    sessionId: string;
  }
}

/** An `onRequest` hook that sets `request.ownerId` and `request.sessionId`, or answers 401. */
export type RequestAuthenticator = (request: FastifyRequest) => Promise<void>;

export function createRequestAuthenticator({ pool }: Database, tokenCodec: TokenCodec): RequestAuthenticator {
  return async function authenticateRequest(request) {
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const claims = await tokenCodec.verifyToken(token, 'access');
    if (!claims) throw new HttpError(401, 'access token is missing, invalid or expired');

    const { rowCount } = await pool.query({
      name: 'find_session',
      text: 'SELECT FROM auth_sessions WHERE id = $1 AND owner_id = $2',
      values: [claims.sessionId, claims.ownerId],
    });
    if (rowCount === 0) throw new HttpError(401, 'session is revoked');

    request.ownerId = claims.ownerId;
    request.sessionId = claims.sessionId;
  };
}
