import { type Migration, Migrator } from 'kysely/migration';

import type { Database } from './database.ts';
import { createInitialSchema } from './migrations/001-initial-schema.ts';
import { createParentIndexes } from './migrations/002-parent-indexes.ts';

/** Append only: a migration that has been released never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-initial-schema': { up: createInitialSchema },
  '002-parent-indexes': { up: createParentIndexes },
};

export const SCHEMA_VERSION = Object.keys(MIGRATIONS).length;

/** Safe to run from several processes at once: the migrator holds an advisory lock. */
export async function migrateDatabase({ kysely }: Database): Promise<void> {
  const migrator = new Migrator({ db: kysely, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
