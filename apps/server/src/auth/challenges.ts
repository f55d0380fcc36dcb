import { randomInt, randomUUID } from 'node:crypto';

import { idSchema, SIGN_IN_CODE_LENGTH, type VerifyCodeBody } from '@tracker/domain';

import type { AppDependencies } from '../dependencies.ts';
import { computeHmac } from './email-hash.ts';
import type { RateLimit } from './sign-in-limits.ts';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPTS_PER_CODE = 5;

function hashCode(key: string, challengeId: string, code: string): string {
  return computeHmac(key, `${challengeId}:${code}`);
}

export async function createChallenge(
  { database: { kysely }, clock, config }: AppDependencies,
  emailHash: string,
): Promise<{ challengeId: string; code: string }> {
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  await kysely.deleteFrom('sign_in_challenges').where('expires_at', '<=', new Date(clock.getTime())).execute();
  await kysely
    .insertInto('sign_in_challenges')
    .values({
      id: challengeId,
      email_hash: emailHash,
      code_hash: hashCode(config.tokenSigningKey, challengeId, code),
      expires_at: new Date(clock.getTime() + CODE_LIFETIME_MS),
    })
    .execute();
  return { challengeId, code };
}

/** Returns the challenge's e-mail hash, or null for a wrong, expired, used or unknown code alike. */
export async function redeemChallenge(
  { database: { kysely }, clock, config }: AppDependencies,
  failureLimit: RateLimit,
  { challengeId, code }: VerifyCodeBody,
): Promise<string | null> {
  if (!idSchema.safeParse(challengeId).success) return null;

  // One conditional UPDATE counts the attempt. A read followed by a write would admit every parallel guess.
  const challenge = await kysely
    .updateTable('sign_in_challenges')
    .set((expression) => ({ attempt_count: expression('attempt_count', '+', 1) }))
    .where('id', '=', challengeId)
    .where('attempt_count', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expires_at', '>', new Date(clock.getTime()))
    .returning('email_hash')
    .executeTakeFirst();
  if (!challenge) return null;

  // For the same reason, the attempt counts as a failure until it has succeeded.
  await failureLimit.consumePoint(challenge.email_hash);
  const { numDeletedRows } = await kysely
    .deleteFrom('sign_in_challenges')
    .where('id', '=', challengeId)
    .where('code_hash', '=', hashCode(config.tokenSigningKey, challengeId, code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return null;

  await failureLimit.refundPoint(challenge.email_hash);
  return challenge.email_hash;
}
