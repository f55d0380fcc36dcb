export * from './notification-queries.ts';
export * from './reporter-commands.ts';
export * from './reporter-queries.ts';
