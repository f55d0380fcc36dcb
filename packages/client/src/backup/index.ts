export * from './create-backup.ts';
export * from './restore-backup.ts';
