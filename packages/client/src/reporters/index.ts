export * from './reporter-commands.ts';
export * from './reporter-queries.ts';
