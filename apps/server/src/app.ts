import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyServerOptions, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerAuthRoutes } from './auth/auth-routes.ts';
import { createRequestAuthenticator } from './auth/authenticate-request.ts';
import { createTokenCodec } from './auth/token-codec.ts';
import type { App, AppDependencies } from './dependencies.ts';
import { registerHealthRoute } from './health-route.ts';
import { sendErrorResponse } from './http-error.ts';
import { registerPullRoute } from './sync/pull-route.ts';
import { registerPushRoute } from './sync/push-route.ts';
import { loadRecordTables } from './sync/record-tables.ts';

/** Builds the app without listening. The database must already be migrated. */
export async function buildApp(
  dependencies: AppDependencies,
  logger: FastifyServerOptions['logger'] = false,
): Promise<App> {
  const { database, clock, config } = dependencies;
  // Fastify's request log holds each client's IP address.
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.decorateRequest('ownerId', '');
  app.decorateRequest('sessionId', '');
  await app.register(helmet);
  await app.register(cors, { origin: config.corsOrigins, exposedHeaders: ['Date', 'Retry-After', 'Sync-Watermark'] });

  const tokenCodec = await createTokenCodec(config.tokenSigningKey, clock);
  const authenticateRequest = createRequestAuthenticator(database, tokenCodec);
  const syncDependencies = { database, clock, authenticateRequest, tables: await loadRecordTables(database) };

  registerHealthRoute(app, dependencies);
  registerAuthRoutes(app, { ...dependencies, tokenCodec });
  registerPullRoute(app, syncDependencies);
  registerPushRoute(app, syncDependencies);
  return app;
}
