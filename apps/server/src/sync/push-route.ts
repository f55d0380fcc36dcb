import { type AnyRecord, getFieldValue, pushBodySchema, WATERMARK_HEADER } from '@tracker/domain';
import isEqual from 'fast-deep-equal';

import type { App } from '../dependencies.ts';
import { applyPush } from './apply-push.ts';
import { parsePushedRecords, type PushedRecord } from './parse-pushed-records.ts';
import type { SyncDependencies } from './sync-dependencies.ts';
import { verifyWatermark } from './watermarks.ts';

const MAX_PUSH_BYTES = 16_000_000;

/** A conflict is any record whose result differs from what was sent, by a merge or by normalization. */
function isConflict({ record, sentValues }: PushedRecord, result: AnyRecord | undefined): boolean {
  if (!isEqual(result, record)) return true;
  return Object.keys(sentValues).some((field) => !isEqual(sentValues[field], getFieldValue(record, field)));
}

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
      return pushedRecords
        .filter((pushedRecord) => isConflict(pushedRecord, results.get(pushedRecord.record.id)))
        .map(({ record }) => results.get(record.id));
    },
  );
}
