import { pushBodySchema, WATERMARK_HEADER } from '@tracker/domain';
import isEqual from 'fast-deep-equal';

import type { App } from '../dependencies.ts';
import { applyPush } from './apply-push.ts';
import { parsePushedRecords } from './parse-pushed-records.ts';
import type { SyncDependencies } from './sync-dependencies.ts';
import { verifyWatermark } from './watermarks.ts';

const MAX_PUSH_BYTES = 16_000_000;

export function registerPushRoute(app: App, dependencies: SyncDependencies): void {
  app.post(
    '/push',
    {
      onRequest: [dependencies.authenticateRequest, verifyWatermark],
      bodyLimit: MAX_PUSH_BYTES,
      schema: { body: pushBodySchema },
    },
    async (request, reply) => {
      const { pushedRecords, rejected } = parsePushedRecords(
        request.body,
        request.ownerId,
        dependencies.clock.getTime(),
      );
      if (rejected.length > 0) return reply.code(422).send({ rejected });

      const incomingRecords = pushedRecords.map(({ record }) => record);
      const outcome = await applyPush(dependencies, request, incomingRecords);
      if ('rejected' in outcome) return reply.code(422).send(outcome);

      const { results, watermark } = outcome;
      reply.header(WATERMARK_HEADER, watermark);
      // A conflict is any record whose result differs from what was sent.
      return pushedRecords
        .filter(({ record, sentValues }) => !isEqual(results.get(record.id), { ...record, ...sentValues }))
        .map(({ record }) => results.get(record.id));
    },
  );
}
