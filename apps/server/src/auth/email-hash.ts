import { createHmac } from 'node:crypto';

import type { Database } from '../database/database.ts';

export function computeHmac(key: string, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Throws when `emailHashKey` differs from the one the database was created with, which would orphan every account. */
export async function verifyEmailHashKey({ kysely }: Database, emailHashKey: string): Promise<void> {
  const key = 'email_hash_key_fingerprint';
  const fingerprint = computeHmac(emailHashKey, key);

  await kysely
    .insertInto('server_values')
    .values({ key, value: fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await kysely
    .selectFrom('server_values')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirstOrThrow();

  if (value !== fingerprint) throw new Error('EMAIL_HASH_KEY differs from the key that this database was created with');
}
