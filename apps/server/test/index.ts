export { SCHEMA_VERSION } from '../src/database/migrate.ts';
export * from './database-dump.ts';
export * from './server-process.ts';
export * from './smtp-inbox.ts';
export * from './test-server.ts';
