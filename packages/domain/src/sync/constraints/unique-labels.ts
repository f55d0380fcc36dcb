import { type AnyRecord, getFieldValue, MAX_LABEL_LENGTH } from '../../records/index.ts';
import { getUniquenessKey } from '../../rules/versions.ts';
import type { RecordChange } from '../change-set.ts';
import {
  filterChanges,
  type LabelConstraint,
  type RecordLabel,
  type UndeleteConstraintSource,
} from './constraint-source.ts';

function getLabelKey({ parentId, label }: RecordLabel): string {
  return `${parentId} ${getUniquenessKey(label)}`;
}

function getRecordLabel(record: AnyRecord, { field, parentField }: LabelConstraint): RecordLabel {
  return {
    id: record.id,
    parentId: getFieldValue(record, parentField) as string,
    label: getFieldValue(record, field) as string,
  };
}

function appendSuffix(label: string, copyNumber: number): string {
  const suffix = ` (${copyNumber})`;
  // The cut may split a surrogate pair.
  const prefix = label.slice(0, MAX_LABEL_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
  return prefix.trimEnd() + suffix;
}

function findUnusedLabel(duplicate: RecordLabel, usedKeys: Set<string>): RecordLabel {
  for (let copyNumber = 2; ; copyNumber++) {
    const candidate = { ...duplicate, label: appendSuffix(duplicate.label, copyNumber) };
    if (!usedKeys.has(getLabelKey(candidate))) return candidate;
  }
}

/** Adds a suffix to each record that takes a used label by an insert, a rename or an undelete. Returns those records. */
export async function renameDuplicateLabels(
  source: UndeleteConstraintSource,
  changes: RecordChange[],
  constraint: LabelConstraint,
): Promise<AnyRecord[]> {
  function getKey(record: AnyRecord): string {
    return getLabelKey(getRecordLabel(record, constraint));
  }

  const changedRecords = filterChanges(changes, constraint.type)
    .filter(({ previous, record }) => previous?.deleted !== record.deleted || getKey(previous) !== getKey(record))
    .map(({ record }) => record);
  const arrivals = changedRecords.filter((record) => !record.deleted);
  if (arrivals.length === 0) return [];

  const changedIds = new Set(changedRecords.map((record) => record.id));
  const parentIds = new Set(arrivals.map((record) => getRecordLabel(record, constraint).parentId));
  const storedLabels = await source.findLabels(constraint, [...parentIds]);
  const usedKeys = new Set(storedLabels.filter(({ id }) => !changedIds.has(id)).map(getLabelKey));

  // Every unique label is reserved first, so that a suffixed one cannot displace it.
  const duplicates: AnyRecord[] = [];
  for (const record of arrivals) {
    if (usedKeys.has(getKey(record))) duplicates.push(record);
    usedKeys.add(getKey(record));
  }
  return duplicates.map((record) => {
    const unusedLabel = findUnusedLabel(getRecordLabel(record, constraint), usedKeys);
    usedKeys.add(getLabelKey(unusedLabel));
    return { ...record, [constraint.field]: unusedLabel.label };
  });
}
