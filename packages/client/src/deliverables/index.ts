export * from './deliverable-commands.ts';
export * from './deliverable-queries.ts';
