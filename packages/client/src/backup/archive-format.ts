import * as z from 'zod';

export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
/** Followed by a sequence number. Each entry is a JSON array of records. */
export const RECORDS_ENTRY_PREFIX = 'records/';
/** Followed by the attachment's id and an extension. */
export const ATTACHMENTS_ENTRY_PREFIX = 'attachments/';

/** Above one page of records whose longest texts consist of six-byte JSON escapes. */
export const MAX_JSON_ENTRY_BYTES = 64_000_000;

/** Loose, so that the version of a later format can be read whatever else it changes. */
export const manifestSchema = z.looseObject({
  application: z.literal('solo-tracker'),
  formatVersion: z.int().positive(),
});

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}
