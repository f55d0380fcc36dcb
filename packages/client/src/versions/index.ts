export * from './release-notes-queries.ts';
export * from './release-queries.ts';
export * from './version-commands.ts';
export * from './version-queries.ts';
