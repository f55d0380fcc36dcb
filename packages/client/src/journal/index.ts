export * from './journal-commands.ts';
export * from './journal-queries.ts';
export * from './template-queries.ts';
