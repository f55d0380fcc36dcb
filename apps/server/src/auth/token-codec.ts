import type { Tokens } from '@tracker/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';

import type { Clock } from '../dependencies.ts';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

/** The JWT `aud` claim, which keeps one kind of token from being used as the other. */
type TokenAudience = 'access' | 'refresh';

export interface SessionClaims {
  ownerId: string;
  sessionId: string;
  /** The number of refreshes that preceded this token. */
  generation: number;
}

export interface TokenCodec {
  signTokens(claims: SessionClaims): Promise<Tokens>;
  /** Returns null for a malformed, forged or expired token. */
  verifyToken(token: string, audience: TokenAudience): Promise<SessionClaims | null>;
}

const payloadSchema = z.object({ sub: z.guid(), sid: z.guid(), generation: z.int32() });

export async function createTokenCodec(signingKey: string, clock: Clock): Promise<TokenCodec> {
  const key = await crypto.subtle.importKey('raw', Buffer.from(signingKey), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  function createJwt({ ownerId, sessionId, generation }: SessionClaims, audience: TokenAudience): SignJWT {
    return new SignJWT({ sid: sessionId, generation })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(ownerId)
      .setAudience(audience);
  }

  return {
    async signTokens(claims) {
      const expiresAt = new Date(clock.getTime() + ACCESS_TOKEN_LIFETIME_MS);
      return {
        accessToken: await createJwt(claims, 'access').setExpirationTime(expiresAt).sign(key),
        refreshToken: await createJwt(claims, 'refresh').sign(key),
      };
    },

    async verifyToken(token, audience) {
      try {
        const currentDate = new Date(clock.getTime());
        const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM], audience, currentDate });
        const { data } = payloadSchema.safeParse(payload);
        return data ? { ownerId: data.sub, sessionId: data.sid, generation: data.generation } : null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
