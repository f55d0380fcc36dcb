export * from './build-commands.ts';
export * from './build-queries.ts';
