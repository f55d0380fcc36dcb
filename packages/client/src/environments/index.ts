export * from './deployment-commands.ts';
export * from './deployment-queries.ts';
export * from './environment-commands.ts';
export * from './environment-queries.ts';
