import { randomUUID } from 'node:crypto';

import {
  challengeSchema,
  refreshTokenBodySchema,
  requestCodeBodySchema,
  tokensSchema,
  verifyCodeBodySchema,
} from '@tracker/domain';
import type { FastifyRequest } from 'fastify';

import type { App, AppDependencies } from '../dependencies.ts';
import { HttpError, redactError } from '../http-error.ts';
import { assertAccountExists } from './accounts.ts';
import { createChallenge, redeemChallenge } from './challenges.ts';
import { computeHmac } from './email-hash.ts';
import { createSession, revokeSession, rotateSession } from './sessions.ts';
import { createSignInLimits } from './sign-in-limits.ts';
import type { TokenCodec } from './token-codec.ts';

export function registerAuthRoutes(app: App, dependencies: AppDependencies & { tokenCodec: TokenCodec }): void {
  const { database, mailer, config, tokenCodec } = dependencies;
  const limits = createSignInLimits(database);

  async function limitRequestRate(request: FastifyRequest): Promise<void> {
    await limits.requestsPerIp.consumePoint(computeHmac(config.emailHashKey, request.ip));
  }

  app.post(
    '/auth/request-code',
    { schema: { body: requestCodeBodySchema, response: { 200: challengeSchema } } },
    async (request) => {
      const email = request.body.email.toLowerCase();
      const emailHash = computeHmac(config.emailHashKey, email);
      await limits.codesPerIp.consumePoint(computeHmac(config.emailHashKey, request.ip));
      await limits.codesPerEmail.consumePoint(emailHash);

      // The response has the usual form, so that its content does not reveal which addresses are allowed.
      if (config.allowedEmails.length > 0 && !config.allowedEmails.includes(email))
        return { challengeId: randomUUID() };

      const { challengeId, code } = await createChallenge(dependencies, emailHash);
      await mailer.sendSignInCode(email, code).catch((error: unknown) => {
        request.log.error(redactError(error), 'SMTP delivery failed');
        throw new HttpError(503, 'the sign-in code could not be sent');
      });
      return { challengeId };
    },
  );

  app.post(
    '/auth/verify-code',
    { onRequest: limitRequestRate, schema: { body: verifyCodeBodySchema, response: { 200: tokensSchema } } },
    async ({ body }) => {
      const emailHash = await redeemChallenge(dependencies, limits.failuresPerEmail, body);
      if (emailHash === null) throw new HttpError(401, 'code is wrong or expired');
      return tokenCodec.signTokens(await createSession(dependencies, emailHash, body.deviceName ?? null));
    },
  );

  app.post(
    '/auth/refresh',
    { onRequest: limitRequestRate, schema: { body: refreshTokenBodySchema, response: { 200: tokensSchema } } },
    async ({ body }) => {
      const claims = await tokenCodec.verifyToken(body.refreshToken, 'refresh');
      const nextClaims = claims && (await rotateSession(dependencies, claims));
      if (nextClaims) return tokenCodec.signTokens(nextClaims);

      if (claims) await assertAccountExists(database, claims.ownerId);
      throw new HttpError(401, 'refreshToken is invalid or revoked');
    },
  );

  app.post(
    '/auth/sign-out',
    { onRequest: limitRequestRate, schema: { body: refreshTokenBodySchema } },
    async ({ body }, reply) => {
      const claims = await tokenCodec.verifyToken(body.refreshToken, 'refresh');
      if (claims) await revokeSession(dependencies, claims);
      return reply.code(204).send();
    },
  );
}
