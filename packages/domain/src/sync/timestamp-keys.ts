import isEqual from 'fast-deep-equal';

import type { FieldValues } from '../records/index.ts';

/** A dependent field is only valid together with its primary field, so the two share one timestamp. */
const PRIMARY_FIELD_BY_DEPENDENT_FIELD = new Map([
  ['resolution', 'stage'],
  ['duplicateOfIssueId', 'stage'],
  ['releasedAt', 'status'],
  ['writtenOn', 'writtenAt'],
  ['deletionRootId', 'deleted'],
]);

/** Each entry of these fields has its own timestamp, under `<field>.<entry>`. */
const MAP_FIELDS = new Set(['features', 'stageNames']);

/** `createdAt` is editable, because a repeated import can correct it. */
const UNEDITABLE_FIELDS = new Set([
  'type',
  'id',
  'ownerId',
  'updatedAt',
  'purgedAt',
  'fieldTimestamps',
  'versionVector',
  'clearedReferences',
]);

export function isEditableField(field: string): boolean {
  return !UNEDITABLE_FIELDS.has(field);
}

export function isMapField(field: string): boolean {
  return MAP_FIELDS.has(field);
}

/** Returns the key in `fieldTimestamps` of a field, or of one entry of a map field. */
export function getTimestampKey(field: string, entryName?: string): string {
  if (entryName !== undefined) return `${field}.${entryName}`;
  return PRIMARY_FIELD_BY_DEPENDENT_FIELD.get(field) ?? field;
}

/** Returns the keys in `fieldTimestamps` that applying `changes` to `previousValues` renews. */
export function getChangedTimestampKeys(previousValues: FieldValues, changes: FieldValues): string[] {
  return Object.entries(changes).flatMap(([field, value]) => {
    if (!isEditableField(field) || isEqual(value, previousValues[field])) return [];
    if (!isMapField(field)) return [getTimestampKey(field)];

    const previousEntries = (previousValues[field] ?? {}) as FieldValues;
    return Object.entries(value as FieldValues)
      .filter(([entryName, entryValue]) => entryValue !== previousEntries[entryName])
      .map(([entryName]) => getTimestampKey(field, entryName));
  });
}
