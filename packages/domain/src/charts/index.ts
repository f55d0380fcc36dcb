export * from './burn-up.ts';
export type { IssueHistory } from './issue-events.ts';
export * from './release-timeline.ts';
export * from './weekly-activity.ts';
