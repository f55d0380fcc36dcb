import { healthSchema } from '@tracker/domain';

import { SCHEMA_VERSION } from './database/migrate.ts';
import type { App, AppDependencies } from './dependencies.ts';
import { HttpError } from './http-error.ts';

export function registerHealthRoute(app: App, { database }: AppDependencies): void {
  app.get('/health', { schema: { response: { 200: healthSchema } } }, async (_, reply) => {
    reply.header('Cache-Control', 'no-store');
    await database.pool.query('SELECT 1').catch(() => {
      throw new HttpError(503, 'database is unreachable');
    });
    return { schemaVersion: SCHEMA_VERSION };
  });
}
