import type { Mailer } from '../src/auth/mailer.ts';
import { startServer } from '../src/start-server.ts';
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './local-database.ts';

/** Starts the server on the development database, with fixed development keys. */
export async function startDevelopmentServer(
  host: string,
  port: number,
  mailer: Mailer,
): ReturnType<typeof startServer> {
  await createDatabaseIfMissing(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1));
  const config = {
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    host,
    port,
    tokenSigningKey: 'development-only-token-signing-key',
    emailHashKey: 'development-only-email-address-hash-key',
    trustProxy: false,
    corsOrigins: ['http://localhost:8082', 'http://127.0.0.1:8082'],
    allowedEmails: [],
  };
  return startServer(config, mailer);
}
