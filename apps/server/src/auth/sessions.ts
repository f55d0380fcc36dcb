import type { AppDependencies } from '../dependencies.ts';
import type { SessionClaims } from './token-codec.ts';

/** Creates the account too, at its first sign-in. */
export async function createSession(
  { database: { kysely }, clock }: AppDependencies,
  emailHash: string,
  deviceName: string | null,
): Promise<SessionClaims> {
  // DO UPDATE rather than DO NOTHING, so that RETURNING also yields an existing owner.
  const owner = await kysely
    .insertInto('owners')
    .values({ email_hash: emailHash })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet({ email_hash: emailHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const session = await kysely
    .insertInto('auth_sessions')
    .values({ owner_id: owner.id, device_name: deviceName, last_used_at: new Date(clock.getTime()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ownerId: owner.id, sessionId: session.id, generation: 0 };
}

export async function revokeSession({ database: { kysely } }: AppDependencies, sessionId: string): Promise<void> {
  await kysely.deleteFrom('auth_sessions').where('id', '=', sessionId).execute();
  await kysely.deleteFrom('session_request_counts').where('session_id', '=', sessionId).execute();
}

/**
 * Returns the claims of the successor tokens, or null when refused. A refresh token stays valid until its successor
 * is used, so a device that lost the response can retry at any time. An older token was copied: it ends the session.
 */
export async function rotateSession(
  dependencies: AppDependencies,
  claims: SessionClaims,
): Promise<SessionClaims | null> {
  const { numUpdatedRows } = await dependencies.database.kysely
    .updateTable('auth_sessions')
    .set({ used_generation: claims.generation, last_used_at: new Date(dependencies.clock.getTime()) })
    .where('id', '=', claims.sessionId)
    .where('used_generation', '<=', claims.generation)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) return { ...claims, generation: claims.generation + 1 };

  await revokeSession(dependencies, claims.sessionId);
  return null;
}
