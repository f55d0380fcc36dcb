export type IssueKindViolation = 'issue_kind_in_use' | 'issue_kind_last';

/** Returns null when a kind with `issueCount` issues, one of `kindCount` kinds, may be deleted. */
export function findKindDeletionViolation(issueCount: number, kindCount: number): IssueKindViolation | null {
  if (kindCount <= 1) return 'issue_kind_last';
  if (issueCount > 0) return 'issue_kind_in_use';
  return null;
}
