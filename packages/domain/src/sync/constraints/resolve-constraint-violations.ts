import type { AnyRecord } from '../../records/index.ts';
import type { RecordChange } from '../derive-cascades.ts';
import type { ConstraintSource } from './constraint-source.ts';
import { undeleteRequiredKinds } from './issue-kinds.ts';
import { renumberDuplicateIssues } from './issue-numbers.ts';
import { renameDuplicateLabels } from './unique-labels.ts';

/**
 * Returns the records to store for `changes`, whose cascades must already be derived. No field timestamp changes, so
 * a repeated push cannot undo a correction. A constraint that `changes` cannot violate costs no query.
 */
export async function resolveConstraintViolations(
  source: ConstraintSource,
  changes: RecordChange[],
  timestamp: string,
): Promise<AnyRecord[]> {
  const records = [
    ...changes.map(({ record }) => record),
    ...(await renumberDuplicateIssues(source, changes, timestamp)),
    ...(await renameDuplicateLabels(source, changes, { type: 'versions', field: 'label', parentField: 'projectId' })),
    ...(await renameDuplicateLabels(source, changes, { type: 'builds', field: 'number', parentField: 'versionId' })),
    ...(await undeleteRequiredKinds(source, changes)),
  ];
  // A corrected record replaces its earlier entry.
  return [...new Map(records.map((record) => [record.id, record])).values()];
}
