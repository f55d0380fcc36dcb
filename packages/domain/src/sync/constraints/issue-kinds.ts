import type { IssueKind } from '../../records/index.ts';
import type { RecordChange } from '../change-set.ts';
import { filterChanges, type UndeleteConstraintSource } from './constraint-source.ts';

/** Undeletes each kind that an issue has, and the last kind when another device deleted the rest. Returns them. */
export async function undeleteRequiredKinds(
  source: UndeleteConstraintSource,
  changes: RecordChange[],
): Promise<IssueKind[]> {
  const issueChanges = filterChanges(changes, 'issues');
  const changedKinds = filterChanges(changes, 'issue_kinds').map(({ record }) => record);
  const deletedKindIds = changedKinds.filter((kind) => kind.deleted).map((kind) => kind.id);
  const isKindAssigned = issueChanges.some(
    ({ previous, record }) => !record.deleted && (previous?.kindId !== record.kindId || previous.deleted),
  );
  if (deletedKindIds.length === 0 && !isKindAssigned) return [];

  const storedKinds = await source.findIssueKinds();
  const kinds = [...new Map([...storedKinds, ...changedKinds].map((kind) => [kind.id, kind])).values()];
  const changedIssues = issueChanges.map(({ record }) => record);
  const requiredIds = new Set(changedIssues.filter((issue) => !issue.deleted).map((issue) => issue.kindId));

  if (deletedKindIds.length > 0) {
    const changedIssueIds = changedIssues.map((issue) => issue.id);
    for (const id of await source.findUsedKindIds(deletedKindIds, changedIssueIds)) requiredIds.add(id);
  }

  const hasRemainingKind = kinds.some((kind) => !kind.deleted || requiredIds.has(kind.id));
  const lastKind = storedKinds.find((kind) => !kind.deleted);
  if (!hasRemainingKind && lastKind && storedKinds.some((kind) => kind.deleted)) requiredIds.add(lastKind.id);

  return kinds
    .filter((kind) => kind.deleted && requiredIds.has(kind.id))
    .map((kind) => ({ ...kind, deleted: false, deletionRootId: null }));
}
