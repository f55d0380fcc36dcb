import { buildApp } from './app.ts';
import { verifyEmailHashKey } from './auth/email-hash.ts';
import type { Mailer } from './auth/mailer.ts';
import type { ServerConfig } from './config.ts';
import { connectDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';

/** Migrates the database and listens until SIGINT or SIGTERM, then finishes the open requests. */
export async function startServer(
  config: ServerConfig,
  mailer: Mailer,
): Promise<{ url: string; close(): Promise<void> }> {
  const database = await connectDatabase(config.databaseUrl);
  await migrateDatabase(database);
  await verifyEmailHashKey(database, config.emailHashKey);

  const app = await buildApp({ database, mailer, config, clock: { getTime: Date.now } }, { level: 'warn' });
  app.addHook('onClose', () => database.pool.end());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  const url = await app.listen({ host: config.host, port: config.port });
  return { url, close: () => app.close() };
}
