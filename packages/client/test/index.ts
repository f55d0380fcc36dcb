export { BACKUP_FORMAT_VERSION } from '../src/backup/archive-format.ts';
export { MIGRATIONS } from '../src/store/database-schema.ts';
export * from './factories.ts';
export * from './fake-server.ts';
export * from './memory-file-store.ts';
export * from './node-file-store.ts';
export * from './node-sqlite-driver.ts';
export * from './test-services.ts';
