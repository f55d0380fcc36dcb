export * from './issue-commands.ts';
export * from './issue-detail-queries.ts';
export * from './issue-list-queries.ts';
export * from './stage-commands.ts';
export * from './timeline-queries.ts';
