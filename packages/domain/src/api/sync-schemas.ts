import * as z from 'zod';

import { type FieldValues, RECORD_TYPES, timestampSchema } from '../records/index.ts';

export const DEFAULT_BATCH_SIZE = 200;
export const MAX_BATCH_SIZE = 1000;

/** Carries the highest `synced_at` that a device has seen, which reveals a server restored from a backup. */
export const WATERMARK_HEADER = 'Sync-Watermark';

export const pullQuerySchema = z.object({
  collection: z.enum(RECORD_TYPES).optional(),
  since: timestampSchema.optional(),
  limit: z.coerce
    .number({ error: ({ input }) => `limit must be between 1 and ${MAX_BATCH_SIZE}, received ${String(input)}` })
    .int()
    .min(1)
    .max(MAX_BATCH_SIZE)
    .default(DEFAULT_BATCH_SIZE),
});

/**
 * Passes the record through, so that an older app never strips what a newer one wrote. `z.looseObject` would copy
 * every field, which takes a tenth of a first sync.
 */
const serverRecordSchema = z.custom<{ id: string; type: string }>((value) => {
  const { id, type } = Object(value);
  return typeof id === 'string' && typeof type === 'string';
});

const checkpointSchema = z.object({ updatedAt: z.string(), id: z.string() });

export const pullResponseSchema = z.object({
  documents: z.array(serverRecordSchema),
  checkpoint: checkpointSchema.nullable(),
});

const sentRecordSchema = z.custom<FieldValues & { id: string }>((value) => typeof Object(value).id === 'string', {
  error: 'must be an object with a string id',
});

/** Validates the envelope only. Records are validated one by one, so that a 422 can name each invalid one. */
export const pushBodySchema = z
  .array(z.unknown())
  .max(MAX_BATCH_SIZE, { error: `a push must hold at most ${MAX_BATCH_SIZE} records` })
  // Piped, so that the rows of an oversized push are not validated.
  .pipe(z.array(z.object({ newDocumentState: sentRecordSchema, assumedMasterState: z.unknown().optional() })));

export const pushResponseSchema = z.array(serverRecordSchema);

const rejectionSchema = z.object({ id: z.string(), reason: z.string() });

export const pushRejectionSchema = z.object({ rejected: z.array(rejectionSchema).min(1) });

export const errorResponseSchema = z.object({ message: z.string() });

/** The oldest server schema that accepts this app's records. Raise it with each migration that adds a field or a type. */
export const REQUIRED_SCHEMA_VERSION = 1;

export const healthSchema = z.object({ schemaVersion: z.int() });

export type PullQuery = z.output<typeof pullQuerySchema>;
export type Checkpoint = z.output<typeof checkpointSchema>;
export type PushBody = z.output<typeof pushBodySchema>;
export type Rejection = z.output<typeof rejectionSchema>;
