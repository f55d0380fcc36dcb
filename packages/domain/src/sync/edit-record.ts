import type { AnyRecord } from '../records/index.ts';
import { getChangedTimestampKeys, getTimestampKey } from './timestamp-keys.ts';
import { getLatestTimestamp, mergeVersionVectors } from './version-vectors.ts';

// `toISOString` gives a later time a six-digit year, which no schema accepts.
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

export interface EditContext {
  /** Device time, corrected by the server clock offset. */
  timestamp: string;
  deviceId: string;
}

/** Applies `changes` and timestamps the fields that differ. Returns `record` itself when none does. */
export function editRecord<Edited extends AnyRecord>(
  record: Edited,
  changes: Partial<Edited>,
  { timestamp, deviceId }: EditContext,
): Edited {
  const changedKeys = getChangedTimestampKeys(record, changes);
  if (changedKeys.length === 0) return record;

  // An edit must win over the state that it replaces, even if that came from a device with a fast clock.
  const editTime = Math.max(Date.parse(timestamp), Date.parse(getLatestTimestamp(record)) + 1);
  const updatedAt = new Date(Math.min(editTime, MAX_TIME)).toISOString();
  const editTimestamp = `${updatedAt}/${deviceId}`;
  const uneditedReferences = Object.entries(record.clearedReferences).filter(
    ([field]) => !changedKeys.includes(getTimestampKey(field)),
  );

  return {
    ...record,
    ...changes,
    updatedAt,
    fieldTimestamps: {
      ...record.fieldTimestamps,
      ...Object.fromEntries(changedKeys.map((key) => [key, editTimestamp])),
    },
    versionVector: mergeVersionVectors(record.versionVector, { [deviceId]: editTimestamp }),
    clearedReferences: Object.fromEntries(uneditedReferences),
  };
}
