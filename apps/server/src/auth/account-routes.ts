import { authSessionsSchema, idSchema } from '@tracker/domain';
import * as z from 'zod';

import type { App, AppDependencies } from '../dependencies.ts';
import { HttpError } from '../http-error.ts';
import { deleteAccount } from './accounts.ts';
import type { RequestAuthenticator } from './authenticate-request.ts';
import { listSessions, revokeSession } from './sessions.ts';

export function registerAccountRoutes(
  app: App,
  dependencies: AppDependencies & { authenticateRequest: RequestAuthenticator },
): void {
  const onRequest = dependencies.authenticateRequest;

  app.get('/auth/sessions', { onRequest, schema: { response: { 200: authSessionsSchema } } }, (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    return listSessions(dependencies, request);
  });

  app.delete(
    '/auth/sessions/:id',
    { onRequest, schema: { params: z.object({ id: idSchema }) } },
    async ({ ownerId, params }, reply) => {
      const isRevoked = await revokeSession(dependencies, { ownerId, sessionId: params.id });
      if (!isRevoked) throw new HttpError(404, `this account has no session ${params.id}`);
      return reply.code(204).send();
    },
  );

  app.delete('/account', { onRequest }, async ({ ownerId }, reply) => {
    await deleteAccount(dependencies.database, ownerId);
    return reply.code(204).send();
  });
}
