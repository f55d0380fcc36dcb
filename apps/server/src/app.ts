import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { WATERMARK_HEADER } from '@tracker/domain';
import Fastify, { type FastifyServerOptions, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './auth/account-routes.ts';
import { registerAuthRoutes } from './auth/auth-routes.ts';
import { createRequestAuthenticator } from './auth/authenticate-request.ts';
import { createTokenCodec } from './auth/token-codec.ts';
import type { App, AppDependencies } from './dependencies.ts';
import { registerHealthRoute } from './health-route.ts';
import { sendErrorResponse } from './http-error.ts';
import { registerOpenApiRoute } from './openapi.ts';
import { registerPullRoute } from './sync/pull-route.ts';
import { registerPushRoute } from './sync/push-route.ts';
import { loadRecordTables } from './sync/record-tables.ts';

/** `/push` has its own limit. */
const MAX_BODY_BYTES = 16_000;

/** Builds the app without listening. The database must already be migrated. */
export async function buildApp(
  dependencies: AppDependencies,
  logger: FastifyServerOptions['logger'] = false,
): Promise<App> {
  const { database, clock, config } = dependencies;
  // Fastify's request log holds each client's IP address.
  const app = Fastify({
    logger,
    bodyLimit: MAX_BODY_BYTES,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.decorateRequest('ownerId', '');
  app.decorateRequest('sessionId', '');
  app.decorateRequest('sessionWatermark', '');
  // A connection that is busy when the shutdown starts would otherwise delay it until the keep-alive timeout.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
  await app.register(helmet);
  await app.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Date', 'Retry-After', WATERMARK_HEADER],
  });

  const tokenCodec = await createTokenCodec(config.tokenSigningKey, clock);
  const authenticateRequest = createRequestAuthenticator(dependencies, tokenCodec);
  const syncDependencies = { database, clock, authenticateRequest, tables: await loadRecordTables(database) };

  await registerOpenApiRoute(app);
  registerHealthRoute(app, dependencies);
  registerAuthRoutes(app, { ...dependencies, tokenCodec });
  registerAccountRoutes(app, { ...dependencies, authenticateRequest });
  registerPullRoute(app, syncDependencies);
  registerPushRoute(app, syncDependencies);
  return app;
}
