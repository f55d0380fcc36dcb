import { RECORD_TYPES } from '@tracker/domain';

import { type Database, runTransaction } from '../database/database.ts';
import { createAccountGoneError } from '../http-error.ts';

/** Throws a 410. A validly signed token proves that its owner once existed, so no row has to remember that. */
export async function assertAccountExists({ kysely }: Database, ownerId: string): Promise<void> {
  const owner = await kysely.selectFrom('owners').select('id').where('id', '=', ownerId).executeTakeFirst();
  if (!owner) throw createAccountGoneError();
}

/** Removes every row of the owner. */
export function deleteAccount(database: Database, ownerId: string): Promise<void> {
  return runTransaction(database, async (client) => {
    // A push locks the same row. An earlier one commits before the statements below, and a later one finds no owner.
    const { rows } = await client.query<{ email_hash: string }>(
      'SELECT email_hash FROM owners WHERE id = $1 FOR UPDATE',
      [ownerId],
    );
    const emailHash = rows[0]?.email_hash;
    if (!emailHash) return;

    for (const type of RECORD_TYPES) await client.query(`DELETE FROM ${type} WHERE owner_id = $1`, [ownerId]);
    await client.query(
      'DELETE FROM session_request_counts WHERE session_id IN (SELECT id FROM auth_sessions WHERE owner_id = $1)',
      [ownerId],
    );
    await client.query('DELETE FROM sign_in_challenges WHERE email_hash = $1', [emailHash]);
    await client.query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = $1", [emailHash]);
    // Cascades to `auth_sessions`.
    await client.query('DELETE FROM owners WHERE id = $1', [ownerId]);
  });
}
