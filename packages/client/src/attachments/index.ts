export * from './attachment-cleanup.ts';
export * from './attachment-commands.ts';
export * from './attachment-error.ts';
export * from './attachment-files.ts';
export * from './attachment-queries.ts';
export * from './file-store.ts';
