export type { RecordChange } from './change-set.ts';
export type {
  ConstraintSource,
  IssueNumber,
  LabelConstraint,
  RecordLabel,
  UndeleteConstraintSource,
} from './constraints/constraint-source.ts';
export * from './constraints/resolve-constraint-violations.ts';
export * from './derive-cascades.ts';
export * from './derived-ids.ts';
export * from './edit-record.ts';
export * from './merge-records.ts';
export * from './purge-record.ts';
export * from './text-conflicts.ts';
export * from './timestamp-keys.ts';
export { getLatestTimestamp, parseEditTimestamp } from './version-vectors.ts';
