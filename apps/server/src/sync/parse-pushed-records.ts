import {
  type AnyRecord,
  type FieldValues,
  getChangedTimestampKeys,
  getFieldValue,
  getLatestTimestamp,
  MAX_COLLECTION_SIZE,
  type PushBody,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type Rejection,
} from '@tracker/domain';

import { validateRecord, type ValidationResult } from './validate-record.ts';

const EXTERNAL_DEVICE_ID = 'external';
const YEAR_MS = 365.25 * 24 * 3_600_000;

// No edit could follow one at the end of year 9999. This limit moves with the clock, so a later edit always fits.
const MAX_YEARS_AHEAD = 1000;

export interface PushedRecord {
  /** The fields as sent, before schema defaults and normalization. */
  sentValues: FieldValues;
  record: AnyRecord;
}

/** A record without sync metadata, from a script for example, is an edit of each field that it holds. */
function addExternalTimestamps({ sentValues, record }: PushedRecord): AnyRecord {
  if ('fieldTimestamps' in sentValues || 'versionVector' in sentValues) return record;

  const editTimestamp = `${record.updatedAt}/${EXTERNAL_DEVICE_ID}`;
  const changes = Object.fromEntries(Object.keys(sentValues).map((field) => [field, getFieldValue(record, field)]));
  return {
    ...record,
    fieldTimestamps: Object.fromEntries(getChangedTimestampKeys({}, changes).map((key) => [key, editTimestamp])),
    versionVector: { [EXTERNAL_DEVICE_ID]: editTimestamp },
  };
}

function isOversized(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null || remainingDepth === 0) return false;
  const entries = Object.values(value);
  return entries.length > MAX_COLLECTION_SIZE || entries.some((entry) => isOversized(entry, remainingDepth - 1));
}

function parseRecord(sentValues: FieldValues, maxTimestamp: string): ValidationResult {
  const type = RECORD_TYPES.find((candidate) => candidate === sentValues.type);
  if (!type) return { reason: `type must be one of ${RECORD_TYPES.join(', ')}` };

  // zod validates every entry before it checks the size, which takes seconds for a million entries.
  const oversizedField = Object.keys(RECORD_SCHEMAS[type].shape).find((field) => isOversized(sentValues[field], 2));
  if (oversizedField)
    return { reason: `${oversizedField}: no array or map may hold over ${MAX_COLLECTION_SIZE} entries` };

  const result = validateRecord(type, sentValues);
  if ('reason' in result) return result;

  const { record } = result;
  if (getLatestTimestamp(record) > maxTimestamp) {
    return { reason: `updatedAt and field timestamps must be at most ${MAX_YEARS_AHEAD} years ahead of the server` };
  }
  return { record: addExternalTimestamps({ sentValues, record }) };
}

export function parsePushedRecords(
  body: PushBody,
  ownerId: string,
  currentTime: number,
): { pushedRecords: PushedRecord[]; rejected: Rejection[] } {
  const maxTimestamp = new Date(currentTime + MAX_YEARS_AHEAD * YEAR_MS).toISOString();
  const pushedRecords: PushedRecord[] = [];
  const rejected: Rejection[] = [];

  for (const { newDocumentState } of body) {
    const sentValues = { ...newDocumentState, ownerId };
    const result = parseRecord(sentValues, maxTimestamp);
    if ('reason' in result) rejected.push({ id: newDocumentState.id, reason: result.reason });
    else pushedRecords.push({ sentValues, record: result.record });
  }
  return { pushedRecords, rejected };
}
