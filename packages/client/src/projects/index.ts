export * from './activity-queries.ts';
export * from './chart-queries.ts';
export * from './project-commands.ts';
export * from './project-queries.ts';
