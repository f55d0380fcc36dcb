import type { AnyRecord, FieldValues } from '../records/index.ts';
import { purgeRecord } from './purge-record.ts';
import { getTimestampKey, isEditableField, isMapField } from './timestamp-keys.ts';
import { mergeTimestampMaps, mergeVersionVectors } from './version-vectors.ts';

function getEarlierTimestamp(left: string | null, right: string | null): string | null {
  return left && right && right < left ? right : (left ?? right);
}

/**
 * Takes each field of `incoming` whose timestamp is strictly newer. A purge on either side wins over every edit.
 * Idempotent and independent of arrival order.
 */
export function mergeRecords<Merged extends AnyRecord>(stored: Merged, incoming: Merged): Merged {
  function isIncomingNewer(key: string): boolean {
    return (incoming.fieldTimestamps[key] ?? '') > (stored.fieldTimestamps[key] ?? '');
  }

  const values: FieldValues = { ...stored };
  const clearedReferences = { ...stored.clearedReferences };

  for (const [field, value] of Object.entries(incoming)) {
    if (isMapField(field)) {
      const newerEntries = Object.entries(value as FieldValues).filter(([entryName]) =>
        isIncomingNewer(getTimestampKey(field, entryName)),
      );
      values[field] = { ...(values[field] as FieldValues), ...Object.fromEntries(newerEntries) };
    } else if (isEditableField(field) && isIncomingNewer(getTimestampKey(field))) {
      values[field] = value;
      const clearedIds = incoming.clearedReferences[field];
      if (clearedIds) clearedReferences[field] = clearedIds;
      else delete clearedReferences[field];
    }
  }

  const merged = {
    ...(values as Merged),
    updatedAt: incoming.updatedAt > stored.updatedAt ? incoming.updatedAt : stored.updatedAt,
    fieldTimestamps: mergeTimestampMaps(stored.fieldTimestamps, incoming.fieldTimestamps),
    versionVector: mergeVersionVectors(stored.versionVector, incoming.versionVector),
    clearedReferences,
  };
  const purgedAt = getEarlierTimestamp(stored.purgedAt, incoming.purgedAt);
  return purgedAt ? purgeRecord(merged, purgedAt) : merged;
}
