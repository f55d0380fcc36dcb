export * from './settings-commands.ts';
export * from './settings-queries.ts';
