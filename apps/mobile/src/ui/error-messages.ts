import { type RuleViolation, RuleViolationError } from '@tracker/domain';

export const VIOLATION_MESSAGES: Record<RuleViolation, string> = {
  stage_skip_disabled: 'Issues move one stage at a time while stage skipping is off.',
  resolution_required: 'Choose a resolution',
  record_not_found: 'This item has been deleted, possibly on another device.',
  version_label_duplicate: 'Label already used',
  build_number_duplicate: 'Build number already used',
  duplicate_cycle: 'That issue is already a duplicate of this one',
  version_project_mismatch: 'A version can only hold issues of its own project.',
  issue_kind_in_use: 'Some issues still have this kind. Give them another kind first.',
  issue_kind_last: 'You need at least one issue kind.',
};

/** Returns the user's wording for a failed write. */
export function getWriteErrorMessage(error: unknown): string {
  if (error instanceof RuleViolationError) return VIOLATION_MESSAGES[error.code];
  // SQLite's text for SQLITE_FULL. expo-sqlite exposes the result code only inside the message.
  if (String(error).includes('database or disk is full'))
    return 'Not enough space. Free up some storage, then try again.';
  return 'Nothing was changed. Please try again.';
}
