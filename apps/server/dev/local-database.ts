import { existsSync } from 'node:fs';
import { join } from 'node:path';

import pg from 'pg';

import { connectDatabase } from '../src/database/database.ts';

const ENV_FILE_PATH = join(import.meta.dirname, '../../../.env');
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tracker';

/** Returns the URL of the database `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the `postgres` database, which exists on every server. */
export async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const { pool } = await connectDatabase(getDatabaseUrl('postgres'));
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount !== 0) return;
  await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`);
}
