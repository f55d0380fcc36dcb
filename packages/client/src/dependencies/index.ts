export * from './dependency-commands.ts';
export * from './dependency-queries.ts';
