import { type AnyRecord, getFieldValue, type RecordType } from './record-schemas.ts';

export interface Relation {
  type: RecordType;
  field: string;
  targetType: RecordType;
  /** What deleting the target does: deletes the referencing record, clears its field, or is refused. */
  onDelete: 'cascade' | 'clear' | 'restrict';
  isArray?: true;
}

export const RELATIONS: readonly Relation[] = [
  { type: 'deliverables', field: 'projectId', targetType: 'projects', onDelete: 'cascade' },
  { type: 'dependencies', field: 'projectId', targetType: 'projects', onDelete: 'cascade' },
  { type: 'environments', field: 'projectId', targetType: 'projects', onDelete: 'cascade' },
  { type: 'versions', field: 'projectId', targetType: 'projects', onDelete: 'cascade' },
  { type: 'builds', field: 'versionId', targetType: 'versions', onDelete: 'cascade' },
  { type: 'builds', field: 'deliverableIds', targetType: 'deliverables', onDelete: 'clear', isArray: true },
  { type: 'deployments', field: 'buildId', targetType: 'builds', onDelete: 'cascade' },
  { type: 'deployments', field: 'environmentId', targetType: 'environments', onDelete: 'cascade' },
  { type: 'issues', field: 'projectId', targetType: 'projects', onDelete: 'cascade' },
  { type: 'issues', field: 'kindId', targetType: 'issue_kinds', onDelete: 'restrict' },
  { type: 'issues', field: 'versionId', targetType: 'versions', onDelete: 'clear' },
  { type: 'issues', field: 'affectedVersionId', targetType: 'versions', onDelete: 'clear' },
  { type: 'issues', field: 'reporterId', targetType: 'reporters', onDelete: 'clear' },
  { type: 'issues', field: 'duplicateOfIssueId', targetType: 'issues', onDelete: 'clear' },
  { type: 'issue_notes', field: 'issueId', targetType: 'issues', onDelete: 'cascade' },
  { type: 'stage_changes', field: 'issueId', targetType: 'issues', onDelete: 'cascade' },
  { type: 'attachments', field: 'issueId', targetType: 'issues', onDelete: 'cascade' },
  { type: 'email_logs', field: 'issueId', targetType: 'issues', onDelete: 'cascade' },
  { type: 'email_logs', field: 'reporterId', targetType: 'reporters', onDelete: 'clear' },
  { type: 'journal_entries', field: 'projectId', targetType: 'projects', onDelete: 'clear' },
  { type: 'journal_entries', field: 'versionId', targetType: 'versions', onDelete: 'clear' },
  { type: 'journal_entries', field: 'issueId', targetType: 'issues', onDelete: 'clear' },
];

/** Returns the ids that `record` references through `relation`, including those that a delete cleared. */
export function getTargetIds(record: AnyRecord, { field }: Relation): string[] {
  const value = getFieldValue(record, field) as string | string[] | null;
  const currentIds = typeof value === 'string' ? [value] : (value ?? []);
  const clearedIds = record.clearedReferences[field];
  return clearedIds ? [...new Set([...currentIds, ...clearedIds])] : currentIds;
}
