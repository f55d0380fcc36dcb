import { MAX_COLLECTION_SIZE, type RecordMetadata } from '../records/index.ts';

type TimestampMap = Record<string, string>;

export function parseEditTimestamp(editTimestamp: string): { timestamp: string; deviceId: string } {
  const [timestamp = '', deviceId = ''] = editTimestamp.split('/');
  return { timestamp, deviceId };
}

/** Usually `updatedAt`, but a record from a script may hold a later field timestamp. */
export function getLatestTimestamp({ updatedAt, fieldTimestamps, versionVector }: RecordMetadata): string {
  return [...Object.values(fieldTimestamps), ...Object.values(versionVector)]
    .map((editTimestamp) => parseEditTimestamp(editTimestamp).timestamp)
    .reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest), updatedAt);
}

/** Whether the history of `record` holds the edit that was made at `editTimestamp`. */
export function includesEdit(record: RecordMetadata, editTimestamp: string): boolean {
  return (record.versionVector[parseEditTimestamp(editTimestamp).deviceId] ?? '') >= editTimestamp;
}

export function mergeTimestampMaps(storedMap: TimestampMap, incomingMap: TimestampMap): TimestampMap {
  const newerEntries = Object.entries(incomingMap).filter(([key, timestamp]) => timestamp > (storedMap[key] ?? ''));
  return { ...storedMap, ...Object.fromEntries(newerEntries) };
}

/** Drops the oldest entries beyond the size limit. That can add a needless text conflict, and never hides one. */
export function mergeVersionVectors(storedVector: TimestampMap, incomingVector: TimestampMap): TimestampMap {
  const vector = mergeTimestampMaps(storedVector, incomingVector);
  const entries = Object.entries(vector);
  if (entries.length <= MAX_COLLECTION_SIZE) return vector;

  entries.sort(([, left], [, right]) => (left < right ? 1 : -1));
  return Object.fromEntries(entries.slice(0, MAX_COLLECTION_SIZE));
}
