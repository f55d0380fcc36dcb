import { type AnyRecord, type FieldValues, RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from '@tracker/domain';
import * as z from 'zod';

const MAX_REASON_LENGTH = 500;

const COMPILED_SCHEMAS = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, z.compile(RECORD_SCHEMAS[type])]),
) as typeof RECORD_SCHEMAS;

/** The normalized record, or the reason for its rejection. */
export type ValidationResult = { record: AnyRecord } | { reason: string };

export function validateRecord(type: RecordType, values: FieldValues): ValidationResult {
  const { data: record, error } = COMPILED_SCHEMAS[type].safeParse(values);
  if (!error) return { record };

  const messages = error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  return { reason: messages.join('; ').slice(0, MAX_REASON_LENGTH) };
}
