import type { AuthSession } from '@tracker/domain';

import type { AppDependencies } from '../dependencies.ts';
import type { SessionClaims } from './token-codec.ts';

type SessionKey = Pick<SessionClaims, 'ownerId' | 'sessionId'>;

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

/** The current session first, then by last use. A device in use refreshes, and so counts as used, every 15 minutes. */
export async function listSessions(
  { database: { kysely }, clock }: AppDependencies,
  { ownerId, sessionId }: SessionKey,
): Promise<AuthSession[]> {
  const rows = await kysely
    .selectFrom('auth_sessions')
    .select(['id', 'device_name', 'last_used_at'])
    .where('owner_id', '=', ownerId)
    .orderBy((expression) => expression('id', '=', sessionId), 'desc')
    .orderBy('last_used_at', 'desc')
    .execute();
  return rows.map((row) => {
    const isCurrent = row.id === sessionId;
    const lastUsedAt = (isCurrent ? new Date(clock.getTime()) : row.last_used_at).toISOString();
    return { id: row.id, deviceName: row.device_name, lastUsedAt, isCurrent };
  });
}

/** Returns false when the owner has no such session. */
export async function revokeSession(
  { database: { kysely } }: AppDependencies,
  { ownerId, sessionId }: SessionKey,
): Promise<boolean> {
  const { numDeletedRows } = await kysely
    .deleteFrom('auth_sessions')
    .where('id', '=', sessionId)
    .where('owner_id', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return false;

  await kysely.deleteFrom('session_request_counts').where('session_id', '=', sessionId).execute();
  return true;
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

  await revokeSession(dependencies, claims);
  return null;
}
