import * as z from 'zod';

export const MAX_LONG_TEXT_LENGTH = 100_000;

/** Of a version label or a build number. */
export const MAX_LABEL_LENGTH = 30;

/** No array or map in a record holds more entries. */
export const MAX_COLLECTION_SIZE = 1000;

/** PostgreSQL stores neither U+0000 nor a lone surrogate. With the `u` flag the range skips surrogate pairs. */
export function replaceInvalidCharacters(text: string): string {
  // The test is three times as fast without the flag, and most text fails it.
  if (!/[\0\uD800-\uDFFF]/.test(text)) return text;
  return text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD');
}

export function createShortTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength).overwrite(replaceInvalidCharacters);
}

/** Refuses keys such as `valueOf`, which would shadow a method that deep comparison calls. */
export function createMapSchema<Value extends z.ZodType>(
  keyPattern: RegExp,
  valueSchema: Value,
  maxSize = MAX_COLLECTION_SIZE,
): z.ZodRecord<z.ZodString, Value> {
  const keySchema = z.string().refine((key) => keyPattern.test(key) && !(key in Object.prototype));
  return z
    .record(keySchema, valueSchema)
    .refine((map) => Object.keys(map).length <= maxSize, { error: `must hold at most ${maxSize} entries` });
}

/** Not trimmed, because indentation is significant in Markdown and in stack traces. */
export const longTextSchema = z.string().max(MAX_LONG_TEXT_LENGTH).overwrite(replaceInvalidCharacters).default('');

export const idSchema = z.guid().toLowerCase();

export const optionalIdSchema = idSchema.nullable().default(null);

// ISO 8601 has a year 0000 and PostgreSQL does not.
const NONZERO_YEAR_PATTERN = /^(?!0000)/;
const TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** Always has milliseconds after parsing, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ abort: true })
  .regex(NONZERO_YEAR_PATTERN)
  .overwrite((timestamp) => (timestamp.length === TIMESTAMP_LENGTH ? timestamp : new Date(timestamp).toISOString()));

/** `<updatedAt>/<deviceId>`. String order is edit order, and the device id breaks ties. */
export const editTimestampSchema = z
  .string()
  .regex(/^[\d-]{10}T[\d:]{8}\.\d{3}Z\/[\w-]{1,64}$/, { abort: true })
  .refine((value) => timestampSchema.safeParse(value.slice(0, TIMESTAMP_LENGTH)).success, {
    error: 'must start with a valid timestamp',
  });

export const calendarDateSchema = z.iso.date().regex(NONZERO_YEAR_PATTERN);

export const emailAddressSchema = z.string().trim().max(254).check(z.email());
