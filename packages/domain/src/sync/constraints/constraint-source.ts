import type { IssueKind, RecordOf, RecordType } from '../../records/index.ts';
import type { RecordChange } from '../change-set.ts';

export interface IssueNumber {
  id: string;
  projectId: string;
  number: number;
}

/** A text field that is unique among the non-deleted records of one parent. */
export interface LabelConstraint {
  type: RecordType;
  field: string;
  parentField: string;
}

export interface RecordLabel {
  id: string;
  parentId: string;
  label: string;
}

/** The stored records, as they are before the write. Each method is one query. */
export interface ConstraintSource extends UndeleteConstraintSource {
  /** Returns the issues, deleted ones included, that have the project and number of one of `issues`. */
  findIssuesByNumber(issues: IssueNumber[]): Promise<IssueNumber[]>;
  /** By project id. Deleted issues count. */
  findMaxIssueNumbers(projectIds: string[]): Promise<Map<string, number>>;
}

/** The queries for the constraints that an undelete can violate. */
export interface UndeleteConstraintSource {
  /** Leaves out deleted records. */
  findLabels(constraint: LabelConstraint, parentIds: string[]): Promise<RecordLabel[]>;
  /** Includes deleted kinds. */
  findIssueKinds(): Promise<IssueKind[]>;
  /** Returns those of `kindIds` that a non-deleted issue outside `excludedIssueIds` has. */
  findUsedKindIds(kindIds: string[], excludedIssueIds: string[]): Promise<string[]>;
}

interface TypedChange<Type extends RecordType> {
  previous: RecordOf<Type> | undefined;
  record: RecordOf<Type>;
}

export function filterChanges<Type extends RecordType>(changes: RecordChange[], type: Type): TypedChange<Type>[] {
  return changes.filter((change): change is TypedChange<Type> => change.record.type === type);
}
