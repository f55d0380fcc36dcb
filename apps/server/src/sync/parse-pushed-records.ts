import {
  type AnyRecord,
  type FieldValues,
  getChangedTimestampKeys,
  getFieldValue,
  type PushBody,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type Rejection,
} from '@tracker/domain';
import type * as z from 'zod';

const EXTERNAL_DEVICE_ID = 'external';

interface PushedRecord {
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

function formatRejectionReason(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function parsePushedRecords(
  body: PushBody,
  ownerId: string,
): { pushedRecords: PushedRecord[]; rejected: Rejection[] } {
  const pushedRecords: PushedRecord[] = [];
  const rejected: Rejection[] = [];

  for (const { newDocumentState } of body) {
    const { id } = newDocumentState;
    const type = RECORD_TYPES.find((candidate) => candidate === newDocumentState.type);
    if (!type) {
      rejected.push({ id, reason: `type must be one of ${RECORD_TYPES.join(', ')}` });
      continue;
    }
    const sentValues = { ...newDocumentState, ownerId };
    const { data: record, error } = RECORD_SCHEMAS[type].safeParse(sentValues);
    if (error) rejected.push({ id, reason: formatRejectionReason(error) });
    else pushedRecords.push({ sentValues, record: addExternalTimestamps({ sentValues, record }) });
  }
  return { pushedRecords, rejected };
}
