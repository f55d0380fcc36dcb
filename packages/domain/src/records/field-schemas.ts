import * as z from 'zod';

export const MAX_LONG_TEXT_LENGTH = 100_000;

/** PostgreSQL stores neither U+0000 nor a lone surrogate. With the `u` flag the range skips surrogate pairs. */
export function replaceInvalidCharacters(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD');
}

export function createShortTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength).overwrite(replaceInvalidCharacters);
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

export const calendarDateSchema = z.iso.date().regex(NONZERO_YEAR_PATTERN);

export const emailAddressSchema = z.string().trim().max(254).check(z.email());
