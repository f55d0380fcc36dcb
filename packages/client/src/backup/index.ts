export * from './create-backup.ts';
export * from './restore-backup.ts';
export { moveToRestoreDirectory } from './restore-directory.ts';
