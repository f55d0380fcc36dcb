import {
  type AnyRecord,
  getFieldValue,
  MAX_LONG_TEXT_LENGTH,
  RECORD_SCHEMAS,
  type RecordType,
  type TextConflict,
} from '../records/index.ts';
import { deriveId } from './derived-ids.ts';
import { includesEdit, parseEditTimestamp } from './version-vectors.ts';

/** The field of each type whose overwritten value is kept as a text conflict. */
export const LONG_TEXT_FIELDS: Partial<Record<RecordType, string>> = {
  reporters: 'notes',
  projects: 'description',
  deliverables: 'notes',
  dependencies: 'notes',
  environments: 'description',
  versions: 'notes',
  builds: 'notes',
  deployments: 'note',
  issues: 'description',
  issue_notes: 'body',
  stage_changes: 'note',
  journal_entries: 'body',
};

/** Returns an empty string when the text is null or the type has no long text. */
export function getLongText(record: AnyRecord): string {
  const field = LONG_TEXT_FIELDS[record.type];
  return field ? ((getFieldValue(record, field) as string | null) ?? '') : '';
}

/** Returns the long text of `loser` as a conflict, if `winner` replaces it without having seen it. */
export function findOverwrittenText(loser: AnyRecord, winner: AnyRecord): TextConflict | null {
  const field = LONG_TEXT_FIELDS[loser.type];
  // A text without a timestamp dates from the record's creation, which every edit has seen.
  const editTimestamp = field && loser.fieldTimestamps[field];
  if (!editTimestamp || includesEdit(winner, editTimestamp)) return null;

  const text = getLongText(loser);
  if (text === '' || text === getLongText(winner)) return null;

  const { timestamp } = parseEditTimestamp(editTimestamp);
  return RECORD_SCHEMAS.text_conflicts.parse({
    type: 'text_conflicts',
    id: deriveId(loser.id, field, editTimestamp),
    ownerId: loser.ownerId,
    createdAt: timestamp,
    updatedAt: timestamp,
    recordType: loser.type,
    recordId: loser.id,
    field,
    text,
  });
}

/** Returns the long text that `mergeRecords(stored, incoming)` discards, if the two edits were concurrent. */
export function findTextConflict(stored: AnyRecord, incoming: AnyRecord): TextConflict | null {
  const field = LONG_TEXT_FIELDS[stored.type];
  if (!field || stored.purgedAt || incoming.purgedAt) return null;

  const isIncomingNewer = (incoming.fieldTimestamps[field] ?? '') > (stored.fieldTimestamps[field] ?? '');
  return isIncomingNewer ? findOverwrittenText(stored, incoming) : findOverwrittenText(incoming, stored);
}

export function combineTexts(currentText: string, otherText: string): string {
  return currentText === '' || currentText === otherText ? otherText : `${currentText}\n\n${otherText}`;
}

export function canCombineTexts(currentText: string, otherText: string): boolean {
  return combineTexts(currentText, otherText).length <= MAX_LONG_TEXT_LENGTH;
}
