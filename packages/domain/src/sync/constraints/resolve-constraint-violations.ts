import type { AnyRecord } from '../../records/index.ts';
import type { RecordChange } from '../change-set.ts';
import type { ConstraintSource, UndeleteConstraintSource } from './constraint-source.ts';
import { undeleteRequiredKinds } from './issue-kinds.ts';
import { renumberDuplicateIssues } from './issue-numbers.ts';
import { renameDuplicateLabels } from './unique-labels.ts';

/** A corrected record replaces its earlier entry. */
function keepLastById(records: AnyRecord[]): AnyRecord[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

/** `resolveConstraintViolations` without issue numbers, which a deleted issue keeps. A device runs this too. */
export async function resolveUndeleteViolations(
  source: UndeleteConstraintSource,
  changes: RecordChange[],
): Promise<AnyRecord[]> {
  return keepLastById([
    ...changes.map(({ record }) => record),
    ...(await renameDuplicateLabels(source, changes, { type: 'versions', field: 'label', parentField: 'projectId' })),
    ...(await renameDuplicateLabels(source, changes, { type: 'builds', field: 'number', parentField: 'versionId' })),
    ...(await undeleteRequiredKinds(source, changes)),
  ]);
}

/**
 * Returns the records to store for `changes`, whose cascades must already be derived. No field timestamp changes, so
 * a repeated push cannot undo a correction. A constraint that `changes` cannot violate costs no query.
 */
export async function resolveConstraintViolations(
  source: ConstraintSource,
  changes: RecordChange[],
  timestamp: string,
): Promise<AnyRecord[]> {
  const recordLists = await Promise.all([
    resolveUndeleteViolations(source, changes),
    renumberDuplicateIssues(source, changes, timestamp),
  ]);
  return keepLastById(recordLists.flat());
}
