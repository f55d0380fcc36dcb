export * from './bulk-commands.ts';
export * from './issue-commands.ts';
export * from './issue-detail-queries.ts';
export * from './issue-list-queries.ts';
export { observeLabels } from './label-queries.ts';
export * from './note-commands.ts';
export * from './stage-commands.ts';
export * from './timeline-queries.ts';
