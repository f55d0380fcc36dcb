export * from './issue-kind-commands.ts';
export * from './settings-commands.ts';
export * from './settings-queries.ts';
